import { Refusal } from '@lukoshko/core';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { rows, type Db, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { resumeDebts } from '../card/closing';
import { foundFamily } from '../family/founding';
import { profiles, type ProfileRow } from './tables';

export async function findOrCreateProfile(
  shop: Shop,
  tx: Tx,
  phone: string,
): Promise<{ profile: ProfileRow; isNew: boolean }> {
  const [known] = await tx.select().from(profiles).where(eq(profiles.phone, phone));
  if (known) return { profile: known, isNew: false };
  const id = randomUUID();
  const now = shop.clock.now();
  const family = await foundFamily(shop, tx, id);
  const profile = found(
    await tx.insert(profiles).values({ id, phone, familyId: family.id, joinedAt: now, createdAt: now }).returning(),
  );
  await resumeDebts(shop, tx, profile);
  return { profile, isNew: true };
}

export interface Member extends Pick<ProfileRow, 'id' | 'phone' | 'name' | 'defaultAddressId' | 'familyId'> {
  cardId: string;
}

/** A person with the family and card that she is in now. */
export async function memberOf(db: Db, profileId: string, lock = sql``): Promise<Member> {
  const [member] = await rows<Member>(
    db,
    sql`select id, phone, name, default_address_id as "defaultAddressId", family_id as "familyId",
               (select card_id from families where id = p.family_id) as "cardId"
        from profiles p where id = ${profileId} ${lock}`,
  );
  if (!member) throw new Refusal('unauthorized');
  return member;
}

/** Makes one person's acts take turns: orders, joining, leaving, deletion, and adding to a capped list. */
export async function lockMember(tx: Tx, profileId: string): Promise<Member> {
  const member = await memberOf(tx, profileId, sql`for no key update`);
  // A family that was founded while we waited for the lock is seen only by a new statement.
  return member.cardId ? member : memberOf(tx, profileId);
}
