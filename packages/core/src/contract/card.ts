import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { instant, pageOf, pageQuery } from './fields';
import { route } from './route';

export const BONUS_KINDS = [
  'order_earn',
  'order_spend',
  'review',
  'promo',
  'expire',
  'reversal',
  'transfer',
  'adjustment',
] as const;
export type BonusKind = (typeof BONUS_KINDS)[number];

export const cardSchema = z.object({
  id: z.string(),
  number: z.string(),
  balance: z.int(),
  pending: z.int(),
  /** The pending bonuses that become spendable soonest. Those of undelivered orders have no date yet. */
  nextArrival: z.object({ amount: z.int(), at: instant }).nullable(),
  memberCount: z.int(),
});
export type Card = z.output<typeof cardSchema>;

export const bonusTxnSchema = z.object({
  id: z.string(),
  cardId: z.string(),
  amount: z.int(),
  kind: z.enum(BONUS_KINDS),
  /** Given to the buyer alone, so that presents stay secret. */
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  mine: z.boolean(),
  memberName: z.string().nullable(),
  storeTitle: z.string().nullable(),
  note: z.string().nullable(),
  pending: z.boolean(),
  createdAt: instant,
  /** Null until the order is delivered. */
  availableAt: instant.nullable(),
});
export type BonusTxn = z.output<typeof bonusTxnSchema>;

export const cardRoutes = {
  getCard: route('GET /card', SHOPPERS, "The family's card", { response: cardSchema }),
  getCardHistory: route('GET /card/history', SHOPPERS, "The family's statement, newest first", {
    query: pageQuery,
    response: pageOf(bonusTxnSchema),
  }),
};
