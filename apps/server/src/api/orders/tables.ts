import { FULFILMENTS, ORDER_STATUSES, type Attributes, type Order, type UnitShare } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, money } from '../../db/columns';
import { cards } from '../card/tables';
import { variants } from '../catalogue/tables';
import { profiles } from '../profile/tables';
import { stores } from '../stores/tables';

export const isOpen = sql`status not in ('delivered', 'cancelled')`;

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    number: integer().generatedByDefaultAsIdentity({ startWith: 1001 }).unique(),
    /** Null once the account is deleted. */
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    /** Hashes of the caller's idempotency key and of what was asked for under it. */
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    statusHistory: jsonb().$type<Order['statusHistory']>().notNull(),
    cancelReason: text(),
    fulfilment: text({ enum: FULFILMENTS }).notNull(),
    storeId: uuid().references(() => stores.id),
    addressId: uuid(),
    address: jsonb().$type<Order['address']>(),
    contactName: text(),
    contactPhone: text(),
    promoCode: text(),
    giftCardId: uuid(),
    subtotal: money().notNull(),
    promoDiscount: money().notNull(),
    bonusSpent: integer().notNull(),
    giftCardUsed: integer().notNull(),
    total: money().notNull(),
    earned: integer().notNull(),
    refunded: money().notNull().default(0),
    createdAt: moment().notNull(),
    collectBy: moment(),
    deliveredAt: moment(),
  },
  (t) => [
    uniqueIndex().on(t.profileId, t.keyHash),
    index().on(t.profileId, t.number),
    index('orders_open_index').on(t.profileId).where(isOpen),
    index().on(t.cardId),
    index().on(t.createdAt, t.storeId),
    index().on(t.status, t.number),
    index().on(t.storeId, t.status, t.number),
    index().on(t.storeId, t.number),
    index()
      .on(t.collectBy)
      .where(sql`collect_by is not null`),
    index()
      .on(t.deliveredAt, t.storeId, t.total, t.earned, t.bonusSpent)
      .where(sql`delivered_at is not null`),
    check(
      'total_adds_up',
      sql`total >= 0 and total = subtotal - promo_discount - bonus_spent * 100::bigint - gift_card_used`,
    ),
    check('pickup_has_store', sql`(fulfilment = 'pickup') = (store_id is not null)`),
  ],
);

/** An order's own copy of what was bought. */
export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    position: integer().notNull(),
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    productId: uuid().notNull(),
    title: text().notNull(),
    sku: text().notNull(),
    attributes: jsonb().$type<Attributes>().notNull(),
    photo: text(),
    price: integer().notNull(),
    qty: integer().notNull(),
    missingQty: integer().notNull().default(0),
    returnedQty: integer().notNull().default(0),
    /** One for each unit, fixed at placement. Units leave from the front. */
    shares: jsonb().$type<UnitShare[]>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.position] }),
    index().on(t.variantId),
    check('units_add_up', sql`qty > 0 and missing_qty + returned_qty <= qty`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
export type OrderLineRow = typeof orderLines.$inferSelect;
