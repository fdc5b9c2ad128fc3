import { formatBonuses, isRefusal, priceOrder, Refusal } from '@lukoshko/core';
import type { ReceiptRequest, ReceiptSums, Sale } from '@lukoshko/core/staff';
import { eq } from 'drizzle-orm';
import { transaction, type Db, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { keyedHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { lockCard, postPurchase, startWait, type LockedCard } from '../card/ledger';
import { readCard } from '../card/queries';
import { membersOfCard } from '../customers/lookup';
import { giftCardByCode, lockGiftCard, moveGiftMoney, spendableBalance } from '../gift-cards/spending';
import type { GiftCardRow } from '../gift-cards/tables';
import { notify } from '../notices/notify';
import { audit } from '../team/audit';
import { payForOrder } from './order-payment';
import { findReceipts, hasKey, lockKey, scannedCardId, storeOf, type Cashier, type FullReceipt } from './queries';
import { checkSpendCode, type Consent } from './spend-codes';
import { receipts, type ReceiptRow } from './tables';

/** What the customer has put on the counter. */
interface Tender {
  card: { id: string; balance: number } | null;
  giftCard: GiftCardRow | null;
}

type PricedSale = ReceiptSums & { maxBonus: number; giftCardBalance: number };
type Attempt = ReceiptRequest & { storeId: string; requestHash: string };

async function tenderOf(shop: Shop, cashier: Cashier, { cardNumber, giftCardCode }: Sale): Promise<Tender> {
  return {
    card: cardNumber ? await readCard(shop, shop.db, await scannedCardId(shop.db, cardNumber)) : null,
    giftCard: giftCardCode ? await giftCardByCode(shop, cashier.id, giftCardCode) : null,
  };
}

function priceSale(shop: Shop, { sum, bonusSpent }: Sale, { card, giftCard }: Tender): PricedSale {
  const giftCardBalance = giftCard ? spendableBalance(shop, giftCard) : 0;
  const pricing = priceOrder({ goods: sum, balance: card?.balance, bonusWanted: bonusSpent, giftCardBalance });
  return { ...pricing, sum, giftCardBalance, earned: card ? pricing.earned : 0 };
}

/** A quote lowers the bonuses to what may be spent; a sale spends what was asked or nothing. */
function priceExactly(shop: Shop, sale: Sale, tender: Tender): PricedSale {
  const priced = priceSale(shop, sale, tender);
  const { maxBonus } = priced;
  if (sale.bonusSpent <= maxBonus) return priced;
  const message = `Максимум для этого чека — ${formatBonuses(maxBonus)}`;
  throw new Refusal('bonus_over_limit', { message, details: { maxBonus } });
}

export async function quoteSale(shop: Shop, cashier: Cashier, sale: Sale): Promise<PricedSale> {
  return priceSale(shop, sale, await tenderOf(shop, cashier, sale));
}

async function earlierReceipt(db: Db, attempt: Attempt): Promise<FullReceipt | undefined> {
  const [earlier] = await findReceipts(db, hasKey(receipts, attempt));
  if (earlier && earlier.requestHash !== attempt.requestHash) throw new Refusal('receipt_number_taken');
  return earlier;
}

/** A barcode doesn't say which member shows it, unless she is the only one. */
async function soleMemberId(tx: Tx, cardId: string): Promise<string | undefined> {
  const [first, second] = await membersOfCard(tx, cardId);
  return second ? undefined : first?.id;
}

async function postToCard(shop: Shop, tx: Tx, card: LockedCard, receipt: ReceiptRow): Promise<void> {
  const { id, storeId, profileId, bonusSpent: spent, earned } = receipt;
  if (spent + earned === 0) return;
  await postPurchase(shop, tx, card, { id, origin: { receiptId: id, storeId, profileId }, spent, earned });
  await startWait(shop, tx, id);
  if (!profileId) return;
  const news = [spent && `Списали ${formatBonuses(spent)}`, earned && `Начислим ${formatBonuses(earned)}`];
  const body = news.filter(Boolean).join('. ');
  await notify(shop, tx, [profileId], { kind: 'bonus', title: 'Покупка в магазине', body, link: '/card' });
}

async function record(
  shop: Shop,
  tx: Tx,
  attempt: Attempt,
  tender: Tender,
  consent: Consent | null,
  orderId: string | null,
): Promise<ReceiptRow> {
  const card = tender.card && (await lockCard(shop, tx, tender.card.id));
  if (card && (card.closed || card.id !== tender.card?.id)) throw new Refusal('card_closed');
  const giftCard = tender.giftCard && (await lockGiftCard(tx, tender.giftCard.id));
  const priced = priceExactly(shop, attempt, { card, giftCard });
  await consent?.redeem(tx);

  const receipt = found(
    await tx
      .insert(receipts)
      .values({
        ...attempt,
        ...priced,
        ...(orderId ? { orderId, earned: 0, purchased: 0 } : { purchased: priced.sum }),
        cardId: card?.id,
        profileId: consent?.profileId ?? (card && (await soleMemberId(tx, card.id))),
        giftCardId: giftCard?.id,
        createdAt: shop.clock.now(),
      })
      .returning(),
  );
  const { id, giftCardId, giftCardUsed } = receipt;
  if (giftCardId) await moveGiftMoney(shop, tx, { giftCardId, amount: -giftCardUsed, kind: 'spend', purchaseId: id });
  if (card) await postToCard(shop, tx, card, receipt);
  return receipt;
}

async function sell(shop: Shop, cashier: Cashier, attempt: Attempt): Promise<FullReceipt> {
  const tender = await tenderOf(shop, cashier, attempt);
  // Priced before the code is checked, so that a cashier's slip costs none of its tries.
  const { bonusSpent } = priceExactly(shop, attempt, tender);
  const consent = tender.card && bonusSpent > 0 ? await checkSpendCode(shop, tender.card.id, attempt.code) : null;
  return transaction(shop.db, async (tx) => {
    await lockKey(tx, attempt);
    const earlier = await earlierReceipt(tx, attempt);
    if (earlier) return earlier;
    const orderId = await payForOrder(shop, tx, cashier, attempt);
    const { id, number, sum, giftCardUsed, earned } = await record(shop, tx, attempt, tender, consent, orderId);
    const details = { number, sum, bonusSpent, giftCardUsed, earned };
    await audit(shop, tx, { actorId: cashier.id, action: 'receipt', subjectId: id, details });
    return found(await findReceipts(tx, eq(receipts.id, id)));
  });
}

export async function commitReceipt(shop: Shop, cashier: Cashier, request: ReceiptRequest): Promise<FullReceipt> {
  const { sum, cardNumber, bonusSpent, giftCardCode, orderNumber } = request;
  const requestHash = keyedHash(shop, [sum, cardNumber, bonusSpent, orderNumber, giftCardCode].join());
  const attempt = { ...request, storeId: storeOf(cashier, request.storeId), requestHash };
  const earlier = await earlierReceipt(shop.db, attempt);
  if (earlier) return earlier;
  try {
    return await sell(shop, cashier, attempt);
  } catch (error) {
    // A copy sent at the same moment may have just spent the code, the bonuses or the gift card.
    const twin = isRefusal(error) && (await earlierReceipt(shop.db, attempt));
    if (twin) return twin;
    throw error;
  }
}
