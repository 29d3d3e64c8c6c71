import fc from 'fast-check';

import { parseMoneyInput } from './money-input';

const PROPERTY_OPTIONS = { seed: 974, numRuns: 500 };
const amounts = fc
  .bigInt(0n, 99_999_999n)
  .map((dirhams) => `${dirhams / 100n}.${String(dirhams % 100n).padStart(2, '0')}`);

test.each([
  ['25', '25.00'],
  ['25.5', '25.50'],
  ['25.', '25.00'],
  ['.5', '0.50'],
  ['0', '0.00'],
  [' 007.10 ', '7.10'],
  ['25,50', '25.50'],
  ['٢٥٫٥٠', '25.50'],
  ['999999.99', '999999.99'],
])('"%s" is parsed as %s', (text, amountQar) => {
  expect(parseMoneyInput(text)).toEqual({ amountQar });
});

test.each([
  [' ', 'empty'],
  ['.', 'malformed'],
  ['-1', 'malformed'],
  ['1e3', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1.005', 'tooManyDecimals'],
  ['1,000', 'tooManyDecimals'],
  ['1000000', 'tooLarge'],
])('"%s" is refused as %s', (text, error) => {
  expect(parseMoneyInput(text)).toEqual({ error });
});

test.each(['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('every amount typed with %s keeps its exact value', (digits) => {
  const property = fc.property(amounts, (amountQar) => {
    const text = amountQar.replace(/\d/g, (digit) => digits.charAt(Number(digit)));

    expect(parseMoneyInput(text)).toEqual({ amountQar });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a third decimal is refused for every amount', () => {
  const property = fc.property(amounts, fc.nat(9), (amountQar, digit) => {
    expect(parseMoneyInput(`${amountQar}${digit}`)).toEqual({ error: 'tooManyDecimals' });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('any text is refused or becomes a decimal string with two places', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0129٥۷.,٫- e'), maxLength: 8 });
  const property = fc.property(texts, (text) => {
    const result = parseMoneyInput(text);
    return 'error' in result || /^(0|[1-9]\d{0,5})\.\d\d$/.test(result.amountQar);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
