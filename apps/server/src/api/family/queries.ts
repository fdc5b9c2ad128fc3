import type { familySchema } from '@lukoshko/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { rows, type Db, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Answer } from '../../http/domain';
import type { Shop } from '../../shop';
import { lockCard } from '../card/ledger';
import { lockMember, type Member } from '../profile/service';
import { families, type FamilyRow } from './tables';

type Shown = Answer<typeof familySchema>;

export interface Household extends FamilyRow {
  /** The owner first, then the longest-standing. */
  members: Shown['members'];
}

export function findFamilies(db: Db, where: SQL): Promise<Household[]> {
  return rows(
    db,
    sql`select id, owner_id as "ownerId", card_id as "cardId",
               invite_code as "inviteCode", invite_expires as "inviteExpires",
               to_json(array(
                 select json_build_object('profileId', p.id, 'name', p.name, 'joinedAt', p.joined_at,
                   'role', case when p.id = owner_id then 'owner' else 'relative' end)
                 from profiles p where p.family_id = families.id
                 order by p.id <> owner_id, p.joined_at, p.id)) as members
        from families where ${where}`,
  );
}

export async function familyOf(db: Db, profileId: string): Promise<Household> {
  return found(await findFamilies(db, eq(families.id, sql`(select family_id from profiles where id = ${profileId})`)));
}

/** A person's family, which nobody can join or leave until the transaction ends. */
export async function lockFamilyOf(
  shop: Shop,
  tx: Tx,
  profileId: string,
): Promise<{ member: Member; family: Household }> {
  const member = await lockMember(tx, profileId);
  await lockCard(shop, tx, member.cardId);
  return { member, family: await familyOf(tx, profileId) };
}

export async function familySeenBy(shop: Shop, db: Db, profileId: string): Promise<Shown> {
  const family = await familyOf(db, profileId);
  const { ownerId, cardId, inviteCode: code, inviteExpires: expiresAt } = family;
  const card = found(
    await rows<Pick<Shown, 'cardNumber' | 'purchases'>>(
      db,
      sql`select number as "cardNumber",
                 (select coalesce(sum(subtotal - promo_discount - bought.nominals), 0)::float8
                  from orders o, lateral (select coalesce(sum(nominal), 0) as nominals from gift_cards
                                          where order_id = o.id and state <> 'void') bought
                  where card_id = c.id and status = 'delivered')
                 + (select coalesce(sum(purchased), 0) from receipts where card_id = c.id) as purchases
          from cards c where id = ${cardId}`,
    ),
  );
  const showsInvite = ownerId === profileId && code && expiresAt && expiresAt > shop.clock.now();
  return { ...family, ...card, invite: showsInvite ? { code, expiresAt } : null };
}
