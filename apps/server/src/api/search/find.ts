import type { Db } from '../../db/database';
import { unionOf } from '../listing/columns';
import type { Good } from '../listing/goods';
import type { Mirror } from '../listing/mirror';
import { EXACT_SKU, WHOLLY_IN_TITLE, type Candidates } from '../listing/order';
import { correctionsOf } from './corrections';
import { lookUp } from './look-up';
import { readingsOf, shareRoot } from './readings';
import { createTitleScorer } from './relevance';
import { rootsOf } from './roots';
import { isTitleWord } from './titles';
import { skuLexeme } from './words';

export interface Matches extends Candidates {
  searchedInstead?: string;
}

export async function findAsTyped(db: Db, mirror: Mirror, text: string): Promise<Matches> {
  const { goods, tree, synonyms } = mirror;
  const readings = readingsOf(text, synonyms);
  if (readings.length === 0) return { found: [] };
  // Plain Russian words are no SKU, and spare the database a second probe.
  const sku = /^[а-яё ]+$/i.test(text) ? undefined : skuLexeme(text);
  const { found, skus } = await lookUp(db, goods, readings, sku);
  const vocabulary = goods.vocabulary();
  const scorers = readings.map((reading) =>
    createTitleScorer(
      vocabulary,
      reading.filter(isTitleWord).map((word) => vocabulary.formsOf(word)),
      reading,
    ),
  );
  const relevanceOf = (good: Good): number => {
    let best = skus.size > 0 && skus.has(good) ? EXACT_SKU : 0;
    for (const score of scorers) best = Math.max(best, score(good));
    return best;
  };
  // Few toys have «игрушка» in their title. A department that is only partly meant serves when no title does.
  const isInTitles = found.some((good) => relevanceOf(good) >= WHOLLY_IN_TITLE);
  const categories = readings
    .flatMap((reading) => tree.named(reading))
    .flatMap(({ id, wholly }) => (wholly || (!isInTitles && tree.idsUnder(id).length > 1) ? tree.idsUnder(id) : []));
  return {
    found: categories.length > 0 ? unionOf([found, goods.inCategories(categories)]) : found,
    relevanceOf,
  };
}

/** The goods on sale that match a text or, when none does, its likeliest correction. */
export async function findGoods(db: Db, mirror: Mirror, text: string): Promise<Matches> {
  const asTyped = await findAsTyped(db, mirror, text);
  if (asTyped.found.length > 0) return asTyped;
  const vocabulary = mirror.goods.vocabulary();
  const isKnown = (word: string): boolean => {
    const roots = rootsOf(word);
    return (
      vocabulary.formsOf(word).length > 0 ||
      mirror.synonyms.some(({ pattern }) => pattern.some((part) => shareRoot(part, roots)))
    );
  };
  for (const searchedInstead of correctionsOf(text, vocabulary, isKnown)) {
    const corrected = await findAsTyped(db, mirror, searchedInstead);
    if (corrected.found.length > 0) return { ...corrected, searchedInstead };
  }
  return asTyped;
}
