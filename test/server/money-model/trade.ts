// Each step acts on the real shop, expects the outcome that the books foresee, and records it in them.
// It returns that outcome, or nothing if it found nothing to act on.
import { buyerMayCancel, nextStatus, priceOrder, splitOverUnits } from '@lukoshko/core';
import { expect } from 'vitest';
import { byId, cancel } from '../../support/loyalty';
import { buy, line } from '../../support/orders';
import { outcome } from '../../support/outcomes';
import { earnedOn, isOpen, sum } from './books';

export const PROMOS = [
  { code: 'SEVEN', kind: 'percent', value: 7, perUserLimit: 2 },
  { code: 'HUNDRED', kind: 'fixed', value: 100_00, perUserLimit: 1 },
];

/** The first reason whose condition holds. */
export const firstOf = (faults) => Object.keys(faults).find((reason) => faults[reason]);

export async function expectRefusal(call, reason) {
  expect(await outcome(call)).toBe(reason);
  return reason;
}

/** Prices a purchase by a person with some of her bonuses, now and then too many, and perhaps a gift card. */
function tender({ books, dice }, { card }, basket) {
  const giftCard = dice.maybe(books.giftCards.filter(({ code }) => code).slice(-3));
  const terms = { ...basket, balance: card.bonuses, giftCardBalance: giftCard?.balance };
  const { maxBonus } = priceOrder(terms);
  const bonusSpent = dice.pick([0, dice.below(maxBonus + 1), maxBonus, maxBonus, maxBonus, maxBonus, maxBonus + 1]);
  const priced = priceOrder({ ...terms, bonusWanted: bonusSpent });
  return {
    priced,
    purchase: { card, giftCard, earned: priced.earned },
    body: { bonusSpent, giftCardCode: giftCard?.code },
    giftFaults: giftCard && {
      gift_card_unknown: giftCard.voided,
      gift_card_spent: giftCard.balance === 0,
      gift_card_expired: giftCard.validTo < books.today,
    },
    bonusFaults: { bonus_over_limit: bonusSpent > maxBonus },
  };
}

export async function order(world) {
  const { books, dice, products, storeId } = world;
  const buyer = dice.pick(books.people);
  const location = dice.pick(['online', storeId]);
  const lines = [...new Set([dice.pick(products), dice.pick(products)])].map((product) => [product, 1 + dice.below(3)]);
  const units = lines.flatMap(([{ id, variantId, price }, qty]) =>
    Array(qty).fill({ productId: id, variantId, price }),
  );
  const promo = dice.maybe(PROMOS);
  const nominal = dice.maybe([500_00, 1234_56, 20_000_00]);
  const basket = { goods: sum(units, ({ price }) => price), promo, giftCardsBought: nominal };
  const { priced, purchase, body, giftFaults, bonusFaults } = tender(world, buyer, basket);

  const uses = books.orders.filter((one) => one.promo === promo && one.buyer.phone === buyer.phone);
  const fault = firstOf({
    too_many_open_orders: books.orders.filter((one) => one.buyer === buyer && isOpen(one)).length >= 20,
    code_limit_reached: promo && uses.filter(({ status }) => status !== 'cancelled').length >= promo.perUserLimit,
    ...giftFaults,
    out_of_stock: lines.some(([{ variantId }, qty]) => {
      const shelf = books.shelf(variantId, location);
      return qty > shelf.onHand - books.reservedOn(shelf);
    }),
    ...bonusFaults,
  });
  const items = lines.map(([product, qty]) => line(product, qty));
  const placing = buy(buyer, items, {
    ...body,
    storeId: location === storeId ? storeId : undefined,
    promoCode: promo?.code,
    giftCards: nominal && [{ nominal, recipientPhone: dice.pick(books.people).phone }],
    expectedTotal: priced.total,
  });
  if (fault) return expectRefusal(placing, fault);

  const { id, fulfilment, giftCards } = await placing;
  const prices = units.map(({ price }) => price);
  const shared = splitOverUnits(prices, priced).map((share, index) => ({ ...units[index], ...share }));
  const bought = giftCards.map((card) => ({ ...card, balance: 0 }));
  books.giftCards.push(...bought);
  books.orders.push({ ...purchase, id, buyer, promo, fulfilment, location, bought, units: shared, status: 'placed' });
  books.pay(purchase, priced);
  return 'ok';
}

export async function progress({ shop, books, dice, manager }) {
  const order = dice.pick(books.orders.filter(isOpen));
  if (!order) return;
  for (let steps = dice.pick([1, 3, 4, 4]); steps > 0 && isOpen(order); steps -= 1) {
    const status = nextStatus(order);
    await manager.api.setOrderStatus({ ...byId(order), body: { status } });
    books.enter(order, status);
  }
  for (const card of order.bought) {
    Object.assign(card, ...(await shop.sql('select code from gift_cards where id = $1', [card.id])));
  }
  return order.status;
}

