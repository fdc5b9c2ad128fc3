// Written without Intl: Hermes has no PluralRules, and its number formats differ between phones.
const NO_BREAK_SPACE = '\u00a0';

/** A noun's forms after 1, 2 and 5. */
export type NounForms = readonly [one: string, few: string, many: string];

export function nounFor(count: number, [one, few, many]: NounForms): string {
  const lastTwo = Math.abs(count) % 100;
  const last = lastTwo % 10;
  if (last === 0 || last > 4 || (lastTwo > 10 && lastTwo < 15)) return many;
  return last === 1 ? one : few;
}

export function formatCount(count: number): string {
  const digits = String(Math.abs(count)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  return count < 0 ? `−${digits}` : digits;
}

export function formatSigned(count: number): string {
  return count > 0 ? `+${formatCount(count)}` : formatCount(count);
}

export function counted(count: number, forms: NounForms): string {
  return `${formatCount(count)}${NO_BREAK_SPACE}${nounFor(count, forms)}`;
}

export function formatBonuses(count: number): string {
  return counted(count, ['бонус', 'бонуса', 'бонусов']);
}

export function formatGoods(count: number): string {
  return counted(count, ['товар', 'товара', 'товаров']);
}

/** `1 290 ₽`, with kopecks only when there are some. */
export function formatMoney(kopecks: number): string {
  const size = Math.abs(kopecks);
  const fraction = size % 100 ? `,${String(size % 100).padStart(2, '0')}` : '';
  return `${kopecks < 0 ? '−' : ''}${formatCount(Math.floor(size / 100))}${fraction}${NO_BREAK_SPACE}₽`;
}

export function formatRating(rating: number): string {
  return rating.toFixed(1).replace('.', ',');
}
