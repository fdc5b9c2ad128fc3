import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { readdir } from 'node:fs/promises';
import { afterAll, afterEach, expect, test } from 'vitest';
import { addCommunityRoom, doctorRoomOf, sayOnce, supportRoomOf, uploadPhoto } from '../support/chat';
import { addProduct, addPromo, addStore, forSale } from '../support/goods';
import { addFamily, bonusesOf, byId, expel, giveGiftCard, join, orderGiftCard } from '../support/loyalty';
import { buy, deliver, line, moveTo } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addEmployee, addShopper, HOME, lastCode } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const manager = await addEmployee(shop, 'manager');

/** The tables, of any schema, that hold any of these words in any column. */
async function tablesHolding(words) {
  const tables = await shop.sql(`select format('%I.%I', schemaname, tablename) as name from pg_tables
                                 where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  expect(tables.map(({ name }) => name)).toEqual(expect.arrayContaining(['pgboss.job', 'public.audit_log']));
  const holding = [];
  for (const { name } of tables) {
    const dump = JSON.stringify(await shop.sql(`select t::text from ${name} t`));
    if (words.some((word) => dump.includes(word))) holding.push(name.replace('public.', ''));
  }
  return holding;
}

async function storedFiles() {
  const entries = await readdir(shop.settings.FILES_FOLDER, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile());
}

const HER = {
  phone: '+79217654321',
  name: 'Евлампия',
  address: { ...HOME, street: 'Черёмуховая', comment: 'Зелёная калитка' },
  bonuses: 500,
};
const CHILD = { name: 'Феофан', birthDate: '2024-11-17', healthNotes: 'Непереносимость лактозы' };
const TRACES = ['9217654321', 'Евлампи', 'Черёмухов', 'калитка', 'Феофан', CHILD.birthDate, 'лактозы'];
const TELLING = 'Евлампия, 89217654321, брала Феофану на Черёмуховую';

async function shopInEveryWay(her, friend, childId) {
  const { id: storeId } = await addStore(shop);
  const toy = await addProduct(shop, { stock: { online: 10, [storeId]: 10 } });
  await addPromo(shop, 'HELLO');
  await her.api.addFavourite(byId(toy));
  await her.api.setCartLine({ params: { variantId: toy.variantId }, body: { qty: 1 } });
  await her.api.addWish({ body: { childId, variantId: toy.variantId } });

  const delivered = await deliver(shop, await buy(her, [line(toy)], { promoCode: 'HELLO' }, HER.phone));
  const review = await her.api.addReview({
    body: { orderId: delivered.id, productId: toy.id, rating: 5, text: TELLING },
  });
  await manager.api.setReviewStatus({ ...byId(review), body: { status: 'approved' } });
  await deliver(shop, await buy(her, [line(toy)], { storeId }));
  const refused = await buy(her, [line(toy)]);
  await manager.api.setOrderStatus({ ...byId(refused), body: { status: 'cancelled', reason: TELLING } });
  await buy(her, [line(toy)], { bonusSpent: 100 });

  await giveGiftCard(shop, her, friend, 500_00);
  await orderGiftCard(shop, friend, her.phone, 500_00);
  const { code: giftCardCode } = await giveGiftCard(shop, friend, her, 500_00);
  // Sends the gift card's SMS now, so that the latest one below is the till's.
  await shop.advance(0);
  const cardNumber = (await her.api.getCard()).number;
  await manager.api.sendSpendCode({ body: { cardNumber, memberId: her.id } });
  const sale = { sum: 1000_00, cardNumber, bonusSpent: 100, code: lastCode(shop, her.phone), giftCardCode };
  await manager.api.commitReceipt({ body: { storeId, register: '1', shift: 1, number: 1, ...sale } });
  const headers = { 'idempotency-key': HER.phone };
  await manager.api.adjustBonuses({ ...byId(her), headers, body: { amount: 10, reason: TELLING } });
  return moveTo(shop, await buy(her, [line(toy)]), 'shipped');
}

async function chatInEveryWay(her) {
  const [support, doctor] = [await supportRoomOf(her), await doctorRoomOf(her, CHILD)];
  const messages = [
    [her, support],
    [manager, support],
    [her, doctor],
    [await addEmployee(shop, 'doctor'), doctor],
    [her, await addCommunityRoom(shop)],
  ];
  for (const [sender, room] of messages) await sayOnce(sender, room, TELLING, { photoUrl: await uploadPhoto(sender) });
  await uploadPhoto(her);
  return doctor.childId;
}

test('after a deletion no table or file holds her phone, name, addresses or children', async () => {
  const [friend, her] = await addFamily(shop, {}, HER);
  await expel(her, her);
  await join(friend, her);
  const onItsWay = await shopInEveryWay(her, friend, await chatInEveryWay(her));
  await shop.guest.requestCode({ body: { phone: her.phone } });
  const used = 'addresses bonus_txns chat_messages children gift_cards notices orders profiles reviews';
  expect(await tablesHolding(TRACES)).toEqual(used.split(' '));
  expect(await storedFiles()).toHaveLength(6);

  await her.api.deleteMe();
  await shop.advance(0);
  expect(await tablesHolding(TRACES)).toEqual(['orders']);
  expect(await manager.api.getDeskOrder(byId(onItsWay))).toMatchObject({
    contactPhone: HER.phone,
    address: HER.address,
  });
  await deliver(shop, onItsWay);
  expect(await tablesHolding([...TRACES, her.id])).toEqual([]);
  expect(await storedFiles()).toEqual([]);
});

test('a sole member is warned of her losses; then her orders are cancelled and her card is written off', async () => {
  const [anna, toy] = [await addShopper(shop, { bonuses: 500 }), await addProduct(shop)];
  await anna.api.addChild({ body: { name: 'Миша', birthDate: shop.today() } });
  await giveGiftCard(shop, anna, anna, 700_00);
  await moveTo(shop, await buy(anna, [line(toy)], { bonusSpent: 100 }), 'confirmed');
  await moveTo(shop, await buy(anna, [line(toy)]), 'assembling');
  expect(await anna.api.previewDeletion()).toEqual({
    cardFate: 'closes',
    heirName: null,
    bonusesLost: 500 + 50,
    debt: 0,
    ordersToCancel: 1,
    ordersOnTheWay: 1,
    children: ['Миша'],
    giftCardBalance: 700_00,
  });

  const [card, tablet] = [await anna.api.getCard(), await addShopper(shop, { phone: anna.phone })];
  await anna.api.deleteMe();
  expect(await outcome(tablet.api.getMe())).toBe('unauthorized');
  expect(await forSale(shop, toy)).toBe(99);
  const lost = await shop.sql("select amount from bonus_txns where card_id = $1 and kind = 'expire' order by seq", [
    card.id,
  ]);
  expect(lost).toEqual([{ amount: -50 }, { amount: -500 }]);
  const fresh = await (await addShopper(shop, { phone: anna.phone })).api.getCard();
  expect(fresh).toMatchObject({ balance: 0, pending: 0, number: expect.not.stringContaining(card.number) });
});

test("an owner's card passes to the longest-standing member, with its bonuses and the others' children", async () => {
  const latecomer = await addShopper(shop, { name: 'Олег' });
  const [owner, heir] = await addFamily(shop, { bonuses: 500 }, { name: 'Вера' });
  await join(latecomer, owner);
  await owner.api.addChild({ body: { name: 'Миша', birthDate: shop.today() } });
  await heir.api.addChild({ body: { name: 'Лёва', birthDate: shop.today() } });
  const { cardNumber } = await owner.api.getFamily();
  expect(await owner.api.previewDeletion()).toMatchObject({ cardFate: 'passes', heirName: 'Вера', children: ['Миша'] });
  expect(await latecomer.api.previewDeletion()).toMatchObject({ cardFate: 'stays', bonusesLost: 0 });

  await owner.api.deleteMe();
  await latecomer.api.deleteMe();
  expect(await heir.api.getFamily()).toMatchObject({
    ownerId: heir.id,
    cardNumber,
    invite: null,
    members: [{ role: 'owner' }],
  });
  expect(await bonusesOf(heir)).toEqual([500, 0]);
  expect((await heir.api.listChildren({ query: {} })).items).toMatchObject([{ name: 'Лёва' }]);
});

test('her review stays, unsigned, and approving it grants nothing', async () => {
  const [anna, toy] = [await addShopper(shop), await addProduct(shop)];
  const order = await deliver(shop, await buy(anna, [line(toy)]));
  const review = await anna.api.addReview({
    body: { orderId: order.id, productId: toy.id, rating: 4, text: 'Мягкий' },
  });
  await anna.api.deleteMe();
  expect(await manager.api.setReviewStatus({ ...byId(review), body: { status: 'approved' } })).toMatchObject({
    authorName: 'Покупатель',
    profileId: null,
    text: 'Мягкий',
    bonusGranted: false,
  });
});

test('a removed child is taken out of her reviews, and a street spares those that only look like it', async () => {
  const anna = await addShopper(shop, { address: { ...HER.address, street: 'пр. Мира' } });
  const toys = [await addProduct(shop), await addProduct(shop)];
  const { id: orderId } = await deliver(
    shop,
    await buy(
      anna,
      toys.map((toy) => line(toy)),
    ),
  );
  for (const [n, text] of ['Аглая в восторге', 'Прочный горшок'].entries())
    await anna.api.addReview({ body: { orderId, productId: toys[n].id, rating: 5, text } });
  await anna.api.removeChild({ params: await anna.api.addChild({ body: { name: 'Аглая', birthDate: shop.today() } }) });
  await anna.api.deleteMe();
  expect(await shop.sql('select text from reviews where order_id = $1 order by text', [orderId])).toEqual([
    { text: '' },
    { text: 'Прочный горшок' },
  ]);
});
