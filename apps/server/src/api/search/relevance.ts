import type { Good } from '../listing/goods';
import { WHOLLY_IN_TITLE } from '../listing/order';
import { roleOf, wordIdOf, type TitleWord } from './titles';
import type { Vocabulary } from './vocabulary';

/**
 * Scores a title by the parts that the searched words play in it. `terms` has, for each searched word (16 at most),
 * the title words that stand for it.
 */
export function titleScorer(vocabulary: Vocabulary, terms: TitleWord[][]): (good: Good) => number {
  const termsOfWord = new Uint16Array(vocabulary.byId.length);
  terms.forEach((forms, term) => forms.forEach(({ id }) => (termsOfWord[id] = (termsOfWord[id] ?? 0) | (1 << term))));
  const everyTerm = (1 << terms.length) - 1;
  const { items, starts, ends } = vocabulary.tokens;
  return (good) => {
    let met = 0;
    let score = 0;
    for (let at = starts.at(good), end = ends.at(good); at < end; at += 1) {
      const token = items.at(at);
      const added = (termsOfWord[wordIdOf(token)] ?? 0) & ~met;
      if (added !== 0) score += roleOf(token) + 1;
      met |= added;
    }
    return met === everyTerm ? WHOLLY_IN_TITLE + score : score;
  };
}
