import { formatMoney, Refusal } from '@lukoshko/core';
import { afterReturns, splitReturn, type ReceiptReturnRequest, type ReceiptSums } from '@lukoshko/core/staff';
import { eq } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { lockCard, reversePurchase } from '../card/ledger';
import { moveGiftMoney } from '../gift-cards/spending';
import { audit } from '../team/audit';
import { findReceipts, hasKey, lockKey, storeOf, type Cashier } from './queries';
import { receiptReturns, receipts, type ReceiptReturnRow } from './tables';

function partToUndo(left: ReceiptSums, sum: number): ReceiptSums {
  if (sum > left.sum) {
    const message = `По этому чеку можно вернуть не больше ${formatMoney(left.sum)}`;
    throw new Refusal('return_too_large', { message, details: { left: left.sum } });
  }
  const part = splitReturn(left, sum);
  if (!part) throw new Refusal('return_splits_bonus');
  return part;
}

export function returnReceipt(
  shop: Shop,
  cashier: Cashier,
  id: string,
  request: ReceiptReturnRequest,
): Promise<ReceiptReturnRow> {
  const isReceipt = eq(receipts.id, id);
  return transaction(shop.db, async (tx) => {
    const { storeId, cardId, orderId } = found(await tx.select().from(receipts).where(isReceipt));
    const key = { ...request, storeId: storeOf(cashier, storeId) };
    if (orderId) throw new Refusal('receipt_pays_order');

    await lockKey(tx, key);
    const [earlier] = await tx.select().from(receiptReturns).where(hasKey(receiptReturns, key));
    if (earlier?.receiptId === id && earlier.sum === request.sum) return earlier;
    if (earlier) throw new Refusal('receipt_number_taken');

    const card = cardId && (await lockCard(shop, tx, cardId));
    await tx.select({ id: receipts.id }).from(receipts).where(isReceipt).for('no key update');
    const receipt = found(await findReceipts(tx, isReceipt));
    const left = afterReturns(receipt);
    const part = partToUndo(left, request.sum);

    const { profileId, giftCardId, number } = receipt;
    const origin = { receiptId: id, storeId, profileId };
    if (card) await reversePurchase(shop, tx, card, { id, origin, spent: part.bonusSpent, earned: part.earned });
    if (giftCardId)
      await moveGiftMoney(shop, tx, { giftCardId, amount: part.giftCardUsed, kind: 'refund', purchaseId: id });
    await tx
      .update(receipts)
      .set({ purchased: left.sum - part.sum })
      .where(isReceipt);
    await audit(shop, tx, {
      actorId: cashier.id,
      action: 'receipt_return',
      subjectId: id,
      details: { number, ...part },
    });
    const saved = { ...key, ...part, receiptId: id, createdAt: shop.clock.now() };
    return found(await tx.insert(receiptReturns).values(saved).returning());
  });
}
