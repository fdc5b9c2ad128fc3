export function withCheckDigit(twelveDigits: string): string {
  const sum = [...twelveDigits].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return `${twelveDigits}${(10 - (sum % 10)) % 10}`;
}

export function isEan13(number: string): boolean {
  return /^\d{13}$/.test(number) && withCheckDigit(number.slice(0, 12)) === number;
}

/** Grouped as it is printed under a barcode. */
export function formatCardNumber(number: string): string {
  return `${number.slice(0, 1)} ${number.slice(1, 7)} ${number.slice(7)}`;
}
