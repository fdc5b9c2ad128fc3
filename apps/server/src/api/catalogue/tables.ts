import type { Attributes, IconName } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { sequence, uuidKey } from '../../db/columns';

/** By a warehouse's external id: what the last file counted there, and the location whose stock includes it. */
export type WarehouseUnits = Record<string, { qty: number; location: string }>;

/** What ties a record to imports. */
const imported = {
  externalId: text(),
  /** The fields that a manager has changed, by their names here. Imports leave them alone. */
  editedFields: text().array().notNull().default([]),
};

export const categories = pgTable(
  'categories',
  {
    id: uuidKey(),
    ...imported,
    parentId: uuid().references((): AnyPgColumn => categories.id),
    title: text().notNull(),
    sort: integer().notNull().default(0),
    icon: text().$type<IconName>(),
    /** The age of imported goods that state none. */
    ageMinMonths: integer(),
    ageMaxMonths: integer(),
  },
  (t) => [uniqueIndex().on(t.externalId)],
);

export const products = pgTable(
  'products',
  {
    id: uuidKey(),
    seq: sequence(),
    ...imported,
    categoryId: uuid().references(() => categories.id),
    title: text().notNull(),
    brand: text().notNull().default(''),
    description: text().notNull().default(''),
    /** With both ends null the age is unknown; a single null end is open. */
    ageMinMonths: integer(),
    ageMaxMonths: integer(),
    photos: text().array().notNull().default([]),
    /** The SKU that 1C gives the whole product, for variants that arrive later with none of their own. */
    importedSku: text().notNull().default(''),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
  },
  (t) => [
    uniqueIndex().on(t.externalId),
    uniqueIndex().on(t.seq),
    index().on(t.categoryId),
    check('ages_in_order', sql`age_min_months <= age_max_months`),
  ],
);

export const variants = pgTable(
  'variants',
  {
    id: uuidKey(),
    seq: sequence(),
    ...imported,
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    sku: text().notNull().default(''),
    attributes: jsonb().$type<Attributes>().notNull().default({}),
    /** A variant with no price isn't on sale. */
    price: integer(),
    oldPrice: integer(),
    hidden: boolean().notNull().default(false),
    /** Hidden because a file left it out. It comes back when a file lists it again. */
    absent: boolean().notNull().default(false),
    warehouseUnits: jsonb().$type<WarehouseUnits>().notNull().default({}),
  },
  (t) => [uniqueIndex().on(t.externalId), index().on(t.productId), check('price_positive', sql`price > 0`)],
);

/** Imports set what is on hand, and orders what is reserved. The difference, if positive, is for sale. */
export const stock = pgTable(
  'stock',
  {
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    /** `online`, or a store's id. */
    location: text().notNull(),
    onHand: integer().notNull(),
    reserved: integer().notNull().default(0),
  },
  (t) => [
    primaryKey({ columns: [t.variantId, t.location] }),
    check('stock_not_negative', sql`on_hand >= 0 and reserved >= 0`),
  ],
);
