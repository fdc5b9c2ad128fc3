import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { reversePurchase } from '../card/ledger';
import { moveGiftMoney } from '../gift-cards/spending';
import type { LockedOrder } from './queries';

/** Sends bonuses and gift card money back where they came from, and takes back what was earned. */
export async function refund(
  shop: Shop,
  tx: Tx,
  { order, card }: LockedOrder,
  part: { bonus: number; gift: number; earned: number },
): Promise<void> {
  const { id, profileId, giftCardId } = order;
  await reversePurchase(shop, tx, card, {
    id,
    origin: { orderId: id, profileId },
    spent: part.bonus,
    earned: part.earned,
  });
  if (giftCardId) await moveGiftMoney(shop, tx, { giftCardId, amount: part.gift, kind: 'refund', purchaseId: id });
}
