import { addProduct, addStore } from './goods';
import { buy, deliver, line } from './orders';
import { addEmployee, addShopper } from './people';

export const byId = ({ id }) => ({ params: { id } });

/** `[balance, pending]` of the card that a shopper uses now. */
export async function bonusesOf(shopper) {
  const { balance, pending } = await shopper.api.getCard();
  return [balance, pending];
}

export const setClock = (shop, moment) => shop.clock.advance(new Date(moment) - shop.clock.now());

export const cancel = (shopper, order) => shopper.api.cancelOrder(byId(order));

export async function takeBack(shop, order, items, giftCardIds = []) {
  const { api } = await addEmployee(shop, 'manager');
  return api.returnOrderUnits({ ...byId(order), body: { items, giftCardIds } });
}

export async function shortPick(shop, order, items) {
  const { api } = await addEmployee(shop, 'manager');
  return api.shortPickOrder({ ...byId(order), body: { items } });
}

export async function join(relative, owner) {
  const { code } = await owner.api.createInvite();
  return relative.api.joinFamily({ body: { code } });
}

export const expel = (caller, member) => caller.api.removeMember({ params: { profileId: member.id } });

/** A family of these people. The first owns the card. */
export async function addFamily(shop, ...people) {
  const members = [];
  for (const person of people) members.push(await addShopper(shop, person));
  for (const relative of members.slice(1)) await join(relative, members[0]);
  return members;
}

export async function orderGiftCard(shop, buyer, recipientPhone, nominal) {
  return buy(buyer, [], { storeId: (await addStore(shop)).id, giftCards: [{ nominal, recipientPhone }] });
}

export const giftCardsOf = async (shopper) => (await shopper.api.listGiftCards({ query: {} })).items;

/** A paid gift card as its recipient sees it, with the order that bought it. */
export async function giveGiftCard(shop, buyer, recipient, nominal) {
  const order = await deliver(shop, await orderGiftCard(shop, buyer, recipient.phone, nominal));
  return { ...(await giftCardsOf(recipient))[0], order };
}

/** She earns 50 on a 600 ₽ and a 400 ₽ line, and spends all 50 on a second order, which is left placed. */
export async function earnAndSpend(shop, shopper) {
  const [kept, unwanted] = [await addProduct(shop, { price: 600_00 }), await addProduct(shop, { price: 400_00 })];
  const earning = await deliver(shop, await buy(shopper, [line(kept), line(unwanted)]));
  await shop.advance(14 * 24);
  const spending = await buy(shopper, [line(kept)], { bonusSpent: 50 });
  return { spending, returnLine: () => takeBack(shop, earning, [line(unwanted)]) };
}
