import { z } from 'zod';
import { normaliseCode } from '../../rules/codes';
import { isEan13 } from '../../rules/ean13';
import { bareNumber, orderNumberIn } from '../../rules/lookup';
import { STORE_STAFF } from '../../rules/roles';
import { codeSentSchema } from '../auth';
import { anyText, bonusCount, byId, id, instant, kopecks, pageOf, pageQuery, queryInt, text } from '../fields';
import { route } from '../route';

export * from '../../rules/receipt-returns';

const TILLS = [...STORE_STAFF, 'till'] as const;
const MAX_COUNTER = 999_999_999;

export const cardNumber = anyText(40).transform(bareNumber).refine(isEan13, 'Проверьте номер: на карте 13 цифр');
// Till software may send a number where we take text, and an empty string for nothing.
const spelt = z.union([z.string(), z.int().transform(String)]);
const blankIsNone = spelt.transform((given) => given.trim() || null);
const counter = z.int().min(1).max(MAX_COUNTER);
const receiptSum = kopecks.min(1, 'Введите сумму');
/** A key and a store's employee have their own store; a manager names one. */
const storeId = id.nullish();

/** With its store, this is what makes a receipt, or a return, the same one when it is sent again. */
const receiptKey = z.object({ register: spelt.pipe(text(40)), shift: counter, number: counter });
export type ReceiptKey = z.output<typeof receiptKey>;

const sale = z.object({
  sum: receiptSum,
  cardNumber: blankIsNone.pipe(cardNumber.nullable()).nullish(),
  bonusSpent: bonusCount.default(0),
  giftCardCode: anyText(60).transform(normaliseCode).nullish(),
});
export type Sale = z.output<typeof sale>;

export const receiptForm = sale
  .extend(receiptKey.shape)
  .extend({
    storeId,
    /** The one-use code that spending needs. */
    code: anyText(20).transform(bareNumber).nullish(),
    /** The app order that this receipt pays for. */
    orderNumber: blankIsNone
      .pipe(anyText(40).transform(orderNumberIn).pipe(z.int('Проверьте номер заказа')).nullable())
      .nullish(),
  })
  .refine(({ orderNumber, bonusSpent, giftCardCode }) => !orderNumber || !(bonusSpent || giftCardCode), {
    path: ['orderNumber'],
    error: 'Бонусы и подарочная карта уже учтены в заказе',
  })
  .refine(({ cardNumber, bonusSpent }) => cardNumber || !bonusSpent, {
    path: ['cardNumber'],
    error: 'Чтобы списать бонусы, нужна карта',
  });
export type ReceiptRequest = z.output<typeof receiptForm>;

export const receiptReturnForm = receiptKey.extend({ sum: receiptSum });
export type ReceiptReturnRequest = z.output<typeof receiptReturnForm>;

const receiptSums = z.object({
  sum: z.int(),
  bonusSpent: z.int(),
  giftCardUsed: z.int(),
  total: z.int(),
  earned: z.int(),
});

/** A return's sums are what it undid: `total` is the money to hand back, and `earned` left the card. */
const tillDocument = receiptSums.extend({
  id: z.string(),
  register: z.string(),
  shift: z.int(),
  number: z.int(),
  createdAt: instant,
});

/** Its own sums are those of the sale, whatever has been returned since. */
const receiptSchema = tillDocument.extend({
  storeId: z.string(),
  cardNumber: z.string().nullable(),
  orderNumber: z.string().nullable(),
  returns: z.array(tillDocument),
});
export type Receipt = z.output<typeof receiptSchema>;

const tillCardSchema = z.object({
  number: z.string(),
  balance: z.int(),
  pending: z.int(),
  members: z.array(z.object({ id: z.string(), name: z.string(), phoneEnd: z.string() })),
});
export type TillCard = z.output<typeof tillCardSchema>;

export const tillRoutes = {
  getTillCard: route('GET /till/cards/:number', TILLS, 'A scanned card: its bonuses, and who may spend them', {
    params: z.object({ number: cardNumber }),
    response: tillCardSchema,
  }),
  quoteReceipt: route('POST /till/quote', TILLS, 'Price a receipt, changing nothing', {
    body: sale,
    response: receiptSums.extend({ maxBonus: z.int(), giftCardBalance: z.int() }),
  }),
  sendSpendCode: route('POST /till/spend-code', TILLS, 'Send a code for spending to one member by SMS', {
    body: z.object({ cardNumber, memberId: id }),
    response: codeSentSchema,
  }),
  commitReceipt: route('POST /till/receipts', TILLS, 'Record a sale; repeating it changes nothing', {
    body: receiptForm,
    response: receiptSchema,
  }),
  listReceipts: route('GET /till/receipts', TILLS, "A store's receipts, newest first", {
    query: pageQuery.extend({
      storeId: id.optional(),
      register: text(40).optional(),
      shift: queryInt(1, MAX_COUNTER).optional(),
      number: queryInt(1, MAX_COUNTER).optional(),
      /** A receipt's number, a card's number or a member's phone. */
      q: anyText(100).optional(),
    }),
    response: pageOf(receiptSchema),
  }),
  returnReceipt: route('POST /till/receipts/:id/returns', TILLS, 'Return part or all of a sale, once for each key', {
    params: byId,
    body: receiptReturnForm,
    response: tillDocument,
  }),
};
