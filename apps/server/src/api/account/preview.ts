import { buyerMayCancel, sumOf, type DeletionPreview } from '@lukoshko/core';
import type { Shop } from '../../shop';
import { readCard } from '../card/queries';
import { childrenSeenBy } from '../children/queries';
import { familyOf } from '../family/queries';
import { giftMoneyOf } from '../gift-cards/queries';
import { memberOf } from '../profile/service';
import { heirOf, openOrdersOf } from './deletion';

export async function previewDeletion(shop: Shop, profileId: string): Promise<DeletionPreview> {
  const { db } = shop;
  const { phone, cardId } = await memberOf(db, profileId);
  const family = await familyOf(db, profileId);
  const { balance, pending } = await readCard(shop, db, cardId);
  const children = await childrenSeenBy(shop, db, profileId);
  const open = await openOrdersOf(db, profileId);

  const toCancel = open.filter(({ status }) => buyerMayCancel(status));
  const undone = toCancel.filter((order) => order.cardId === cardId);
  const lastBalance = balance + sumOf(undone, (order) => order.bonusSpent);
  const closes = family.members.length === 1;
  const heir = heirOf(family, profileId);
  return {
    cardFate: closes ? 'closes' : heir ? 'passes' : 'stays',
    heirName: heir?.name ?? null,
    bonusesLost: closes ? Math.max(0, lastBalance) + pending - sumOf(undone, (order) => order.earned) : 0,
    debt: closes ? Math.max(0, -lastBalance) : 0,
    ordersToCancel: toCancel.length,
    ordersOnTheWay: open.length - toCancel.length,
    children: children.filter(({ createdBy }) => createdBy === profileId).map(({ name }) => name),
    giftCardBalance: await giftMoneyOf(shop, phone),
  };
}
