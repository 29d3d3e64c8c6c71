import { normalizeDigits } from './digits';

const DECIMAL_PLACES = 2;
const MAX_INTEGER_DIGITS = 6;
export const MAX_AMOUNT_QAR = '999999.99';

// The decimal keypad of some device regions has a comma instead of a point.
const AMOUNT_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

export type MoneyError = 'empty' | 'malformed' | 'tooManyDecimals' | 'tooLarge';

/** Converts typed text to the API's decimal string. The amount never passes through a float and is never rounded. */
export function parseMoneyInput(text: string): { amountQar: string } | { error: MoneyError } {
  const normalizedText = normalizeDigits(text).trim();
  if (normalizedText === '') return { error: 'empty' };
  const match = AMOUNT_PATTERN.exec(normalizedText);
  if (!match) return { error: 'malformed' };

  const [, paddedInteger = '', fraction = ''] = match;
  const integer = paddedInteger.replace(/^0+/, '') || '0';
  if (fraction.length > DECIMAL_PLACES) return { error: 'tooManyDecimals' };
  if (integer.length > MAX_INTEGER_DIGITS) return { error: 'tooLarge' };
  return { amountQar: `${integer}.${fraction.padEnd(DECIMAL_PLACES, '0')}` };
}
