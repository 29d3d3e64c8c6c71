export const settings = {
  language: 'Language',
  languageHint: 'The app restarts to change direction.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'This device will stop receiving orders until someone signs in again.',
  version: 'Tafaddal Partner {{version}}',
};
