import { CODE_ALPHABET, formatMoney, groupCode, plusMonths, Refusal } from '@lukoshko/core';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { Job } from '../../runtime/jobs';
import { randomText } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { notify } from '../notices/notify';
import { profiles } from '../profile/tables';
import { lockGiftCard, moveGiftMoney } from './spending';
import { giftCards } from './tables';

const CODE_LENGTH = 16;
const LIFETIME_MONTHS = 12;

export const giftCardSms: Job<{ giftCardId: string }> = {
  name: 'gift-card-sms',
  async run({ db, sms }, { giftCardId }) {
    const [card] = await db.select().from(giftCards).where(eq(giftCards.id, giftCardId));
    if (card?.state !== 'active' || !card.code || !card.recipientPhone) return;
    await sms.send(
      card.recipientPhone,
      `Вам подарили карту «Лукошко» на ${formatMoney(card.nominal)}. Код: ${groupCode(card.code)}`,
    );
  },
};

/** The order has been paid: its gift cards get their money and their codes. */
export async function activateGiftCards(shop: Shop, tx: Tx, orderId: string): Promise<void> {
  const unpaid = await tx
    .select({ id: giftCards.id, nominal: giftCards.nominal, recipientId: profiles.id })
    .from(giftCards)
    .leftJoin(profiles, eq(profiles.phone, giftCards.recipientPhone))
    .where(and(eq(giftCards.orderId, orderId), eq(giftCards.state, 'pending_payment')));
  for (const { id, nominal, recipientId } of unpaid) {
    const validTo = plusMonths(shop.today(), LIFETIME_MONTHS);
    await tx
      .update(giftCards)
      .set({ state: 'active', code: randomText(CODE_ALPHABET, CODE_LENGTH), validTo })
      .where(eq(giftCards.id, id));
    await moveGiftMoney(shop, tx, { giftCardId: id, amount: nominal, kind: 'issue', purchaseId: orderId });
    await shop.jobs.add(tx, giftCardSms, { giftCardId: id });
    if (recipientId) {
      const body = `Подарочная карта на ${formatMoney(nominal)} уже в приложении`;
      await notify(shop, tx, [recipientId], { kind: 'gift_card', title: 'Вам подарок!', body, link: '/gift-cards' });
    }
  }
}

/** Voids an unpaid card, or a paid one that still holds all its money. */
export async function voidGiftCard(shop: Shop, tx: Tx, id: string): Promise<void> {
  const card = await lockGiftCard(tx, id);
  if (card.state === 'void') throw new Refusal('nothing_to_return');
  if (card.state !== 'pending_payment' && card.balance !== card.nominal) throw new Refusal('gift_card_touched');
  await moveGiftMoney(shop, tx, { giftCardId: id, amount: -card.balance, kind: 'void', purchaseId: card.orderId });
  await tx.update(giftCards).set({ state: 'void' }).where(eq(giftCards.id, id));
}
