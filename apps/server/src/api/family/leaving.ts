import { isRefusal, Refusal } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import { transaction, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { notify } from '../notices/notify';
import { profiles } from '../profile/tables';
import { freePartedWishes } from '../wishes/giving';
import { foundFamily } from './founding';
import { lockFamilyOf } from './queries';
import { families } from './tables';

const NO_INVITE = { inviteCode: null, inviteExpires: null };
const FAMILY_NEWS = { kind: 'family', link: '/family' } as const;

/** The owner removes a relative, or a relative leaves. Her bonuses and orders stay with the family's card. */
export function removeMember(shop: Shop, callerId: string, profileId: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    const { member, family } = await lockFamilyOf(shop, tx, profileId).catch((error: unknown) => {
      // The missing account is the relative's, and the caller's session is sound.
      throw isRefusal(error, 'unauthorized') ? new Refusal('not_found') : error;
    });
    const isLeaving = callerId === profileId;
    if (!family.members.some((other) => other.profileId === callerId)) throw new Refusal('not_found');
    if (!isLeaving && callerId !== family.ownerId) {
      throw new Refusal('forbidden', { message: 'Исключать из семьи может только владелец карты' });
    }
    if (profileId === family.ownerId) throw new Refusal('owner_cannot_leave');

    const own = await foundFamily(shop, tx, profileId);
    await tx.update(profiles).set({ familyId: own.id, joinedAt: shop.clock.now() }).where(eq(profiles.id, profileId));
    // She knows the code, and could walk back in with it.
    await tx.update(families).set(NO_INVITE).where(eq(families.id, family.id));
    await freePartedWishes(tx, profileId);
    if (isLeaving) {
      await notify(shop, tx, [family.ownerId], {
        ...FAMILY_NEWS,
        title: 'Состав семьи изменился',
        body: `${member.name || 'Один из близких'} больше не пользуется вашей картой`,
        aboutProfileId: profileId,
      });
    } else {
      const body = 'Вы больше не участник семейной карты. Новые бонусы будут копиться на вашей собственной';
      await notify(shop, tx, [profileId], { ...FAMILY_NEWS, title: 'У вас новая карта', body });
    }
  });
}

/** The family's card must be locked. */
export async function passOwnership(shop: Shop, tx: Tx, familyId: string, heirId: string): Promise<void> {
  await tx
    .update(families)
    .set({ ownerId: heirId, ...NO_INVITE })
    .where(eq(families.id, familyId));
  const body = 'Все бонусы на месте. Теперь приглашать близких можете вы';
  await notify(shop, tx, [heirId], { ...FAMILY_NEWS, title: 'Семейная карта перешла к вам', body });
}
