import { z } from 'zod';
import { normaliseCode } from '../rules/codes';
import { FULFILMENTS, ORDER_STATUSES } from '../rules/order-status';
import { GIFT_CARD_NOMINAL } from '../rules/pricing';
import { SHOPPERS } from '../rules/roles';
import { formatMoney } from '../words/numbers';
import { addressSchema } from './addresses';
import { attributesSchema } from './catalogue';
import { anyText, bonusCount, byId, id, instant, pageOf, pageQuery, phone, text } from './fields';
import { PROMO_KINDS } from './promo';
import { route } from './route';
import { storeSchema } from './stores';

export const MAX_ORDER_LINES = 100;

const nominalRange = `От ${formatMoney(GIFT_CARD_NOMINAL.min)} до ${formatMoney(GIFT_CARD_NOMINAL.max)}`;
export const giftCardForm = z.object({
  nominal: z.int(nominalRange).min(GIFT_CARD_NOMINAL.min, nominalRange).max(GIFT_CARD_NOMINAL.max, nominalRange),
  recipientPhone: phone,
});

const orderBody = z.object({
  items: z
    .array(z.object({ variantId: id, qty: z.int().min(1).max(100_000) }))
    .max(MAX_ORDER_LINES)
    .default([]),
  fulfilment: z.enum(FULFILMENTS),
  /** Left out, delivery goes to the default address. */
  addressId: id.nullish(),
  storeId: id.nullish(),
  promoCode: anyText(40).toUpperCase().nullish(),
  giftCardCode: anyText(60).transform(normaliseCode).nullish(),
  bonusSpent: bonusCount.default(0),
  expectedTotal: z.int().min(0).optional(),
  fromCart: z.boolean().default(false),
  giftCards: z.array(giftCardForm).max(10).default([]),
});
export type OrderDraft = z.input<typeof orderBody>;
export type OrderRequest = z.output<typeof orderBody>;

export const lineSchema = z.object({
  variantId: z.string(),
  productId: z.string(),
  title: z.string(),
  sku: z.string(),
  attributes: attributesSchema,
  photo: z.string().nullable(),
  price: z.int(),
  qty: z.int(),
});

/** The `details` of an `out_of_stock` refusal. */
export const shortagesSchema = z.array(z.object({ variantId: z.string(), qty: z.int(), available: z.int() }));
export type Shortage = z.output<typeof shortagesSchema>[number];

const sums = z.object({
  subtotal: z.int(),
  promoCode: z.string().nullable(),
  promoDiscount: z.int(),
  bonusSpent: z.int(),
  giftCardUsed: z.int(),
  total: z.int(),
  earned: z.int(),
});

/** Also the `details` of a `total_changed` refusal. It carries what `priceOrder` needs for a preview. */
export const quoteSchema = sums.extend({
  items: z.array(lineSchema.extend({ available: z.int() })),
  maxBonus: z.int(),
  bonusLimit: z.enum(['share', 'balance']),
  balance: z.int(),
  promo: z.object({ kind: z.enum(PROMO_KINDS), value: z.int() }).nullable(),
  giftCardBalance: z.int(),
});
export type Quote = z.output<typeof quoteSchema>;

/** The sums cover the units that the buyer keeps: short picks and returns lower them. */
export const orderSchema = sums.extend({
  id: z.string(),
  number: z.string(),
  profileId: z.string().nullable(),
  cardId: z.string(),
  /** `qty` is what was ordered; `missingQty` of it wasn't found, and `returnedQty` came back. */
  items: z.array(lineSchema.extend({ missingQty: z.int(), returnedQty: z.int() })),
  giftCards: z.array(
    z.object({ id: z.string(), nominal: z.int(), recipientPhone: z.string().nullable(), voided: z.boolean() }),
  ),
  giftCardId: z.string().nullable(),
  /** Money handed back for returns. */
  refunded: z.int(),
  fulfilment: z.enum(FULFILMENTS),
  addressId: z.string().nullable(),
  address: addressSchema.omit({ id: true, profileId: true }).nullable(),
  storeId: z.string().nullable(),
  store: storeSchema.nullable(),
  status: z.enum(ORDER_STATUSES),
  statusHistory: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: instant })),
  cancelReason: z.string().nullable(),
  /** When a `ready` order lapses. */
  collectBy: instant.nullable(),
  createdAt: instant,
});
export type Order = z.output<typeof orderSchema>;

export const orderRoutes = {
  quoteOrder: route('POST /orders/quote', SHOPPERS, 'Price an order without placing it', {
    body: orderBody,
    response: quoteSchema,
  }),
  placeOrder: route('POST /orders', SHOPPERS, 'Place an order; a repeated key returns the same order', {
    headers: z.object({ 'idempotency-key': text(200) }),
    body: orderBody,
    response: orderSchema,
  }),
  listOrders: route('GET /orders', SHOPPERS, 'My orders, newest first', {
    query: pageQuery.extend({ state: z.enum(['open', 'delivered', 'cancelled']).optional() }),
    response: pageOf(orderSchema),
  }),
  getOrder: route('GET /orders/:id', SHOPPERS, 'One of my orders', { params: byId, response: orderSchema }),
  cancelOrder: route('POST /orders/:id/cancel', SHOPPERS, 'Cancel a placed or confirmed order', {
    params: byId,
    response: orderSchema,
  }),
};
