import { boolean, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { uuidKey } from '../../db/columns';

export const stores = pgTable('stores', {
  id: uuidKey(),
  title: text().notNull(),
  city: text().notNull(),
  address: text().notNull(),
  hours: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  /** A closed store keeps its history, but takes no orders, and its stock isn't for sale. */
  closed: boolean().notNull().default(false),
});
