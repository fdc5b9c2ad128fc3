const LETTER_SIZES = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '2XL', 'XXXL', '3XL'];
const collator = new Intl.Collator('ru', { numeric: true });

/** Ages come first, then other numbers, letter sizes and plain words; within its kind, a value has a magnitude. */
function measure(value: string): [kind: number, magnitude: number] {
  const letterSize = LETTER_SIZES.indexOf(value.toUpperCase().split(/[\s/(]/, 1)[0] ?? '');
  if (letterSize >= 0) return [2, letterSize];
  const number = Number(/^\d+([.,]\d+)?/.exec(value)?.[0].replace(',', '.'));
  if (Number.isNaN(number)) return [3, 0];
  if (/\d\+?\s*мес/.test(value)) return [0, number];
  if (/\d\+?\s*(год|лет)/.test(value)) return [0, number * 12];
  return [1, /^[\d.,]+\s*(кг|л)\.?$/.test(value) ? number * 1000 : number];
}

/** Orders values as a shop does: 86 before 104, S before M, «6 мес» before «1 год», «800 г» before «1,2 кг». */
export function compareNaturally(one: string, other: string): number {
  const [a, b] = [measure(one), measure(other)];
  return a[0] - b[0] || a[1] - b[1] || collator.compare(one, other);
}
