import { formatMoney } from './money';

test.each([
  ['0.00', '0.00 QAR'],
  ['25.50', '25.50 QAR'],
  ['1234567.05', '1,234,567.05 QAR'],
])('%s is shown as %s', (amountQar, expectedText) => {
  expect(formatMoney(amountQar)).toBe(expectedText);
});
