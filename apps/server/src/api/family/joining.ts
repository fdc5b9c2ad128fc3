import { MAX_FAMILY_SIZE, Refusal, type familySchema, type JoinPreview } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { found } from '../../db/errors';
import type { Answer } from '../../http/domain';
import type { Shop } from '../../shop';
import { limitGuesses } from '../auth/attempts';
import { mergeCard } from '../card/closing';
import { lockCard } from '../card/ledger';
import { readCard } from '../card/queries';
import { notify } from '../notices/notify';
import { orders } from '../orders/tables';
import { lockMember, memberOf } from '../profile/service';
import { profiles } from '../profile/tables';
import { receipts } from '../till/tables';
import { familyByInvite } from './invites';
import { familyOf, familySeenBy, type Household } from './queries';
import { families } from './tables';

/** Misses count against the phone, which a new account doesn't change. */
async function guessInvite(shop: Shop, profileId: string, code: string): Promise<Household> {
  const { phone } = await memberOf(shop.db, profileId);
  const family = await limitGuesses(shop, `invite:${phone}`, () => familyByInvite(shop.db, code));
  if (!family) throw new Refusal('invite_unknown');
  return family;
}

interface Joiner {
  profileId: string;
  own: Household;
  balance: number;
  hostBalance: number;
}

function checkMayJoin(shop: Shop, host: Household, { profileId, own, balance, hostBalance }: Joiner): void {
  if (!host.inviteExpires || host.inviteExpires <= shop.clock.now()) throw new Refusal('invite_expired');
  if (host.id === own.id) throw new Refusal('already_member');
  if (host.members.length >= MAX_FAMILY_SIZE) throw new Refusal('family_full');
  if (own.ownerId !== profileId) throw new Refusal('already_in_family');
  if (own.members.length > 1) throw new Refusal('owner_has_members');
  if (balance < 0) throw new Refusal('card_in_debt');
  // Her bonuses would silently pay someone else's debt.
  if (hostBalance < 0)
    throw new Refusal('card_in_debt', {
      message: 'На карте этой семьи долг по бонусам. Вступить можно, когда он будет погашен',
    });
}

export async function previewJoin(shop: Shop, profileId: string, code: string): Promise<JoinPreview> {
  const host = await guessInvite(shop, profileId, code);
  const own = await familyOf(shop.db, profileId);
  const { balance, pending } = await readCard(shop, shop.db, own.cardId);
  const hostBalance = (await readCard(shop, shop.db, host.cardId)).balance;
  checkMayJoin(shop, host, { profileId, own, balance, hostBalance });
  return { ownerName: found(host.members).name, memberCount: host.members.length, balance, pending };
}

export async function joinFamily(shop: Shop, profileId: string, code: string): Promise<Answer<typeof familySchema>> {
  const { cardId } = await guessInvite(shop, profileId, code);
  return transaction(shop.db, async (tx) => {
    const joiner = await lockMember(tx, profileId);
    // In a fixed order, since two owners may each be joining the other.
    for (const id of [joiner.cardId, cardId].sort()) await lockCard(shop, tx, id);
    const host = await familyByInvite(tx, code);
    if (host?.cardId !== cardId) throw new Refusal('invite_unknown');
    const own = await familyOf(tx, profileId);
    const from = await lockCard(shop, tx, own.cardId);
    const into = await lockCard(shop, tx, cardId);
    checkMayJoin(shop, host, { profileId, own, balance: from.balance, hostBalance: into.balance });

    await mergeCard(shop, tx, { from, into, profileId });
    await tx.update(orders).set({ cardId }).where(eq(orders.cardId, from.id));
    await tx.update(receipts).set({ cardId }).where(eq(receipts.cardId, from.id));
    await tx.update(profiles).set({ familyId: host.id, joinedAt: shop.clock.now() }).where(eq(profiles.id, profileId));
    await tx.delete(families).where(eq(families.id, own.id));
    await notify(shop, tx, [host.ownerId], {
      kind: 'family',
      title: 'В семье пополнение',
      body: `${joiner.name || 'Новый участник'} теперь копит бонусы вместе с вами`,
      link: '/family',
      aboutProfileId: profileId,
    });
    return familySeenBy(shop, tx, profileId);
  });
}
