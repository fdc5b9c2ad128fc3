import { afterAll, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { addFamily, byId, cancel, expel, shortPick, takeBack } from '../support/loyalty';
import { buy, deliver, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

const suit = await addProduct(shop, {
  title: 'Комбинезон',
  variants: [{ attributes: { Размер: '86' } }, { attributes: { Размер: '92' } }],
});
const wishesOf = async ({ api }, query = {}) => (await api.listWishes({ query })).items;
const statuses = async (shopper) => (await wishesOf(shopper)).map(({ status }) => status);

async function wishForNewChild({ api }, name = 'Миша', { variantId } = suit) {
  const child = await api.addChild({ body: { name, birthDate: shop.today() } });
  return api.addWish({ body: { childId: child.id, variantId } });
}

async function familyWithWish() {
  const [mother, granny, uncle] = await addFamily(shop, {}, { name: 'Вера' }, { name: 'Олег' });
  return { mother, granny, uncle, wish: await wishForNewChild(mother) };
}

test('a wish is taken, given by buying it, and freed by cancelling', async () => {
  const { granny, uncle, wish } = await familyWithWish();
  expect(await wishesOf(granny)).toMatchObject([
    {
      childName: 'Миша',
      title: 'Комбинезон',
      attributes: { Размер: '86' },
      price: 1000_00,
      inStock: true,
      status: 'open',
    },
  ]);
  expect(await granny.api.takeWish(byId(wish))).toMatchObject({ status: 'taken', takenByMe: true });
  expect(await wishesOf(uncle)).toMatchObject([{ status: 'taken', takenByMe: false, takenByName: 'Вера' }]);
  const order = await buy(granny, [line(suit)]);
  expect(await outcome(uncle.api.takeWish(byId(wish)))).toBe('wish_given');
  await cancel(granny, order);
  expect(await wishesOf(uncle)).toMatchObject([{ status: 'open', takenByName: null }]);
});

test('of two who take a wish at once one gets it, and only she can let it go', async () => {
  const { granny, uncle, wish } = await familyWithWish();
  expect(await tally([granny, uncle].map(({ api }) => api.takeWish(byId(wish))))).toEqual({ ok: 1, wish_taken: 1 });
  const [winner, loser] = (await wishesOf(granny))[0].takenByMe ? [granny, uncle] : [uncle, granny];
  expect(await outcome(loser.api.releaseWish(byId(wish)))).toBe('wish_taken');
  expect((await winner.api.releaseWish(byId(wish))).status).toBe('open');
});

test("another size, a stranger's order and somebody else's promise leave a wish alone", async () => {
  const { mother, granny, uncle, wish } = await familyWithWish();
  await buy(granny, [{ variantId: suit.variants[1].id, qty: 1 }]);
  await buy(await addShopper(shop), [line(suit)]);
  expect(await statuses(mother)).toEqual(['open']);
  await granny.api.takeWish(byId(wish));
  await buy(uncle, [line(suit)]);
  expect(await statuses(mother)).toEqual(['taken']);
});

test("one unit fulfils one wish, the buyer's own promise first", async () => {
  const { mother, granny } = await familyWithWish();
  const twin = await wishForNewChild(mother, 'Маша');
  await granny.api.takeWish(byId(twin));
  await buy(granny, [line(suit)]);
  expect(await statuses(mother)).toEqual(['open', 'given']);
  expect(await wishesOf(mother, { childId: twin.childId })).toMatchObject([{ status: 'given' }]);
});

test('a short pick and a return each free as many wishes as they take units', async () => {
  const { mother, granny } = await familyWithWish();
  await wishForNewChild(mother, 'Маша');
  const order = await moveTo(shop, await buy(granny, [line(suit, 2)]), 'assembling');
  expect(await statuses(mother)).toEqual(['given', 'given']);
  await shortPick(shop, order, [line(suit)]);
  expect(await statuses(mother)).toEqual(['open', 'given']);
  await takeBack(shop, await deliver(shop, order), [line(suit)]);
  expect(await statuses(mother)).toEqual(['open', 'open']);
});

test('leaving frees what she took, and what others took for her child', async () => {
  const { mother, granny, wish } = await familyWithWish();
  await granny.api.takeWish(byId(wish));
  await mother.api.takeWish(byId(await wishForNewChild(granny, 'Лёва')));
  await expel(granny, granny);
  expect(await wishesOf(mother)).toMatchObject([{ childName: 'Миша', status: 'open' }]);
  expect(await wishesOf(granny)).toMatchObject([{ childName: 'Лёва', status: 'open' }]);
});

test('adding a wish again changes nothing until its present has been handed over', async () => {
  const { mother, granny, wish } = await familyWithWish();
  const order = await buy(granny, [line(suit)]);
  expect(await mother.api.addWish({ body: wish })).toMatchObject({ id: wish.id, status: 'given' });
  await deliver(shop, order);
  expect(await mother.api.addWish({ body: wish })).toMatchObject({ id: wish.id, status: 'open' });
});

test('whoever added the wish or the child removes it, and strangers can do nothing', async () => {
  const { mother, granny, uncle, wish } = await familyWithWish();
  const hers = await granny.api.addWish({ body: { childId: wish.childId, variantId: suit.variants[1].id } });
  expect(hers.canRemove).toBe(true);
  expect(await outcome(uncle.api.removeWish(byId(hers)))).toBe('forbidden');
  const { api } = await addShopper(shop);
  const tries = [api.addWish({ body: wish }), api.takeWish(byId(wish)), api.removeWish(byId(wish))];
  expect(await tally(tries)).toEqual({ not_found: 3 });
  await mother.api.removeWish(byId(hers));
  expect(await wishesOf(granny)).toMatchObject([{ id: wish.id, canRemove: false }]);
});

test('a wish outlasts its product being taken off sale', async () => {
  const [mother, toy] = [await addShopper(shop), await addProduct(shop)];
  await wishForNewChild(mother, 'Миша', toy);
  await shop.sql('update variants set price = null where id = $1', [toy.variantId]);
  expect(await wishesOf(mother)).toMatchObject([{ inStock: false, price: 0 }]);
  expect(await outcome(wishForNewChild(mother, 'Маша', toy))).toBe('not_found');
});
