import type { Attributes, Tile } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../db/columns';
import { products } from '../catalogue/tables';

const thisTransaction = sql`pg_current_xact_id()::text::bigint`;
/** The transaction that last wrote the row, by which each process's mirror finds what is new to it. */
export const tracked = { changedBy: bigint({ mode: 'number' }).notNull().default(thisTransaction) };

export interface ListedVariant {
  attributes: Attributes;
  inStock: boolean;
}

/** A row for each product, from which lists and search read. `refreshListing` keeps it true. */
export const listing = pgTable(
  'listing',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id, { onDelete: 'cascade' }),
    categoryId: uuid(),
    onSale: boolean().notNull(),
    tile: json().$type<Tile>().notNull(),
    variants: json().$type<ListedVariant[]>().notNull().default([]),
    /** When a deal next changes this product's price. */
    staleAt: moment(),
    ...tracked,
  },
  (t) => [
    index()
      .on(t.categoryId)
      .where(sql`on_sale`),
    index().on(t.changedBy),
    index()
      .on(t.staleAt)
      .where(sql`stale_at is not null`),
  ],
);

/** The orders that `popularity` sums: those of the last 30 days that aren't cancelled. */
export const countedOrders = pgTable('counted_orders', { orderId: uuid().primaryKey() });

export const popularity = pgTable(
  'popularity',
  { productId: uuid().primaryKey(), units: integer().notNull(), ...tracked },
  (t) => [index().on(t.changedBy)],
);
