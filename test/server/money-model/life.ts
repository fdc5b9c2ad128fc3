// The steps that aren't purchases. They work as those of trade.ts do.
import { buyerMayCancel } from '@lukoshko/core';
import { byId, expel } from '../../support/loyalty';
import { addEmployee, addShopper } from '../../support/people';
import { expectRefusal, firstOf } from './trade';

const PHONES = Array.from({ length: 8 }, (_, index) => `+7900000000${index}`);

export async function signUp({ shop, books, dice }) {
  const phone = dice.pick(PHONES.filter((one) => !books.people.some((person) => person.phone === one)));
  if (!phone) return;
  const person = await addShopper(shop, { phone });
  const { id, balance } = await person.api.getCard();
  books.people.push(person);
  books.issueCard(person, id);
  return balance < 0 ? 'in_debt' : 'ok';
}

export async function deleteAccount({ books, dice }) {
  if (books.people.length < 3) return;
  const debtors = books.people.filter(({ card }) => card.bonuses < 0);
  const person = dice.pick(debtors) ?? dice.pick(books.people);
  await person.api.deleteMe();
  for (const order of books.orders) if (order.buyer === person && buyerMayCancel(order.status)) books.cancel(order);
  books.people = books.people.filter((other) => other !== person);
  books.dropMember(person);
  if (person.card.members.length > 0) return 'card_stays';
  person.card.closedFor = person.phone;
  return 'card_closes';
}

export async function joinFamily({ books, dice }) {
  const [joiner, { card }] = [dice.pick(books.people), dice.pick(books.people)];
  const joining = joiner.api.joinFamily({ body: await card.members[0].api.createInvite() });
  const fault = firstOf({
    already_member: joiner.card === card,
    family_full: card.members.length === 6,
    already_in_family: joiner.card.members[0] !== joiner,
    owner_has_members: joiner.card.members.length > 1,
    card_in_debt: joiner.card.bonuses < 0 || card.bonuses < 0,
  });
  if (fault) return expectRefusal(joining, fault);
  await joining;
  books.join(joiner, card);
  return 'ok';
}

export async function part({ books, dice }) {
  const relative = dice.pick(books.cards.flatMap(({ members }) => members.slice(1)));
  if (!relative) return;
  await expel(dice.pick([relative, relative.card.members[0]]), relative);
  books.dropMember(relative);
  books.issueCard(relative, (await relative.api.getCard()).id);
  return 'ok';
}

export async function writeReview({ books, dice }) {
  const kept = books.orders.filter(({ status, units }) => status === 'delivered' && units.length > 0);
  const order = dice.pick(kept.filter(({ buyer }) => books.people.includes(buyer)));
  if (!order) return;
  const { productId } = dice.pick(order.units);
  const writing = order.buyer.api.addReview({ body: { orderId: order.id, productId, rating: 5, text: 'Хорошо' } });
  if (books.reviews.some((one) => one.order === order && one.productId === productId)) {
    return expectRefusal(writing, 'already_reviewed');
  }
  books.reviews.push({ id: (await writing).id, order, productId, card: null });
  return 'ok';
}

export async function judgeReview({ books, dice, manager }) {
  const review = dice.pick(books.reviews.slice(-4));
  if (!review) return;
  const status = dice.pick(['approved', 'approved', 'rejected']);
  await manager.api.setReviewStatus({ ...byId(review), body: { status } });
  const { buyer, units } = review.order;
  const isKept = units.some(({ productId }) => productId === review.productId);
  if (status === 'rejected' || review.card || !isKept || !books.people.includes(buyer)) return 'no_bonus';
  review.card = buyer.card;
  review.card.bonuses += 50;
  return 'bonus';
}

export async function wait(world) {
  const { shop, books, dice } = world;
  const hours = dice.pick([1, 30, 7 * 24, 14 * 24 - 1, 14 * 24, 14 * 24, 370 * 24]);
  await shop.advance(hours);
  books.hour += hours;
  // Idle sessions end: shoppers renew theirs, and the manager starts another.
  await Promise.all(books.people.map(({ api }) => api.getMe()));
  world.manager = await addEmployee(shop, 'manager');
  return 'ok';
}
