import type { bonusTxnSchema, cardSchema, Page, PageQuery } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import { found } from '../../db/errors';
import { newestFirst } from '../../db/paging';
import type { Answer } from '../../http/domain';
import type { Shop } from '../../shop';

/** The id of the card that a person uses now, for use inside a query. */
export function cardIdOf(profileId: string): SQL {
  return sql`(select f.card_id from profiles p join families f on f.id = p.family_id where p.id = ${profileId})`;
}

/** The same as a value; null once the account is gone. */
export async function currentCardId(db: Db, profileId: string | null): Promise<string | null> {
  if (!profileId) return null;
  return found(await rows<{ id: string | null }>(db, sql`select ${cardIdOf(profileId)} as id`)).id;
}

/** A card as of this moment: bonuses whose wait is over count as balance, released yet or not. */
export async function readCard(shop: Shop, db: Db, cardId: string | SQL): Promise<Answer<typeof cardSchema>> {
  const now = shop.clock.now();
  return found(
    await rows<Answer<typeof cardSchema>>(
      db,
      sql`select c.id, c.number, c.balance + due.amount as balance, c.pending - due.amount as pending,
                 (select json_build_object('amount', sum(amount), 'at', max(available_at)) from bonus_holds
                  where card_id = c.id and not released and available_at > ${now}
                  group by (available_at at time zone ${shop.settings.SHOP_TIME_ZONE})::date
                  order by max(available_at) limit 1) as "nextArrival",
                 (select count(*)::int from families f join profiles p on p.family_id = f.id
                  where f.card_id = c.id) as "memberCount"
          from cards c,
               lateral (select coalesce(sum(amount), 0)::int as amount from bonus_holds
                        where card_id = c.id and not released and available_at <= ${now}) due
          where c.id = ${cardId}`,
    ),
  );
}

/** A card's statement. A member sees the numbers of her own orders only; staff, with no `viewerId`, see them all. */
export function readStatement(
  shop: Shop,
  cardId: string | SQL,
  viewerId: string | null,
  query: PageQuery,
): Promise<Page<Answer<typeof bonusTxnSchema>>> {
  return newestFirst(query, sql`t.seq`, (older, take) =>
    rows<Answer<typeof bonusTxnSchema> & { seq: number }>(
      shop.db,
      sql`select t.seq::float8 as seq, t.seq::text as id, t.card_id as "cardId", t.amount, t.kind, t.note,
                 o.id as "orderId", o.number::text as "orderNumber",
                 coalesce(t.profile_id = ${viewerId}, false) as mine,
                 (select nullif(name, '') from profiles where id = t.profile_id) as "memberName",
                 (select title from stores where id = t.store_id) as "storeTitle",
                 coalesce(not h.released and coalesce(h.available_at > ${shop.clock.now()}, true), false) as pending,
                 t.created_at as "createdAt",
                 case when not h.released then h.available_at else coalesce(h.available_at, t.created_at) end as "availableAt"
          from (select * from bonus_txns t where t.card_id = ${cardId} and ${older} order by t.seq desc limit ${take}) t
          left join bonus_holds h on h.id = t.hold_id
          left join orders o on o.id = t.order_id and (${viewerId}::uuid is null or o.profile_id = ${viewerId})
          order by t.seq desc`,
    ),
  );
}
