export const ticket = {
  title: 'Kitchen ticket',
  format: '80 mm, in English and Arabic',
  print: { title: 'Print', detail: 'Choose a printer' },
  sharePdf: { title: 'Share as PDF', detail: 'Send it, or open it in a printer app' },
  noPin: 'The ticket never shows the pickup PIN.',
  failure: { title: 'The ticket was not sent', detail: 'Check the printer or the app that you chose, and try again.' },
  estimatedReady: 'Ready by',
  note: 'Note',
};
