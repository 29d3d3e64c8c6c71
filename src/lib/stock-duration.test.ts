import { getStockExpiry } from './stock-duration';

test.each([
  ['2027-01-14T20:59:00Z', '2027-01-14T21:00:00.000Z'],
  ['2027-01-14T21:00:00Z', '2027-01-15T21:00:00.000Z'],
])('until tomorrow from %s ends at the next 00:00 in Qatar', (now, expectedExpiry) => {
  expect(getStockExpiry('tomorrow', Date.parse(now))).toBe(expectedExpiry);
});
