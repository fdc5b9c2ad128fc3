import { sql } from 'drizzle-orm';
import { array, rows, type Db } from '../../db/database';
import { found } from '../../db/errors';
import type { Good, Goods } from '../listing/goods';
import { ResultCache } from '../listing/result-cache';
import { rootsOf } from './roots';

interface Hits {
  found: Good[];
  /** Those among them that have the SKU. */
  skus: Set<Good>;
}

// Entries hold no price or stock, and expire with the vocabulary, which is replaced when any product's text changes.
// `maxSize` counts product indexes over all entries.
const hitCache = new ResultCache<Hits>({
  max: 5000,
  maxSize: 1_000_000,
  sizeCalculation: (hits) => Math.max(hits.found.length, 1),
});

async function askDatabase(db: Db, goods: Goods, readings: string[][], sku?: string): Promise<Hits> {
  const words = [...new Set(readings.flat())];
  // Words are letters or digits alone, so they need no quoting. `format` puts in the database's stem of each.
  const anyForm = (word: string): string => {
    const twins = goods.vocabulary().twinsOf(word);
    const roots = [...rootsOf(word), ...twins.flatMap((twin) => twin.roots)];
    return `(${[`%${words.indexOf(word) + 1}$L`, ...roots].join(' | ')})`;
  };
  const template = readings.map((reading) => reading.map(anyForm).join(' & ')).join(' | ');
  const withSku = sku
    ? sql`to_json(array(select product_seq from search_texts where words @@ (select ${sku}::tsquery)))`
    : sql`'[]'::json`;
  const { byWords, bySku } = found(
    await rows<{ byWords: number[]; bySku: number[] }>(
      db,
      sql`select to_json(array(
                   select product_seq from search_texts
                   where words @@ (select format(${template}, variadic array(
                     select coalesce((tsvector_to_array(to_tsvector('russian', word)))[1], word)
                     from unnest((select ${array(words)}::text[])) word))::tsquery))) as "byWords",
                 ${withSku} as "bySku"`,
    ),
  );
  return {
    found: goods.withSeqs(bySku.length > 0 ? [...new Set([...bySku, ...byWords])] : byWords),
    skus: new Set(goods.withSeqs(bySku)),
  };
}

/** The goods on sale that have every word of some reading, in any form, or that have this SKU. */
export function lookUp(db: Db, goods: Goods, readings: string[][], sku?: string): Promise<Hits> {
  return hitCache.getOrCompute(goods.vocabulary(), [readings, sku], () => askDatabase(db, goods, readings, sku));
}
