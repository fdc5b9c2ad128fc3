import { formatBonuses, quoteSchema, Refusal, splitOverUnits, type OrderRequest, type Quote } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { awaitPipelined, rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { keyedHash, tokenHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { lockCard, postPurchase } from '../card/ledger';
import { removeOrdered } from '../cart/service';
import { moveStock, refuseShortages } from '../catalogue/stock';
import { lockGiftCard, moveGiftMoney } from '../gift-cards/spending';
import { lockMember } from '../profile/service';
import { recordPromoUse } from '../promo/service';
import { markWishesGiven } from '../wishes/giving';
import { destinationOf } from './destination';
import { locationOf, orderById, type FullOrder } from './queries';
import { giftCardFor, priceRequest, quoteLines } from './quote';
import { storeOrder, type NewOrder } from './store';
import { isOpen } from './tables';

interface Attempt {
  profileId: string;
  keyHash: string;
  requestHash: string;
}

/** The order already placed under this key, if any. Otherwise it checks that the buyer may open another. */
async function earlierOrder(
  shop: Shop,
  tx: Tx,
  { profileId, keyHash, requestHash }: Attempt,
): Promise<FullOrder | null> {
  const earlier = found(
    await rows<{ id: string | null; requestHash: string | null; openCount: number }>(
      tx,
      sql`select same.id, same.request_hash as "requestHash", open.count as "openCount"
          from (select count(*)::int from orders where profile_id = ${profileId} and ${isOpen}) open
          left join orders same on same.profile_id = ${profileId} and same.key_hash = ${keyHash}`,
    ),
  );
  if (earlier.id && earlier.requestHash !== requestHash) throw new Refusal('key_reused');
  if (earlier.id) return orderById(tx, earlier.id);
  if (earlier.openCount >= shop.settings.MAX_OPEN_ORDERS) throw new Refusal('too_many_open_orders');
  return null;
}

/** The buyer gets exactly what she was shown, or a refusal. */
function checkAgreed(request: OrderRequest, quote: Quote): void {
  refuseShortages(quote.items);
  if (request.expectedTotal !== undefined && request.expectedTotal !== quote.total) {
    throw new Refusal('total_changed', { details: quoteSchema.parse(quote) });
  }
  if (request.bonusSpent > quote.maxBonus) {
    const { maxBonus } = quote;
    throw new Refusal('bonus_over_limit', {
      message: `Максимум для этого заказа — ${formatBonuses(maxBonus)}`,
      details: { maxBonus },
    });
  }
}

function linesOf(quote: Quote): FullOrder['items'] {
  const shares = splitOverUnits(
    quote.items.flatMap(({ price, qty }) => Array<number>(qty).fill(price)),
    quote,
  );
  return quote.items.map((line, position) => ({
    ...line,
    position,
    missingQty: 0,
    returnedQty: 0,
    shares: shares.splice(0, line.qty),
  }));
}

export async function placeOrder(
  shop: Shop,
  profileId: string,
  key: string,
  request: OrderRequest,
): Promise<FullOrder> {
  // A retry may have been shown a newer total; it is still the same order.
  const requestHash = keyedHash(shop, JSON.stringify({ ...request, expectedTotal: undefined }));
  const attempt = { profileId, keyHash: tokenHash(key), requestHash };
  const payingCard = await giftCardFor(shop, profileId, request);

  return transaction(shop.db, async (tx) => {
    const [buyer, earlier] = await awaitPipelined([lockMember(tx, profileId), earlierOrder(shop, tx, attempt)]);
    if (earlier) return earlier;

    const [card, quotedLines, destination] = await awaitPipelined([
      lockCard(shop, tx, buyer.cardId),
      quoteLines(shop, tx, request),
      destinationOf(tx, buyer, request),
    ]);
    const giftCard = payingCard && (await lockGiftCard(tx, payingCard.id));
    const quote = await priceRequest(shop, tx, request, quotedLines, {
      phone: buyer.phone,
      balance: card.balance,
      giftCard,
    });
    checkAgreed(request, quote);

    const createdAt = shop.clock.now();
    // A code or a card that pays for nothing isn't used up.
    const promo = quote.promoDiscount > 0 ? quote.promo : null;
    const giftCardId = giftCard && quote.giftCardUsed > 0 ? giftCard.id : null;
    const id = randomUUID();
    const newOrder: NewOrder = {
      ...quote,
      ...destination,
      ...attempt,
      id,
      items: linesOf(quote),
      cardId: card.id,
      status: 'placed',
      statusHistory: [{ status: 'placed', at: createdAt.toISOString() }],
      contactName: buyer.name,
      contactPhone: buyer.phone,
      promoCode: promo?.code ?? null,
      giftCardId,
      createdAt,
    };
    const purchase = { id, origin: { orderId: id, profileId }, spent: quote.bonusSpent, earned: quote.earned };

    const [order] = await awaitPipelined([
      storeOrder(shop, tx, request.giftCards, newOrder),
      promo && recordPromoUse(shop, tx, { orderId: id, promoId: promo.id, phone: buyer.phone }),
      giftCardId && moveGiftMoney(shop, tx, { giftCardId, amount: -quote.giftCardUsed, kind: 'spend', purchaseId: id }),
      postPurchase(shop, tx, card, purchase),
      markWishesGiven(tx, buyer, id),
      request.fromCart && removeOrdered(tx, profileId, newOrder.items),
      // Last, because other buyers wait on these rows until the commit.
      moveStock(shop, tx, 'reserve', locationOf(newOrder), newOrder.items),
    ]);
    return order;
  });
}