export async function cancelOrder({ books, dice, manager }) {
  const order = dice.pick(books.orders.filter(isOpen));
  if (!order) return;
  if (books.people.includes(order.buyer) && dice.below(3) > 0) {
    if (!buyerMayCancel(order.status)) return expectRefusal(cancel(order.buyer, order), 'cannot_cancel');
    await cancel(order.buyer, order);
  } else {
    await manager.api.setOrderStatus({ ...byId(order), body: { status: 'cancelled', reason: 'Не дозвонились' } });
  }
  books.cancel(order);
  return 'ok';
}

/** Takes one unit out of an order through a route, which must send back exactly that unit's share. */
async function removeUnit({ books, dice }, order, route) {
  const { variantId } = dice.pick(order.units);
  const unit = order.units.find((one) => one.variantId === variantId);
  const { back } = await route({ ...byId(order), body: { items: [{ variantId, qty: 1 }] } });
  expect(unit).toMatchObject(back);
  books.removeUnits(order, [unit]);
  return books.shelf(variantId, order.location);
}

export async function shortPick(world) {
  const { books, dice, manager } = world;
  const order = dice.pick(books.orders.filter((one) => isOpen(one) && one.units.length > 0));
  if (!order) return;
  (await removeUnit(world, order, manager.api.shortPickOrder)).onHand -= 1;
  if (order.units.length + order.bought.length === 0) books.cancel(order);
  return 'ok';
}

export async function returnUnit(world) {
  const { books, dice, manager } = world;
  const order = dice.pick(books.orders.filter(({ status, units }) => status === 'delivered' && units.length > 0));
  if (!order) return;
  (await removeUnit(world, order, manager.api.returnOrderUnits)).onHand += 1;
  for (const review of books.reviews.filter((one) => one.order === order && one.card)) {
    if (order.units.some(({ productId }) => productId === review.productId)) continue;
    review.card.bonuses -= 50;
    review.card = null;
  }
  return order.card.closedFor ? 'to_closed_card' : order.card.bonuses < 0 ? 'into_debt' : 'ok';
}

export async function returnGiftCard({ books, dice, manager }) {
  const order = dice.pick(books.orders.filter(({ status, bought }) => status === 'delivered' && bought.length > 0));
  if (!order) return;
  const [card] = order.bought;
  const returning = manager.api.returnOrderUnits({ ...byId(order), body: { giftCardIds: [card.id] } });
  if (card.balance < card.nominal) return expectRefusal(returning, 'gift_card_touched');
  expect((await returning).back.cash).toBe(card.nominal);
  Object.assign(card, { balance: 0, voided: true });
  order.bought = [];
  return 'ok';
}

const tillKey = ({ storeId, step }) => ({ storeId, register: '1', shift: 1, number: step });

export async function sell(world) {
  const { books, dice, manager } = world;
  const buyer = dice.pick(books.people);
  const goods = 100_00 + dice.below(3000_00);
  const { priced, purchase, body, giftFaults, bonusFaults } = tender(world, buyer, { goods });
  const [{ number: cardNumber }, { code }] = [await buyer.api.getCard(), await buyer.api.createSpendCode()];
  const selling = manager.api.commitReceipt({ body: { ...tillKey(world), ...body, sum: goods, cardNumber, code } });
  const fault = firstOf({ ...giftFaults, ...bonusFaults });
  if (fault) return expectRefusal(selling, fault);

  const { id, total } = await selling;
  expect(total).toBe(priced.total);
  books.receipts.push({ ...priced, ...purchase, id, left: goods, status: 'delivered', since: books.hour });
  books.pay(purchase, priced);
  return 'ok';
}

export async function returnAtTill(world) {
  const { books, dice, manager } = world;
  const receipt = dice.pick(books.receipts.filter(({ left }) => left > 0));
  if (!receipt) return;
  const part = receipt.left > 100_00 && dice.below(2) ? Math.floor(receipt.left / 3) : receipt.left;
  const back = await manager.api.returnReceipt({ ...byId(receipt), body: { ...tillKey(world), sum: part } });
  expect(back.bonusSpent * 100 + back.giftCardUsed + back.total).toBe(part);
  receipt.left -= part;
  for (const source of ['bonusSpent', 'giftCardUsed', 'total']) {
    expect((receipt[source] -= back[source])).toBeGreaterThanOrEqual(0);
  }
  books.refund(receipt, { bonus: back.bonusSpent, gift: back.giftCardUsed, earned: earnedOn(receipt.total) });
  return 'ok';
}
