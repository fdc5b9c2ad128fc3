import { z } from 'zod';
import { GIFT_CARD_STATUSES } from '../rules/gift-cards';
import { SHOPPERS } from '../rules/roles';
import { pageOf, pageQuery } from './fields';
import { route } from './route';

export * from '../rules/gift-cards';

const giftCardSchema = z.object({
  id: z.string(),
  /** True if the caller is its recipient, false if she bought it for someone else. */
  mine: z.boolean(),
  /** For the recipient alone, once the card is paid for. */
  code: z.string().nullable(),
  nominal: z.int(),
  /** For the recipient alone: a buyer doesn't learn how her present is spent. */
  balance: z.int().nullable(),
  ownerProfileId: z.string().nullable(),
  status: z.enum(GIFT_CARD_STATUSES),
  validTo: z.string().nullable(),
  /** For the buyer alone. */
  orderId: z.string().nullable(),
  recipientPhone: z.string().nullable(),
});
export type GiftCard = z.output<typeof giftCardSchema>;

export const giftCardRoutes = {
  listGiftCards: route('GET /gift-cards', SHOPPERS, 'Gift cards that I was given or have bought, newest first', {
    query: pageQuery,
    response: pageOf(giftCardSchema),
  }),
};
