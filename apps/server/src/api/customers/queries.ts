import type { Page, PageQuery } from '@lukoshko/core';
import { readLookup, type customerRowSchema, type customerSchema } from '@lukoshko/core/staff';
import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { found } from '../../db/errors';
import { byOffset } from '../../db/paging';
import type { Answer } from '../../http/domain';
import type { Shop } from '../../shop';
import { cardIdOf, readCard } from '../card/queries';
import { profiles } from '../profile/tables';
import { supportAllowance } from './adjust';
import { giftCardsOf } from './gift-cards';
import { cardIdBy, membersOfCard } from './lookup';

function peopleMatching(typed: string): SQL {
  const lookup = readLookup(typed);
  if (!lookup) return sql`false`;
  if (lookup.by === 'phone') return eq(profiles.phone, lookup.phone);
  if (lookup.by === 'card')
    return eq(profiles.familyId, sql`(select f.id from families f where f.card_id = ${cardIdBy(lookup)})`);
  return eq(profiles.id, sql`(select o.profile_id from orders o where o.number = ${lookup.number})`);
}

export function findCustomers(
  { db }: Shop,
  query: PageQuery & { q?: string },
): Promise<Page<Answer<typeof customerRowSchema>>> {
  const cardNumber = sql<string>`(select c.number from families f join cards c on c.id = f.card_id
                                  where f.id = profiles.family_id)`;
  return byOffset(query, (skip, take) =>
    db
      .select({ ...getTableColumns(profiles), cardNumber })
      .from(profiles)
      .where(query.q ? peopleMatching(query.q) : undefined)
      .orderBy(desc(profiles.createdAt), profiles.id)
      .offset(skip)
      .limit(take),
  );
}

export async function readCustomer(shop: Shop, id: string): Promise<Answer<typeof customerSchema>> {
  const profile = found(await shop.db.select().from(profiles).where(eq(profiles.id, id)));
  const card = await readCard(shop, shop.db, cardIdOf(id));
  return {
    ...profile,
    card,
    members: await membersOfCard(shop.db, card.id),
    giftCards: await giftCardsOf(shop, profile),
    supportAllowance: await supportAllowance(shop, shop.db, card.id),
  };
}
