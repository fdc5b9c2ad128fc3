import type { Good } from '../listing/goods';
import { WHOLLY_IN_TITLE } from '../listing/order';
import { roleOf, wordIdOf, type TitleWord } from './titles';
import type { Vocabulary } from './vocabulary';

/**
 * Returns a function that scores a product's title by the roles of its matching words. `terms` holds the matching title
 * words for each query word (16 at most). A word spelled exactly as in `queryWords` breaks a tie between equal roles.
 */
export function createTitleScorer(
  vocabulary: Vocabulary,
  terms: TitleWord[][],
  queryWords: string[] = [],
): (good: Good) => number {
  // Bit N of a word's mask is set if the word matches terms[N].
  const termMasks = new Uint16Array(vocabulary.byId.length);
  const exactWordIds = new Set<number>();
  for (const [termIndex, words] of terms.entries()) {
    for (const { id, text } of words) {
      termMasks[id] = (termMasks[id] ?? 0) | (1 << termIndex);
      if (queryWords.includes(text)) exactWordIds.add(id);
    }
  }
  const allTermsMask = (1 << terms.length) - 1;
  const { items, starts, ends } = vocabulary.tokens;

  return (good) => {
    let matchedMask = 0;
    let score = 0;
    for (let index = starts.at(good), end = ends.at(good); index < end; index += 1) {
      const token = items.at(index);
      const newTermsMask = (termMasks[wordIdOf(token)] ?? 0) & ~matchedMask;
      if (newTermsMask === 0) continue;
      matchedMask |= newTermsMask;
      score += 2 * (roleOf(token) + 1);
      if (exactWordIds.has(wordIdOf(token))) score += 1;
    }
    return matchedMask === allTermsMask ? WHOLLY_IN_TITLE + score : score;
  };
}
