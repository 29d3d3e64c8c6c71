/** Formats a decimal string from the API as `1,025.50 QAR`. The amount never passes through a float. */
export function formatMoney(amountQar: string): string {
  return `${amountQar.replace(/\B(?=(\d{3})+\.)/g, ',')} QAR`;
}

export function isZeroAmount(amountQar: string): boolean {
  return !/[1-9]/.test(amountQar);
}
