import { normalizeDigits } from './digits';

test.each([
  ['٢٥٫٥٠', '25.50'],
  ['۱۲۳۴۵۶', '123456'],
  ['A-1042', 'A-1042'],
])('%s is normalized to %s', (text, expectedText) => {
  expect(normalizeDigits(text)).toBe(expectedText);
});
