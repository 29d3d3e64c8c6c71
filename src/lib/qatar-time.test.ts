import { formatQatarTime, getQatarDate } from './qatar-time';

test.each([
  ['2027-01-14T20:59:00Z', '2027-01-14', '23:59'],
  ['2027-01-14T21:01:00Z', '2027-01-15', '00:01'],
])('%s is %s at %s in Qatar', (instant, expectedDate, expectedTime) => {
  expect([getQatarDate(instant), formatQatarTime(instant)]).toEqual([expectedDate, expectedTime]);
});
