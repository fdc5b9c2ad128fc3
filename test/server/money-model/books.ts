// What the shop should hold, kept in memory. It has no ledger, holds or locks: only totals and the rules.
import { plusDays, plusMonths } from '@lukoshko/core';

/** Just past midnight in the shop, so that whole days of hours give the date. */
export const OPENING = '2090-01-10T00:10:00+03:00';

export const sum = (items, amount) => items.reduce((total, item) => total + amount(item), 0);
export const isOpen = ({ status }) => status !== 'delivered' && status !== 'cancelled';
export const earnedOn = (cash) => Math.floor(cash / 20_00);

export class Books {
  hour = 0;
  /** Live accounts. */
  people = [];
  cards = [];
  orders = [];
  receipts = [];
  reviews = [];
  giftCards = [];
  /** `{ variantId, location, onHand }`; what is reserved follows from the open orders. */
  shelves = [];

  get today() {
    return plusDays(OPENING.slice(0, 10), Math.floor(this.hour / 24));
  }

  get purchases() {
    return [...this.orders, ...this.receipts];
  }

  /** Gives a person an empty card of her own. Its members are in order of joining, so the first is the owner. */
  issueCard(person, id) {
    person.card = { id, bonuses: 0, members: [person], debtMoved: 0 };
    this.cards.push(person.card);
  }

  dropMember(person) {
    person.card.members = person.card.members.filter((member) => member !== person);
  }

  join(person, card) {
    const old = person.card;
    this.dropMember(person);
    card.members.push(person);
    card.bonuses += old.bonuses;
    old.bonuses = 0;
    for (const holder of [person, ...this.purchases, ...this.reviews]) if (holder.card === old) holder.card = card;
  }

  /** A closed card's `bonuses` are counted on as if it were open, but only a debt still shows. */
  balanceOf(card) {
    return card.closedFor ? Math.min(card.bonuses, 0) + card.debtMoved : card.bonuses;
  }

  pendingOf(card) {
    return sum(this.purchases, (one) => (one.card === card && !one.arrived && !card.closedFor ? one.earned : 0));
  }

  purchasesOf(card) {
    const onCard = (one) => one.card === card && one.status === 'delivered';
    const ofOrder = ({ units }) => sum(units, ({ bonus, gift, cash }) => bonus * 100 + gift + cash);
    return sum(this.orders.filter(onCard), ofOrder) + sum(this.receipts.filter(onCard), ({ left }) => left);
  }

  shelf(variantId, location) {
    return this.shelves.find((shelf) => shelf.variantId === variantId && shelf.location === location);
  }

  reservedOn({ variantId, location }) {
    const open = this.orders.filter((order) => isOpen(order) && order.location === location);
    return open.flatMap(({ units }) => units).filter((unit) => unit.variantId === variantId).length;
  }

  pay(purchase, { bonusSpent, giftCardUsed }) {
    purchase.card.bonuses -= bonusSpent;
    if (purchase.giftCard) purchase.giftCard.balance -= giftCardUsed;
  }

  /** Gives back bonuses and gift money, and leaves the purchase with `earned`. */
  refund(purchase, { bonus, gift, earned }) {
    const { card, giftCard } = purchase;
    card.bonuses += bonus - (purchase.arrived ? purchase.earned - earned : 0);
    purchase.earned = earned;
    if (gift === 0) return;
    giftCard.balance += gift;
    if (giftCard.validTo < this.today) giftCard.validTo = plusDays(this.today, 30);
  }

  removeUnits(order, leaving) {
    order.units = order.units.filter((unit) => !leaving.includes(unit));
    const earned = earnedOn(sum(order.units, ({ cash }) => cash));
    this.refund(order, { bonus: sum(leaving, ({ bonus }) => bonus), gift: sum(leaving, ({ gift }) => gift), earned });
  }

  cancel(order) {
    this.removeUnits(order, order.units);
    order.status = 'cancelled';
  }

  enter(order, status) {
    Object.assign(order, { status, since: this.hour });
    if (status !== 'delivered') return;
    for (const { variantId } of order.units) this.shelf(variantId, order.location).onHand -= 1;
    for (const card of order.bought)
      Object.assign(card, { balance: card.nominal, validTo: plusMonths(this.today, 12) });
  }

  /** What happens with nobody asking: bonuses arrive, uncollected orders lapse, and debts find their phones. */
  settle() {
    const hasWaited = (purchase, status, days) => purchase.status === status && this.hour - purchase.since >= days * 24;
    for (const purchase of this.purchases) {
      if (hasWaited(purchase, 'ready', 7)) this.cancel(purchase);
      if (!hasWaited(purchase, 'delivered', 14) || purchase.arrived || purchase.card.closedFor) continue;
      purchase.arrived = true;
      purchase.card.bonuses += purchase.earned;
    }
    for (const card of this.cards) {
      const successor = this.people.find(({ phone }) => phone === card.closedFor);
      if (!successor) continue;
      successor.card.bonuses += this.balanceOf(card);
      card.debtMoved -= this.balanceOf(card);
    }
  }
}
