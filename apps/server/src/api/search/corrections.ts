import { inOtherLayout } from './scripts';
import type { Vocabulary } from './vocabulary';
import { fold, isMeaningful, splitWords, wordsOf } from './words';

const MAX_FIXES = 3;

/**
 * Texts to search for in place of one that found nothing, the least changed first. A word that no title has may
 * still be right, and stand in a description, so each fix is also tried alone.
 */
export function correctionsOf(text: string, vocabulary: Vocabulary, isKnown: (word: string) => boolean): string[] {
  const respell = (piece: string): string =>
    piece.replace(/\p{L}+/gu, (spelling) => {
      const word = fold(spelling);
      return !isMeaningful(word) || isKnown(word) ? spelling : (vocabulary.correctionOf(word) ?? spelling);
    });
  const makesSense = (piece: string): boolean => splitWords(piece).length > 0 && wordsOf(piece).every(isKnown);
  const fix = (piece: string): string => {
    const switched = inOtherLayout(piece);
    if (makesSense(switched)) return switched;
    const respelled = respell(piece);
    return makesSense(respelled) ? respelled : ([respell(switched)].find(makesSense) ?? respelled);
  };

  const pieces = text.normalize('NFC').toLowerCase().split(/\s+/);
  const suspects = pieces.filter((piece) => !makesSense(piece)).slice(0, MAX_FIXES);
  const fixes = new Map(suspects.map((piece) => [piece, fix(piece)]));
  const withFixed = (chosen: string[]): string =>
    pieces.map((piece) => (chosen.includes(piece) ? fixes.get(piece) : piece)).join(' ');
  const asTyped = pieces.join(' ');
  // «Коляска для новорождённых» is still a pram. What follows «без» may be an allergy, and is never dropped.
  const shortened = withFixed(suspects).replace(/ (для|от|до|на) (?!.*без ).*/, '');
  const attempts = [
    ...suspects.map((piece) => withFixed([piece])),
    withFixed(suspects),
    inOtherLayout(asTyped),
    shortened,
  ];
  // One or two letters in the other layout match something by chance.
  return [...new Set(attempts)].filter((attempt) => attempt !== asTyped && /\p{L}{3}/u.test(attempt));
}
