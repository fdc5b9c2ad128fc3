import { Refusal } from '@lukoshko/core';
import type { CustomerGiftCard } from '@lukoshko/core/staff';
import { eq, sql } from 'drizzle-orm';
import { rows, transaction } from '../../db/database';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { lockGiftCard } from '../gift-cards/spending';
import { giftCards } from '../gift-cards/tables';
import type { ProfileRow } from '../profile/tables';
import { audit } from '../team/audit';

const MOST_SHOWN = 100;

/** The cards that a customer was given or has bought, newest first. */
export function giftCardsOf(shop: Shop, { id, phone }: ProfileRow): Promise<CustomerGiftCard[]> {
  const owned = sql`recipient_hash = ${keyedHash(shop, phone)}`;
  return rows<CustomerGiftCard>(
    shop.db,
    sql`select id, right(code, 4) as "codeEnd", nominal, balance, valid_to::text as "validTo", ${owned} as owned,
               case when state <> 'active' then state when balance = 0 then 'spent'
                    when valid_to < ${shop.today()} then 'expired' else state end as status
        from gift_cards
        where ${owned} or order_id = any(array(select o.id from orders o where o.profile_id = ${id}))
        order by seq desc limit ${MOST_SHOWN}`,
  );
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
