import { buildDays } from '@/src/testing/fake-reports';

import { groupSales } from './group-sales';

test.each([
  [62, 'day', 62],
  [63, 'week', 9],
  [366, 'week', 53],
])('%i days are grouped by %s into %i intervals', (dayCount, expectedUnit, expectedCount) => {
  const { unit, intervals } = groupSales(buildDays(dayCount));

  expect([unit, intervals.length]).toEqual([expectedUnit, expectedCount]);
});

test('only the first week is short, and its amounts add up exactly', () => {
  const { intervals } = groupSales(buildDays(66, '0.10'));

  expect(intervals.slice(0, 2)).toEqual([
    { from: '2027-01-01', to: '2027-01-03', totalQar: '0.30', orderCount: 3 },
    { from: '2027-01-04', to: '2027-01-10', totalQar: '0.70', orderCount: 7 },
  ]);
});
