const PREPOSITIONS = new Set('без в во для до за из к ко на над о об от по под при про с со у'.split(' '));
const CONJUNCTIONS = new Set(['и', 'или']);

/** Letters and digits part, so that «3в1» and «3 в 1» are the same words. Case is kept. */
export function splitWords(text: string): string[] {
  // Stress marks and soft hyphens come along with pasted text, and belong to the word around them.
  const plain = text.normalize('NFC').replace(/[\u0301\u00ad'’]/gu, '');
  return plain.match(/\p{L}{1,40}|\d{1,40}/gu) ?? [];
}

/** Done here, because a database with locale C can't fold Cyrillic. */
export function fold(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е');
}

export const isPreposition = (word: string): boolean => PREPOSITIONS.has(word);
export const startsPreposition = (start: string): boolean => [...PREPOSITIONS].some((word) => word.startsWith(start));
export const isMeaningful = (word: string): boolean => !PREPOSITIONS.has(word) && !CONJUNCTIONS.has(word);
export const isRussian = (word: string): boolean => /^[а-я]+$/.test(word);

/** The folded words of a text that count in a search. */
export function wordsOf(text: string): string[] {
  return splitWords(text).map(fold).filter(isMeaningful);
}

const LOOK_ALIKES = new Map([...'авекмнорстух'].map((letter, place) => [letter, 'abekmhopctyx'.charAt(place)]));

/** A SKU as one lexeme, the same whatever its case, separators and look-alike letters. No word can equal it. */
export function skuLexeme(sku: string): string {
  const bare = fold(splitWords(sku).join('')).replace(/[а-я]/g, (letter) => LOOK_ALIKES.get(letter) ?? letter);
  return `#${[...bare].slice(0, 100).join('')}`;
}
