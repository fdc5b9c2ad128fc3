import { giftCardStatus, sumOf, type GiftCard, type Page, type PageQuery } from '@lukoshko/core';
import { and, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { newestFirst } from '../../db/paging';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { orders } from '../orders/tables';
import type { Member } from '../profile/service';
import { giftCards } from './tables';

/** The cards that a person has bought, and the paid ones that were bought for her phone. */
export function giftCardsSeenBy(shop: Shop, viewer: Member, query: PageQuery): Promise<Page<GiftCard>> {
  const phoneHash = keyedHash(shop, viewer.phone);
  const isHers = sql`${giftCards.id} = any(array(
    select id from gift_cards where recipient_hash = ${phoneHash} and state <> 'pending_payment'
    union all
    select g.id from orders o join gift_cards g on g.order_id = o.id where o.profile_id = ${viewer.id}))`;
  return newestFirst(query, giftCards.seq, async (older, take) => {
    const page = await shop.db
      .select({ ...getTableColumns(giftCards), buyerId: orders.profileId })
      .from(giftCards)
      .innerJoin(orders, eq(orders.id, giftCards.orderId))
      .where(and(isHers, ne(giftCards.state, 'void'), older))
      .orderBy(desc(giftCards.seq))
      .limit(take);
    return page.map((card) => {
      const mine = card.recipientHash === phoneHash;
      return {
        ...card,
        ...(mine ? { ownerProfileId: viewer.id } : { ownerProfileId: null, code: null, balance: null }),
        ...(card.buyerId !== viewer.id && { orderId: null, recipientPhone: null }),
        mine,
        status: giftCardStatus(mine ? card : { ...card, balance: card.nominal }, shop.today()),
      };
    });
  });
}

/** What a phone's gift cards can pay today. */
export async function giftMoneyOf(shop: Shop, phone: string): Promise<number> {
  const owned = await shop.db
    .select()
    .from(giftCards)
    .where(eq(giftCards.recipientHash, keyedHash(shop, phone)));
  return sumOf(owned, (card) => (giftCardStatus(card, shop.today()) === 'active' ? card.balance : 0));
}
