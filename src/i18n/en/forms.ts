export const forms = {
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  tooLong: 'Too long. The character limit is {{limit}}',
  name: {
    en: 'Name in English',
    ar: 'Name in Arabic',
    hint: 'One name is enough. It is shown in both languages.',
    required: 'Enter a name in English or Arabic',
  },
  phoneInvalid: 'Enter a Qatar number with 8 digits',
  image: {
    choose: 'Choose',
    change: 'Change',
    uploading: 'Uploading',
    actionLabel: '{{action}}: {{label}}',
    remove: 'Remove',
    denied: { title: 'Photo access is off', detail: 'Allow access to photos in the settings, then try again.' },
    unreadable: { title: 'This photo could not be opened', detail: 'Try again, or choose another one.' },
    uploadFailed: 'The photo was not uploaded',
  },
  branch: {
    area: 'Area',
    areaPlaceholder: 'Type or choose an area',
    address: 'Address',
    addressPlaceholder: 'Zone, street, building and a nearby landmark',
  },
};
