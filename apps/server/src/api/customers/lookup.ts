import type { Lookup } from '@lukoshko/core/staff';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { families } from '../family/tables';
import { profiles, type ProfileRow } from '../profile/tables';

/** For use inside a query: the card of a phone, or the card that a number leads to after any merges. */
export function cardIdBy(lookup: Exclude<Lookup, { by: 'order' }>): SQL {
  if (lookup.by === 'phone')
    return sql`(select f.card_id from profiles p join families f on f.id = p.family_id where p.phone = ${lookup.phone})`;
  return sql`(with recursive chain as (
                select c.id, c.merged_into from cards c where c.number = ${lookup.number}
                union select c.id, c.merged_into from cards c join chain on c.id = chain.merged_into)
              select chain.id from chain where chain.merged_into is null)`;
}

/** Those who share a card now, the longest-standing first. */
export function membersOfCard(db: Db, cardId: string): Promise<(ProfileRow & { owner: boolean })[]> {
  return db
    .select({ ...getTableColumns(profiles), owner: sql<boolean>`${profiles.id} = ${families.ownerId}` })
    .from(families)
    .innerJoin(profiles, eq(profiles.familyId, families.id))
    .where(eq(families.cardId, cardId))
    .orderBy(profiles.joinedAt, profiles.id);
}
