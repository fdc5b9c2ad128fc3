/** A figure in a file: text as a person typed it, or a number where the format says that it is one. */
export type Amount = string | number;

const MAX_KOPECKS = 10_000_000_00;
const MAX_UNITS = 10_000_000;
const MAX_LENGTH = 60;
const ROUBLES = /₽|руб[а-я]*\.?|р\.?|ru[br]/gi;
const OTHER_MONEY = /[$€£¥₸₴]|\b(usd|eur|gbp|cny|kzt|uah|by[nr])\b|у\.\s?е|евро|долл|тенге|грн|юан|бел\.?\s?руб/i;

export const namesOtherMoney = (text: string): boolean => OTHER_MONEY.test(text);
export const isRoubles = (currency: string): boolean =>
  /^(643|810|российский)?$/i.test(currency.replace(ROUBLES, '').trim());

/** The digits before and after the decimal mark. In «1.299» the mark could be either kind. */
function digitsOf(amount: Amount): [whole: string, fraction: string] | 'ambiguous' | null {
  const text = String(amount)
    .normalize('NFKC')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^\+|(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '')
    .replace(/^\d([.,]\d+)?e[+-]?\d+$/i, (power) => String(Number(power.replace(',', '.'))));
  if (typeof amount === 'string' && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return 'ambiguous';
  const [, whole, fraction = ''] =
    /^(-?\d+)(?:[.,](\d*))?$/.exec(text) ??
    /^(-?\d{1,3}(?:,\d{3})+)(?:\.(\d+))?$/.exec(text) ??
    /^(-?\d{1,3}(?:\.\d{3})+)(?:,(\d+))?$/.exec(text) ??
    [];
  return whole ? [whole.replace(/[.,]/g, ''), fraction] : null;
}

/** «1 299,90 ₽» in kopecks. It works on the digits, since a float would lose kopecks. */
export function readKopecks(amount: Amount): number | 'bad_price' | 'ambiguous_number' | 'foreign_price' {
  if (String(amount).trim().length > MAX_LENGTH) return 'bad_price';
  if (typeof amount === 'string' && namesOtherMoney(amount)) return 'foreign_price';
  const digits = digitsOf(typeof amount === 'string' ? amount.replace(ROUBLES, '').replace(/[.,]-\s*$/, '') : amount);
  if (digits === 'ambiguous') return 'ambiguous_number';
  if (!digits || digits[0].startsWith('-')) return 'bad_price';
  const kopecks = Math.round(Number(digits[0] + digits[1].padEnd(3, '0').slice(0, 3)) / 10);
  return kopecks > MAX_KOPECKS ? 'bad_price' : kopecks;
}

/** What is put on sale when a file says "in stock" and gives no count. */
const UNCOUNTED_UNITS = 10;

/** «12 шт.», «>10» or «нет» in whole units. A count in 1C can be negative. */
export function readUnits(amount: Amount): number | 'bad_quantity' | 'ambiguous_number' {
  const text = String(amount).trim().toLowerCase();
  if (text.length > MAX_LENGTH) return 'bad_quantity';
  if (/^(true|истина|yes|да|есть|есть в наличии|в наличии|много|\++)$/.test(text)) return UNCOUNTED_UNITS;
  if (/^(false|ложь|no|нет|нет в наличии|под заказ|[-–—])$/.test(text)) return 0;
  const digits = digitsOf(
    typeof amount === 'string' ? text.replace(/^(>=?|более|больше|от)|(шт|уп|пар|pcs)[а-я]*\.?$|\+$/g, '') : amount,
  );
  if (digits === 'ambiguous') return 'ambiguous_number';
  return digits && Math.abs(Number(digits[0])) <= MAX_UNITS ? Number(digits[0]) : 'bad_quantity';
}
