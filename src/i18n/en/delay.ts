export const delay = {
  action: 'Running late',
  currentTime: 'Expected now',
  newTime: 'New ready time',
  consequence: 'The marketplace gets the new time. The pickup time that the customer booked stays {{time}}.',
  confirm: 'Add {{duration}}',
  saved: 'New ready time for {{code}}: {{time}}',
};
