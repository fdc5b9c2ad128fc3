import {
  buyerMayCancel,
  isOpenOrder,
  ONLINE,
  priceOrder,
  promoFault,
  Refusal,
  sumOf,
  unitsAt,
  utcDate,
} from '@lukoshko/core';
import { add, byId, page } from './records';

export function ordering(state) {
  Object.assign(state, { cart: new Map(), orders: [], promos: [] });

  function lineOf({ variantId, qty }) {
    const variant = byId(
      state.products.flatMap((product) => product.variants),
      variantId,
    );
    return { ...variant, variantId, qty, title: byId(state.products, variant.productId).title, photo: null };
  }

  function promoFor(code, goods) {
    const promo = state.promos.find((candidate) => candidate.code === code);
    const timesUsed = state.orders.filter((order) => order.promoCode === code && order.status !== 'cancelled').length;
    const fault = promo ? promoFault(promo, { today: utcDate(new Date()), goods, timesUsed }) : 'code_unknown';
    if (fault) throw new Refusal(fault);
    return promo;
  }

  function quote(body) {
    if (body.giftCardCode) throw new Refusal('gift_card_unknown');
    const items = body.items.map(lineOf).map((line) => ({ ...line, available: unitsAt(line, body.storeId ?? ONLINE) }));
    const goods = sumOf(items, (line) => line.price * line.qty);
    const promo = body.promoCode ? promoFor(body.promoCode, goods) : null;
    const { balance } = state.card;
    const giftCardsBought = sumOf(body.giftCards, (card) => card.nominal);
    return {
      ...priceOrder({ goods, giftCardsBought, promo, balance, bonusWanted: body.bonusSpent }),
      items,
      balance,
      promo,
      promoCode: promo?.code ?? null,
      giftCardBalance: 0,
    };
  }

  /** Applies an order to the card and the stock, or with -1 undoes it. */
  function settle(order, sign) {
    state.card.balance -= sign * order.bonusSpent;
    state.card.pending += sign * order.earned;
    for (const line of order.items)
      line.stock.find(({ storeId }) => storeId === (order.storeId ?? ONLINE)).qty -= sign * line.qty;
    order.status = sign > 0 ? 'placed' : 'cancelled';
    order.statusHistory.push({ status: order.status, at: new Date() });
    return order;
  }

  const cart = () => ({ ...page([...state.cart].map(([variantId, qty]) => lineOf({ variantId, qty }))), maxUnits: 30 });

  return {
    getCart: cart,
    setCartLine({ params, body }) {
      if (body.qty) state.cart.set(lineOf(params).variantId, body.qty);
      else state.cart.delete(params.variantId);
      return cart();
    },
    repeatOrder({ params }) {
      for (const { variantId, qty } of byId(state.orders, params.id).items) state.cart.set(variantId, qty);
      return { ...cart(), skipped: 0 };
    },
    quoteOrder: ({ body }) => quote(body),
    placeOrder({ body, headers: { 'idempotency-key': key } }) {
      const earlier = state.orders.find((order) => order.key === key);
      if (earlier) return earlier;
      const priced = quote(body);
      const delivery = body.fulfilment === 'delivery';
      const address = delivery
        ? state.addresses.find(({ id }) => id === (body.addressId ?? state.profile.defaultAddressId))
        : null;
      const store = delivery ? null : state.stores.find(({ id }) => id === body.storeId);
      if (!address && !store) throw new Refusal(delivery ? 'address_required' : 'store_required');
      const short = priced.items.filter((line) => line.available < line.qty);
      if (short.length > 0) throw new Refusal('out_of_stock', { details: short });
      if ((body.expectedTotal ?? priced.total) !== priced.total)
        throw new Refusal('total_changed', { details: priced });
      if (body.bonusSpent > priced.maxBonus) throw new Refusal('bonus_over_limit');
      if (body.fromCart) for (const { variantId } of body.items) state.cart.delete(variantId);
      const order = add(state.orders, {
        ...priced,
        ...{
          key,
          number: String(1001 + state.orders.length),
          profileId: state.profile.id,
          cardId: state.card.id,
          createdAt: new Date(),
        },
        ...{ fulfilment: body.fulfilment, address, addressId: address?.id ?? null, store, storeId: store?.id ?? null },
        ...{ giftCardId: null, refunded: 0, statusHistory: [], cancelReason: null, collectBy: null },
        items: priced.items.map((line) => ({ ...line, missingQty: 0, returnedQty: 0 })),
        giftCards: body.giftCards.map((card) => add([], { ...card, voided: false })),
      });
      return settle(order, 1);
    },
    listOrders: ({ query }) =>
      page(
        state.orders
          .filter(({ status }) => !query.state || query.state === (isOpenOrder(status) ? 'open' : status))
          .reverse(),
      ),
    getOrder: ({ params }) => byId(state.orders, params.id),
    cancelOrder({ params }) {
      const order = byId(state.orders, params.id);
      if (order.status === 'cancelled') return order;
      if (!buyerMayCancel(order.status)) throw new Refusal('cannot_cancel');
      return settle(order, -1);
    },
  };
}
