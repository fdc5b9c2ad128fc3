import { MAX_AGE_MONTHS, type AgeRange } from './age';

const NUMBER = String.raw`(?<![\d.,])(\d{1,3}(?:[.,]\d)?)(?!\d)(?:-?(?:[еу]?х|ти|ми|и|го)(?![а-я]))?`;
const UNIT = String.raw`(?:\s*(мес[а-я]*|м|лет|год[а-я]*|г|л|months?|m|years?|y)(?![а-яa-z])\.?)?`;
const START = '(?<![а-яa-z])';
const SPAN = new RegExp(String.raw`${NUMBER}${UNIT}\s*(?:-|до|to|\.\.+)\s*${NUMBER}${UNIT}`, 'g');
const FROM = new RegExp(String.raw`${START}(?:от|со?|старше|from)\s*${NUMBER}${UNIT}`, 'g');
const PLUS = new RegExp(
  String.raw`${START}${NUMBER}${UNIT}(?:\+(?!\s*\d+(?![\d\s]*(?:г|мл|шт)))|\s\+$|\sи старше)${UNIT}`,
  'g',
);
const UP_TO = new RegExp(String.raw`${START}до\s*${NUMBER}${UNIT}`, 'g');

/** Goods on whose packs «6+» counts months. */
const FOR_INFANTS = /пюре|(?<![а-я])(каш[аик]|смесь|сок(?![а-я])|соск[аи])|пустышк|бутылочк|поильник|прорезыват/;
const NOT_AN_AGE =
  /(гарант|срок|годност|хран[еия]|служ[биа]|на рынке)[^.;\n]*|(размер|подгузники|трусики)[^.\d]{0,30}\d\+(?! ?мес)|[1-9]\d\+ (?!мес|лет)[а-я]/g;

function normalised(text: string): string {
  return text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[–—−]/g, '-')
    .replace(/(?<![а-я])(?:с|от) (?:самого )?рождения/g, 'от 0 мес')
    .replace(/(?<![а-я])(от|с|до) полугода/g, '$1 6 мес')
    .replace(/(?<![а-я])(от|с|до) (?:одного )?года/g, '$1 1 года');
}

function inMonths(count: string | undefined, unit = 'лет'): number | null {
  return count === undefined ? null : Math.round(Number(count.replace(',', '.')) * (/^[мm]/.test(unit) ? 1 : 12));
}

interface Phrase {
  from?: string;
  to?: string;
  units: [from: string | undefined, to: string | undefined];
}

/** The text's phrases of each kind, the most telling kind first. */
function* phrases(text: string, plusUnit: string): Generator<Phrase[]> {
  const each = (pattern: RegExp, read: (match: string[]) => Phrase): Phrase[] => [...text.matchAll(pattern)].map(read);
  yield each(SPAN, ([, from, first, to, second]) => ({ from, to, units: [first ?? second, second] }));
  yield each(FROM, ([, from, unit]) => ({ from, units: [unit, unit] }));
  yield each(PLUS, ([, from, before, after]) => ({ from, units: [before ?? after ?? plusUnit, plusUnit] }));
  yield each(UP_TO, ([, to, unit]) => ({ to, units: [unit, unit] }));
}

/** The one age that the text states. Where it states several, a person has to choose. */
function soleAge(text: string, title: string, isUnit: RegExp): AgeRange | null {
  for (const found of phrases(text, FOR_INFANTS.test(title.toLowerCase()) ? 'мес' : 'лет')) {
    const [first, ...others] = found
      .filter(({ units }) => units.every((unit = '') => isUnit.test(unit)))
      .map(({ from, to, units }) => ({ min: inMonths(from, units[0]) ?? 0, max: inMonths(to, units[1]) ?? Infinity }));
    if (!first) continue;
    const { min, max } = first;
    if (min > Math.min(max, MAX_AGE_MONTHS) || others.some((other) => other.min !== min || other.max !== max))
      return null;
    return { ageMinMonths: min, ageMaxMonths: max <= MAX_AGE_MONTHS ? max : null };
  }
  return null;
}

/** Reads a field that holds an age: «0+», «6-12 мес», «от 3-х лет». A lone «6» could be months or years, so is null. */
export function readAge(field: string, title = ''): AgeRange | null {
  const text = normalised(field).trim();
  return soleAge(/^(0|[\d.,]+\s*[а-яa-z]+\.?)$/.test(text) ? `от ${text}` : text, title, /^/);
}

/** Finds an age in a title or a description, where «от 100 г» and «гарантия до 2 лет» aren't one. */
export function findAge(title: string, description = ''): AgeRange | null {
  const within = (prose: string): AgeRange | null =>
    /\+|мес|лет|год|рожд/i.test(prose)
      ? soleAge(normalised(prose).replace(NOT_AN_AGE, ''), title, /^(мес|лет|год)/)
      : null;
  return within(title.replace(/(\d)\s?[мm]\+/i, '$1 мес+')) ?? within(description);
}
