export const alarm = {
  ringing: 'The alarm is ringing',
  muted: 'Muted for a minute',
  mutedOffline: 'Muted while offline',
  disabled: 'Sound is off on this device',
  mute: 'Mute',
  muteForMinute: 'Mute for a minute',
  unmute: 'Unmute',
  enable: 'Turn on',
  announcement: 'New order {{code}} from {{name}}',
  awaitingAnswer: 'Waiting for your answer',
  openOrder: '{{orders}}. Open {{code}}',
  test: { title: 'Test the sound', detail: 'It plays at the media volume, also in silent mode' },
};
