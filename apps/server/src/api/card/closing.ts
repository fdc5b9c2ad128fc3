import { and, eq, not } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { lockCard, post, settleClosedCard, type LockedCard } from './ledger';
import { bonusHolds, cards, closedCards } from './tables';

// A card's life ends in one of two ways: its owner joins a family, or its last member deletes her account.

type HoldChange = Partial<typeof bonusHolds.$inferInsert>;

/** Changes the holds that are still waiting, and returns what each held. */
async function changeHolds(tx: Tx, cardId: string, change: HoldChange): Promise<{ holdId: string; amount: number }[]> {
  const waiting = and(eq(bonusHolds.cardId, cardId), not(bonusHolds.released));
  const holds = await tx.select({ holdId: bonusHolds.id, amount: bonusHolds.amount }).from(bonusHolds).where(waiting);
  await tx.update(bonusHolds).set(change).where(waiting);
  return holds;
}

/** Moves a joiner's balance and pending bonuses to the family's card. Pending ones keep their dates. */
export async function mergeCard(
  shop: Shop,
  tx: Tx,
  { from, into, profileId }: { from: LockedCard; into: LockedCard; profileId: string },
): Promise<void> {
  const parts = [{ amount: from.balance }, ...(await changeHolds(tx, from.id, { cardId: into.id }))];
  const arriving = parts.map((part) => ({ ...part, kind: 'transfer' as const, profileId }));
  const leaving = arriving.map((entry) => ({ ...entry, amount: -entry.amount }));
  await post(shop, tx, from, leaving);
  await post(shop, tx, into, arriving);
  await tx.update(cards).set({ closedAt: shop.clock.now(), mergedInto: into.id }).where(eq(cards.id, from.id));
}

/** Writes off the card's bonuses. A debt stays on it, against the phone's hash. */
export async function closeCard(shop: Shop, tx: Tx, card: LockedCard, phone: string): Promise<void> {
  await tx.update(cards).set({ closedAt: shop.clock.now() }).where(eq(cards.id, card.id));
  await tx.insert(closedCards).values({ cardId: card.id, phoneHash: keyedHash(shop, phone) });
  card.closed = true;
  const holds = await changeHolds(tx, card.id, { amount: 0, released: true });
  const lost = holds.map(({ holdId, amount }) => ({ kind: 'expire' as const, holdId, amount: -amount }));
  await post(shop, tx, card, lost);
}

/** Makes a new account answer for the cards that were closed under its phone. */
export async function resumeDebts(shop: Shop, tx: Tx, { id, phone }: { id: string; phone: string }): Promise<void> {
  const earlier = await tx
    .select()
    .from(closedCards)
    .where(eq(closedCards.phoneHash, keyedHash(shop, phone)));
  for (const { cardId } of earlier) {
    const card = await lockCard(shop, tx, cardId);
    await tx.update(closedCards).set({ successorId: id }).where(eq(closedCards.cardId, cardId));
    await settleClosedCard(shop, tx, card);
  }
}
