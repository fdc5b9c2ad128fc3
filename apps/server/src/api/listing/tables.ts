import type { Tile } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { boolean, customType, doublePrecision, index, integer, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { products } from '../catalogue/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A row for each product, from which lists and search read. `refreshListing` keeps it true. */
export const listing = pgTable(
  'listing',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id, { onDelete: 'cascade' }),
    categoryId: uuid(),
    onSale: boolean().notNull(),
    inStock: boolean().notNull(),
    price: integer().notNull(),
    ageFrom: integer(),
    ageTo: integer(),
    rating: doublePrecision().notNull(),
    words: tsvector().notNull(),
    tile: json().$type<Tile>().notNull(),
    /** When a deal next changes this product's price. */
    staleAt: moment(),
  },
  (t) => [
    index()
      .on(t.categoryId)
      .where(sql`on_sale`),
    index().using('gin', t.words),
    index()
      .on(t.staleAt)
      .where(sql`stale_at is not null`),
  ],
);
