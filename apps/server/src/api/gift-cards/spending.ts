import { giftCardStatus, plusDays, Refusal } from '@lukoshko/core';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { limitGuesses } from '../auth/attempts';
import { giftCards, giftCardTxns, type GiftCardRow } from './tables';

const REVIVAL_DAYS = 30;

const WHY_NOT = {
  pending_payment: 'gift_card_unknown',
  void: 'gift_card_unknown',
  blocked: 'gift_card_blocked',
  spent: 'gift_card_spent',
  expired: 'gift_card_expired',
} as const;

/** Finds a card by its normalised code, counting misses against `guesser`. Call it outside a transaction. */
export async function giftCardByCode(shop: Shop, guesser: string, code: string): Promise<GiftCardRow> {
  const card = await limitGuesses(
    shop,
    `gift-card:${guesser}`,
    async () => (await shop.db.select().from(giftCards).where(eq(giftCards.code, code)))[0],
  );
  if (!card) throw new Refusal('gift_card_unknown');
  return card;
}

export async function lockGiftCard(tx: Tx, id: string): Promise<GiftCardRow> {
  return found(await tx.select().from(giftCards).where(eq(giftCards.id, id)).for('no key update'));
}

/** What the card can pay now, or the reason that it can't. */
export function spendableBalance(shop: Shop, card: GiftCardRow): number {
  const status = giftCardStatus(card, shop.today());
  if (status !== 'active') throw new Refusal(WHY_NOT[status]);
  return card.balance;
}

type Movement = Pick<typeof giftCardTxns.$inferInsert, 'giftCardId' | 'amount' | 'kind' | 'purchaseId'>;

/** The only way that a gift card's balance changes. */
export async function moveGiftMoney(shop: Shop, tx: Tx, movement: Movement): Promise<void> {
  if (movement.amount === 0) return;
  const isCard = eq(giftCards.id, movement.giftCardId);
  await tx
    .update(giftCards)
    .set({ balance: sql`balance + ${movement.amount}` })
    .where(isCard);
  await tx.insert(giftCardTxns).values({ ...movement, createdAt: shop.clock.now() });
  if (movement.kind === 'refund') {
    const today = shop.today();
    await tx
      .update(giftCards)
      .set({ validTo: plusDays(today, REVIVAL_DAYS) })
      .where(and(isCard, lt(giftCards.validTo, today)));
  }
}
