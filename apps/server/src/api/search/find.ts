import { sql } from 'drizzle-orm';
import { array, rows, type Db } from '../../db/database';
import type { Good } from '../listing/goods';
import type { Mirror } from '../listing/mirror';
import { EXACT_SKU, WHOLLY_IN_TITLE } from '../listing/order';
import { correctionsOf } from './corrections';
import { readingsOf, shareRoot } from './readings';
import { titleScorer } from './relevance';
import { rootsOf } from './roots';
import type { Vocabulary } from './vocabulary';
import { skuLexeme } from './words';

export interface Matches {
  goods: Good[];
  relevanceOf?(good: Good): number;
  searchedInstead?: string;
}

/** Asks the database for the products that have every word of some reading, and for those with this SKU. */
async function lookUp(
  db: Db,
  vocabulary: Vocabulary,
  readings: string[][],
  sku: string,
): Promise<{ byWords: number[]; bySku: number[] }> {
  const words = [...new Set(readings.flat())];
  // Words are letters or digits alone, so they need no quoting. `format` puts in the database's stem of each.
  const anyForm = (word: string): string => {
    const roots = [...rootsOf(word), ...vocabulary.twinsOf(word).flatMap((twin) => twin.roots)];
    return `(%${words.indexOf(word) + 1}$L | ${roots.join(' | ')})`;
  };
  const template = readings.map((reading) => reading.map(anyForm).join(' & ')).join(' | ');
  const [found] = await rows<{ byWords: number[]; bySku: number[] }>(
    db,
    sql`select to_json(array(
                 select product_seq from search_texts
                 where words @@ (select format(${template}, variadic array(
                   select coalesce((tsvector_to_array(to_tsvector('russian', word)))[1], word)
                   from unnest((select ${array(words)}::text[])) word))::tsquery))) as "byWords",
               to_json(array(select product_seq from search_texts where words @@ (select ${sku}::tsquery))) as "bySku"`,
  );
  return found ?? { byWords: [], bySku: [] };
}

export async function findAsTyped(db: Db, mirror: Mirror, text: string): Promise<Matches> {
  const { goods, tree, synonyms } = mirror;
  const readings = readingsOf(text, synonyms);
  if (readings.length === 0) return { goods: [] };
  const vocabulary = goods.vocabulary();
  const { byWords, bySku } = await lookUp(db, vocabulary, readings, skuLexeme(text));
  const skus = new Set(bySku);
  const scorers = readings.map((reading) =>
    titleScorer(
      vocabulary,
      reading.map((word) => vocabulary.formsOf(word)),
    ),
  );
  const relevanceOf = (good: Good): number => {
    let best = skus.has(good.seq) ? EXACT_SKU : 0;
    for (const score of scorers) best = Math.max(best, score(good));
    return best;
  };
  const found = goods.withSeqs(skus.size > 0 ? [...new Set([...bySku, ...byWords])] : byWords);
  if (found.some((good) => relevanceOf(good) >= WHOLLY_IN_TITLE)) return { goods: found, relevanceOf };
  // No product is called «обувь», but a category is.
  const categories = readings.flatMap((reading) => tree.named(reading)).flatMap(({ id }) => tree.idsUnder(id));
  return {
    goods: categories.length > 0 ? [...new Set([...found, ...goods.inCategories(categories)])] : found,
    relevanceOf,
  };
}

/** The goods on sale that match a text or, when none does, its likeliest correction. */
export async function findGoods(db: Db, mirror: Mirror, text: string): Promise<Matches> {
  const asTyped = await findAsTyped(db, mirror, text);
  if (asTyped.goods.length > 0) return asTyped;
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
    if (corrected.goods.length > 0) return { ...corrected, searchedInstead };
  }
  return asTyped;
}
