import { isRussian } from './words';

// PostgreSQL's stemmer must choose one stem, so it takes «кровать» and «пенал» for verbs, and it knows nothing of
// vowels that come and go («горшок», «горшки»). These rules give every root that a noun or an adjective might have.
// Two words are forms of one when they share a root.

const NOUN_ENDINGS = 'а я о е ы и у ю ь й ом ем ой ей ою ею ов ев ам ям ах ях ами ями';
const ADJECTIVE_ENDINGS = 'ый ий ая яя ое ее ые ие ого его ому ему ую юю ым им ых их ыми ими';
const ENDINGS = new Set(`${NOUN_ENDINGS} ${ADJECTIVE_ENDINGS}`.split(' '));
const VOWEL = /[аеиоуыэюя]/;

/** From a form with no ending to the root of the forms that have one. */
const FLEETING_VOWELS: [RegExp, string][] = [
  [/([^аеиоуыэюя])[ео]([клмнрц])ь?$/, '$1$2'], // горшок, кукол, туфель, вёдер
  [/([дзлнрст])е([бгкмнц])$/, '$1ь$2'], // конёк, колец, серёг
  [/([аеоуя])[еия]([кц])$/, '$1й$2'], // маек, заяц, яиц
  [/([гк])оть$/, '$1т'], // ноготь
  [/^([пр])[ео]([ст])$/, '$1$2'], // пёс, рот
  [/^ле([вдн])$/, 'ль$1'], // лев, лёд
];

/** From the root of a plural to that of its singular. */
const PLURALS: [RegExp, string][] = [
  [/(...)[иь]$/, '$1'], // стулья, сидений
  [/(..)ят$/, '$1енк'], // утята
  [/(..[жчш])ат$/, '$1онк'], // медвежата
];
const IRREGULAR_ROOTS = new Map([
  ['дет', 'ребенк'],
  ['детьм', 'ребенк'],
  ['люд', 'человек'],
  ['уш', 'ух'],
  ['друзь', 'друг'],
  ['друз', 'друг'],
  ['щенят', 'щенк'],
]);

function rewrites(text: string, rules: [RegExp, string][]): string[] {
  return rules.filter(([pattern]) => pattern.test(text)).map(([pattern, result]) => text.replace(pattern, result));
}

/** Takes a folded word. */
export function rootsOf(whole: string): string[] {
  if (!isRussian(whole) || whole.length < 3 || !VOWEL.test(whole)) return [whole];
  const word = whole.replace(/(щ.{2,3})ся$/, '$1');
  const bases = [1, 2, 3]
    .filter((length) => word.length - length >= 2 && ENDINGS.has(word.slice(-length)))
    .map((length) => word.slice(0, -length));
  if (!ENDINGS.has(word.slice(-1))) bases.unshift(word);
  const roots = [
    ...bases,
    ...rewrites(word, FLEETING_VOWELS),
    ...bases.flatMap((base) => IRREGULAR_ROOTS.get(base) ?? rewrites(base, PLURALS)),
  ];
  // The mark keeps a root with no vowel («мел», «сом») apart from an abbreviation («мл», «см»).
  return [...new Set(roots.map((root) => (VOWEL.test(root) ? root : `${root}ъ`)))];
}

export function looksLikeAdjective(word: string): boolean {
  return /..(ый|ий|ой|ая|яя|ое|ее|ые|ие)(ся)?$/.test(word) && !/([ае]ние|тие|бие|жие|арий)$/.test(word);
}
