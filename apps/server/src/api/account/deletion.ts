import { buyerMayCancel } from '@lukoshko/core';
import { and, eq, sql } from 'drizzle-orm';
import { rows, transaction, type Db, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { endSessionsOf } from '../auth/sessions';
import { closeCard } from '../card/closing';
import { lockCard } from '../card/ledger';
import { eraseChatsOf } from '../chat/erase';
import { passOwnership } from '../family/leaving';
import { lockFamilyOf, type Household } from '../family/queries';
import { families } from '../family/tables';
import { lockOrder } from '../orders/queries';
import { changeStatus } from '../orders/status';
import { isOpen, orders, type OrderRow } from '../orders/tables';
import { lockMember } from '../profile/service';
import { profiles } from '../profile/tables';
import { anonymise } from './anonymise';

export function openOrdersOf(db: Db, profileId: string): Promise<OrderRow[]> {
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.profileId, profileId), isOpen));
}

/** The longest-standing relative, if this person is the owner. */
export function heirOf({ ownerId, members }: Household, profileId: string): Household['members'][number] | undefined {
  return ownerId === profileId ? members.find(({ role }) => role === 'relative') : undefined;
}

/** Orders on their way are locked too: one that closed unseen just now would keep its contact details for good. */
async function cancelEarlyOrders(shop: Shop, tx: Tx, profileId: string): Promise<void> {
  for (const { id } of await openOrdersOf(tx, profileId)) {
    const locked = await lockOrder(shop, tx, id);
    if (buyerMayCancel(locked.order.status)) await changeStatus(shop, tx, locked, 'cancelled');
  }
}

/** After leaving a family she has purchases on its card, and a return there writes her id into the ledger. */
async function lockPastCards(shop: Shop, tx: Tx, profileId: string): Promise<void> {
  const used = await rows<{ id: string }>(
    tx,
    sql`select card_id as id from orders where profile_id = ${profileId}
        union select card_id from receipts where profile_id = ${profileId} and card_id is not null order by id`,
  );
  for (const { id } of used) await lockCard(shop, tx, id);
}

export function eraseAccount(shop: Shop, profileId: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    await lockMember(tx, profileId);
    await lockPastCards(shop, tx, profileId);
    const { member, family } = await lockFamilyOf(shop, tx, profileId);
    await cancelEarlyOrders(shop, tx, profileId);
    await anonymise(shop, tx, member);
    await eraseChatsOf(shop, tx, profileId);
    await endSessionsOf(tx, { profileId });
    // Her children, addresses, lists and notices go with the profile.
    await tx.delete(profiles).where(eq(profiles.id, profileId));

    const heir = heirOf(family, profileId);
    if (heir) await passOwnership(shop, tx, family.id, heir.profileId);
    if (family.members.length === 1) {
      await tx.delete(families).where(eq(families.id, family.id));
      await closeCard(shop, tx, await lockCard(shop, tx, family.cardId), member.phone);
    }
  });
}
