import { sql } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { anyId } from '../../db/any-id';
import { rows, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { rootsOf } from './roots';
import { skuLexeme, wordsOf } from './words';

export interface ProductText {
  id: string;
  seq: number;
  text: string;
  skus: string[];
}

/** Indexes each word by the database's stem and by our roots. Unchanged texts are passed over. */
export async function indexTexts(tx: Tx, texts: ProductText[]): Promise<void> {
  const stored = await rows<{ digest: string }>(
    tx,
    sql`select digest from search_texts where product_id = ${anyId(texts.map(({ id }) => id))}`,
  );
  const indexed = new Set(stored.map(({ digest }) => digest));
  const knownRoots = new Map<string, string>();
  const spelledRoots = (word: string): string => {
    if (!knownRoots.has(word)) knownRoots.set(word, rootsOf(word).join(' '));
    return knownRoots.get(word) ?? word;
  };
  const changed = texts.flatMap(({ id, seq, text, skus }) => {
    const digest = hash('sha1', JSON.stringify([id, text, skus]), 'base64');
    if (indexed.has(digest)) return [];
    const words = [...new Set(wordsOf(`${text} ${skus.join(' ')}`))];
    const roots = [...words.map(spelledRoots), ...skus.map(skuLexeme)];
    return { id, seq, digest, words: words.join(' '), roots: roots.join(' ') };
  });
  if (changed.length === 0) return;
  await rows(
    tx,
    sql`insert into search_texts (product_seq, product_id, digest, words)
        select seq, id, digest, strip(to_tsvector('russian', words)) || array_to_tsvector(string_to_array(roots, ' '))
        from json_to_recordset(${JSON.stringify(changed)}) as given(seq bigint, id uuid, digest text, words text, roots text)
        on conflict (product_seq) do update
        set product_id = excluded.product_id, digest = excluded.digest, words = excluded.words, changed_by = default`,
  );
}

/** Moves new words out of the index's pending list, which searches must read whole. */
export async function settleTextIndex({ db }: Shop): Promise<void> {
  await db.execute(sql`select gin_clean_pending_list('search_texts_words_index')`);
}
