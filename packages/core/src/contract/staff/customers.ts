import { z } from 'zod';
import { GIFT_CARD_STATUSES } from '../../rules/gift-cards';
import { MANAGERS, SUPPORT_STAFF } from '../../rules/roles';
import { bonusTxnSchema, cardSchema } from '../card';
import { anyText, byId, instant, pageOf, pageQuery, text } from '../fields';
import { route } from '../route';

/** What all of support together may add to and take from one card in one of the shop's days. */
export const SUPPORT_DAILY_BONUSES = 1000;
const MAX_ADJUSTMENT = 100_000;

export const adjustmentForm = z.object({
  amount: z
    .int()
    .min(-MAX_ADJUSTMENT)
    .max(MAX_ADJUSTMENT)
    .refine((amount) => amount !== 0, 'Введите число бонусов'),
  /** The family reads it in its statement. */
  reason: text(200),
});
export type Adjustment = z.output<typeof adjustmentForm>;

const personSchema = z.object({ id: z.string(), name: z.string(), phone: z.string(), createdAt: instant });

const customerGiftCardSchema = z.object({
  id: z.string(),
  /** The code's last four characters: staff never see more. */
  codeEnd: z.string().nullable(),
  nominal: z.int(),
  balance: z.int(),
  status: z.enum(GIFT_CARD_STATUSES),
  validTo: z.string().nullable(),
  /** False for a card that the customer bought for someone else. */
  owned: z.boolean(),
});
export type CustomerGiftCard = z.output<typeof customerGiftCardSchema>;

export const customerSchema = personSchema.extend({
  card: cardSchema,
  members: z.array(personSchema.extend({ owner: z.boolean() })),
  giftCards: z.array(customerGiftCardSchema),
  /** How much of support's daily limit is left on this card. */
  supportAllowance: z.int(),
});
export type Customer = z.output<typeof customerSchema>;

export const customerRowSchema = personSchema.extend({ cardNumber: z.string() });

export const customerRoutes = {
  listCustomers: route('GET /staff/customers', SUPPORT_STAFF, 'Customers by phone, card or order, newest first', {
    query: pageQuery.extend({ q: anyText(100).optional() }),
    response: pageOf(customerRowSchema),
  }),
  getCustomer: route('GET /staff/customers/:id', SUPPORT_STAFF, 'A customer with her family, card and gift cards', {
    params: byId,
    response: customerSchema,
  }),
  getCustomerLedger: route('GET /staff/customers/:id/ledger', SUPPORT_STAFF, "The ledger of a customer's card", {
    params: byId,
    query: pageQuery,
    response: pageOf(bonusTxnSchema),
  }),
  adjustBonuses: route(
    'POST /staff/customers/:id/adjustments',
    SUPPORT_STAFF,
    'Add or take bonuses; a repeated key changes nothing',
    { params: byId, headers: z.object({ 'idempotency-key': text(200) }), body: adjustmentForm, response: cardSchema },
  ),
  blockGiftCard: route('POST /staff/gift-cards/:id/block', SUPPORT_STAFF, 'Stop a gift card from paying', {
    params: byId,
  }),
  unblockGiftCard: route('DELETE /staff/gift-cards/:id/block', MANAGERS, 'Let a blocked gift card pay again', {
    params: byId,
  }),
};
