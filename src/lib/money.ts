/** Formats a decimal string from the API as `1,025.50 QAR`. The amount never passes through a float. */
export function formatMoney(amountQar: string): string {
  return `${amountQar.replace(/\B(?=(\d{3})+\.)/g, ',')} QAR`;
}

export function isZeroAmount(amountQar: string): boolean {
  return !/[1-9]/.test(amountQar);
}

/** Adds non-negative decimal strings with two places exactly, as whole dirhams. */
export function sumAmounts(amountsQar: string[]): string {
  const totalDirhams = amountsQar.reduce((total, amountQar) => total + Number(amountQar.replace('.', '')), 0);
  const digits = String(totalDirhams).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
