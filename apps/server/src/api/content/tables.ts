import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, uuidKey } from '../../db/columns';
import { products, variants } from '../catalogue/tables';

export const deals = pgTable('deals', {
  id: uuidKey(),
  title: text().notNull(),
  subtitle: text().notNull().default(''),
  image: text(),
  ageMinMonths: integer(),
  ageMaxMonths: integer(),
  startsAt: moment().notNull(),
  endsAt: moment().notNull(),
});

export const dealProducts = pgTable(
  'deal_products',
  {
    dealId: uuid()
      .notNull()
      .references(() => deals.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
  },
  (t) => [primaryKey({ columns: [t.dealId, t.productId] })],
);

/** Sale prices, which hold while their deal runs. */
export const dealPrices = pgTable(
  'deal_prices',
  {
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    dealId: uuid()
      .notNull()
      .references(() => deals.id, { onDelete: 'cascade' }),
    price: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.variantId, t.dealId] }),
    index().on(t.dealId),
    check('sale_price_positive', sql`price > 0`),
  ],
);

export const news = pgTable('news', {
  id: uuidKey(),
  title: text().notNull(),
  body: text().notNull(),
  image: text(),
  publishedAt: moment().notNull(),
});

export const faq = pgTable('faq', {
  id: uuidKey(),
  question: text().notNull(),
  answer: text().notNull(),
  sort: integer().notNull().default(0),
});

export const legalTexts = pgTable('legal_texts', {
  slug: text({ enum: ['terms', 'privacy'] }).primaryKey(),
  body: text().notNull(),
  updatedAt: moment().notNull(),
});
