import { formatBonuses, REVIEW_BONUS } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { lockCard, post } from '../card/ledger';
import { currentCardId } from '../card/queries';
import { notify } from '../notices/notify';
import { keptUnits, type FullOrder } from '../orders/queries';
import { reviews, type ReviewRow } from './tables';

// Both functions need the order locked, so that an approval and a return take turns.

function keepsProduct(order: FullOrder, productId: string): boolean {
  return keptUnits(order).some((units) => units.productId === productId);
}

/** Rewards an approved review once, on the card that its author uses now. */
export async function grantReviewBonus(shop: Shop, tx: Tx, order: FullOrder, review: ReviewRow): Promise<void> {
  const { id, profileId, productId } = review;
  if (review.bonusCardId || !keepsProduct(order, productId)) return;
  const cardId = await currentCardId(tx, profileId);
  if (!profileId || !cardId) return;
  const card = await lockCard(shop, tx, cardId);
  await post(shop, tx, card, [{ kind: 'review', amount: REVIEW_BONUS, orderId: order.id, profileId }]);
  await tx.update(reviews).set({ bonusCardId: card.id }).where(eq(reviews.id, id));
  await notify(shop, tx, [profileId], {
    kind: 'bonus',
    title: `+${formatBonuses(REVIEW_BONUS)} за отзыв`,
    body: 'Отзыв опубликован. Спасибо, что помогаете другим родителям!',
    link: '/card',
  });
}

/** Takes back the bonus for each reviewed product of which the buyer has returned every unit. */
export async function takeBackReviewBonuses(shop: Shop, tx: Tx, order: FullOrder): Promise<void> {
  const written = await tx.select().from(reviews).where(eq(reviews.orderId, order.id));
  for (const { id, productId, profileId, bonusCardId } of written) {
    if (!bonusCardId || keepsProduct(order, productId)) continue;
    const card = await lockCard(shop, tx, bonusCardId);
    await post(shop, tx, card, [
      { kind: 'reversal', amount: -REVIEW_BONUS, orderId: order.id, profileId, note: 'Отзыв о возвращённом товаре' },
    ]);
    await tx.update(reviews).set({ bonusCardId: null }).where(eq(reviews.id, id));
  }
}
