import { getAxisMaximum } from './chart-scale';

test.each([
  [0, 2],
  [3, 4],
  [5, 6],
  [700.5, 800],
  [2000, 2000],
  [16001, 20000],
])('the axis for a highest value of %d ends at %d', (maxValue, expectedMaximum) => {
  expect(getAxisMaximum(maxValue)).toBe(expectedMaximum);
});
