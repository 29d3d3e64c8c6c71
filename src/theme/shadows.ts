/** Values for the `boxShadow` style. */
export const shadows = {
  button: '0 0 2px rgba(61, 43, 31, 0.07), 0 0 16px rgba(61, 43, 31, 0.11)',
  roundButton: '0 3px 9px rgba(61, 43, 31, 0.24)',
  brandRoundButton: '0 3px 8px rgba(194, 65, 12, 0.25)',
  segment: '0 1px 4px rgba(33, 19, 12, 0.08)',
  ticket: '0 6px 10px rgba(124, 45, 18, 0.06)',
  overdueTicket: '0 6px 14px rgba(185, 28, 28, 0.16)',
  ticketButton: '0 5px 10px rgba(4, 120, 87, 0.22)',
  tile: '0 8px 20px rgba(124, 45, 18, 0.14), 0 1px 3px rgba(124, 45, 18, 0.1)',
  draggedRow: '0 6px 14px rgba(33, 19, 12, 0.16)',
  header: '0 6px 8px -4px rgba(61, 43, 31, 0.14)',
  actionBar: '0 -6px 16px -6px rgba(61, 43, 31, 0.18)',
  sheet: '0 -10px 20px rgba(0, 0, 0, 0.18)',
} as const;
