import { sql } from 'drizzle-orm';
import { bigint, customType, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, uuidKey } from '../../db/columns';
import { products } from '../catalogue/tables';
import { tracked } from '../listing/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Each product's words. They are apart from the listing, so that a change of price or stock leaves their index alone. */
export const searchTexts = pgTable(
  'search_texts',
  {
    productSeq: bigint({ mode: 'number' }).primaryKey(),
    /** Null once the product is deleted, which is how server processes learn of that. */
    productId: uuid()
      .unique()
      .references(() => products.id, { onDelete: 'set null' }),
    /** A hash of the text that `words` was made from. */
    digest: text().notNull(),
    words: tsvector().notNull(),
    ...tracked,
  },
  (t) => [
    // Every search reads the whole pending list, so it is kept small (kB).
    index().using('gin', t.words).with({ gin_pending_list_limit: 512 }),
    index().on(t.changedBy),
    index('search_texts_deleted_index')
      .on(t.productSeq)
      .where(sql`product_id is null`),
  ],
);

/** A search for `phrase` also finds `meaning`. */
export const synonyms = pgTable(
  'synonyms',
  { id: uuidKey(), phrase: text().notNull(), meaning: text().notNull() },
  (t) => [uniqueIndex().on(t.phrase, t.meaning)],
);

/** Searches that found nothing. Who searched is not kept. */
export const missedSearches = pgTable('missed_searches', {
  id: uuidKey(),
  phrase: text().notNull().unique(),
  times: integer().notNull(),
  lastAt: moment().notNull(),
});
