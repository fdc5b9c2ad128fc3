const LATIN_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`";
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюё';

const pairs = (from: string, to: string): [string, string][] => [...from].map((key, place) => [key, to.charAt(place)]);
const OTHER_LAYOUT = new Map([
  ...pairs(LATIN_KEYS, RUSSIAN_KEYS),
  ...pairs('{}:"<>~', 'хъжэбюё'),
  ...pairs(RUSSIAN_KEYS, LATIN_KEYS),
]);

/** What the same keys give in the other keyboard layout. */
export function inOtherLayout(text: string): string {
  return [...text.toLowerCase()].map((key) => OTHER_LAYOUT.get(key) ?? key).join('');
}

const RUSSIAN_LETTERS = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
const SPELLINGS = 'a,b,v,g,d,e,j,z,i,i,k,l,m,n,o,p,r,s,t,u,f,h,c,ch,sh,sh,,i,,e,iu,ia'.split(',');

/** Spellings that a Russian ear hears as one sound. `4` and `6` stand for «ч» and «ш». */
const SAME_SOUNDS: [RegExp, string][] = [
  [/s(?:hc|c)?h/g, '6'],
  [/t?ch/g, '4'],
  [/d?(?:zh|j)/g, 'j'],
  [/ph/g, 'f'],
  [/([kwt])h/g, '$1'],
  [/c(?=[eiy])|t[sz]|z/g, 's'],
  [/qu/g, 'kv'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
];

/** The same for a folded word and its spelling in the other script: «лего» and "lego", «чикко» and "chicco". */
export function soundOf(word: string): string {
  const latin = word.replace(/[а-я]/g, (letter) => SPELLINGS[RUSSIAN_LETTERS.indexOf(letter)] ?? '');
  return SAME_SOUNDS.reduce((sound, [spelling, heard]) => sound.replace(spelling, heard), latin);
}

/** English vowels have no one Russian spelling, so «хаггис» and "huggies" agree only in where their vowels stand. */
export function roughSoundOf(word: string): string {
  return soundOf(word)
    .replaceAll('j', 'g')
    .replace(/[aeiou]+/g, 'a')
    .replace(/a$/, '');
}
