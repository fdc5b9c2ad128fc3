// A typo's cost: 1 for a slip that sounds the same («каляска», «басейн») or two letters swapped, 2 for any other.
const SLIP = 1;
const EDIT = 2;

const ALIKE = [
  'ао',
  'еи',
  'ео',
  'ея',
  'ия',
  'еэ',
  'иы',
  'ий',
  'ая',
  'ую',
  'зс',
  'дт',
  'бп',
  'гк',
  'жш',
  'вф',
  'шщ',
  'ьъ',
];
const SOUND_ALIKE = new Set(ALIKE.flatMap((pair) => [pair, `${pair[1]}${pair[0]}`]));

function swapCost(typed: string, meant: string, isFirst: boolean): number {
  if (typed === meant) return 0;
  // People get the first consonant right, and changing it makes another word: «носки», «соски».
  if (isFirst) return 'аоеиэя'.includes(typed) && SOUND_ALIKE.has(typed + meant) ? SLIP : Infinity;
  return SOUND_ALIKE.has(typed + meant) ? SLIP : EDIT;
}

function gapCost(word: string, place: number): number {
  const letter = word.charAt(place);
  return letter === word[place - 1] || 'ьъй'.includes(letter) ? SLIP : EDIT;
}

/** Short words lie close together («миска», «маска»), so they are allowed less. */
function allowance(length: number): number {
  if (length < 4) return 0;
  if (length < 6) return SLIP;
  return length < 9 ? EDIT : EDIT + SLIP;
}

/** A weighted Damerau–Levenshtein distance, or Infinity when the words are too far apart to be a typo. */
export function typoCost(typed: string, meant: string): number {
  const allowed = allowance(Math.max(typed.length, meant.length));
  const [first, second] = [typed.charAt(0), typed.charAt(1)];
  const startAlike = first === meant[1] || second === meant[0] || swapCost(first, meant.charAt(0), true) <= SLIP;
  if (!startAlike || Math.abs(typed.length - meant.length) > 2) return Infinity;
  const cell = (row: number[], place: number): number => row[place] ?? Infinity;
  let twoAbove: number[] = [];
  let above = [0];
  for (let m = 0; m < meant.length; m += 1) above.push(cell(above, m) + gapCost(meant, m));
  for (let t = 0; t < typed.length; t += 1) {
    const extra = gapCost(typed, t);
    const row = [cell(above, 0) + extra];
    for (let m = 0; m < meant.length; m += 1) {
      const isSwapped = t > 0 && m > 0 && typed[t] === meant[m - 1] && typed[t - 1] === meant[m];
      row.push(
        Math.min(
          cell(above, m) + swapCost(typed.charAt(t), meant.charAt(m), t + m === 0),
          cell(above, m + 1) + extra,
          cell(row, m) + gapCost(meant, m),
          isSwapped ? cell(twoAbove, m - 1) + SLIP : Infinity,
        ),
      );
    }
    if (Math.min(...row) > allowed && Math.min(...above) >= allowed) return Infinity;
    [twoAbove, above] = [above, row];
  }
  const cost = cell(above, meant.length);
  return cost <= allowed ? cost : Infinity;
}

/** One bit for each consonant of a word, voiced or not, so that a slip leaves it as it was. */
export function consonantMask(word: string): number {
  const devoiced = word
    .replace(/[аеиоуыэюяйьъ]/g, '')
    .replace(/[здбгжщв]/g, (letter) => 'стпкшшф'.charAt('здбгжщв'.indexOf(letter)));
  return [...devoiced].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 31)), 0);
}

/** A quick test that rules out nearly every word: one edit changes two bits at most. */
export function mayBeTypo(typedMask: number, meantMask: number): boolean {
  const extra = typedMask & ~meantMask;
  const missing = meantMask & ~typedMask;
  return (extra & (extra - 1)) === 0 && (missing & (missing - 1)) === 0;
}
