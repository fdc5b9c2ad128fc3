import { giftCardStatus, Refusal } from '@lukoshko/core';
import type { CustomerGiftCard } from '@lukoshko/core/staff';
import { desc, eq, or, sql } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { lockGiftCard } from '../gift-cards/spending';
import { giftCards } from '../gift-cards/tables';
import type { ProfileRow } from '../profile/tables';
import { audit } from '../team/audit';

const MOST_SHOWN = 100;

/** The cards that a customer was given or has bought, newest first. */
export async function giftCardsOf(shop: Shop, { id, phone }: ProfileRow): Promise<CustomerGiftCard[]> {
  const phoneHash = keyedHash(shop, phone);
  const bought = sql`order_id = any(array(select o.id from orders o where o.profile_id = ${id}))`;
  const cards = await shop.db
    .select()
    .from(giftCards)
    .where(or(eq(giftCards.recipientHash, phoneHash), bought))
    .orderBy(desc(giftCards.seq))
    .limit(MOST_SHOWN);
  return cards.map(({ code, ...card }) => ({
    ...card,
    codeEnd: code && code.slice(-4),
    status: giftCardStatus(card, shop.today()),
    owned: card.recipientHash === phoneHash,
  }));
}

export function setGiftCardBlocked(shop: Shop, actorId: string, id: string, blocked: boolean): Promise<void> {
  const wanted = blocked ? 'blocked' : 'active';
  return transaction(shop.db, async (tx) => {
    const { state, balance } = await lockGiftCard(tx, id);
    if (state === wanted) return;
    if (state === 'pending_payment' || state === 'void') throw new Refusal('gift_card_not_issued');
    await tx.update(giftCards).set({ state: wanted }).where(eq(giftCards.id, id));
    await audit(shop, tx, { actorId, action: 'gift_card_block', subjectId: id, details: { blocked, balance } });
  });
}
