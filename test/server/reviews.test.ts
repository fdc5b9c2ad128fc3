import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { afterAll, afterEach, expect, test } from 'vitest';
import { addProduct } from '../support/goods';
import { addFamily, bonusesOf, byId, expel, shortPick, takeBack } from '../support/loyalty';
import { buy, deliver, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
afterEach(async () => expect(await findDiscrepancies(shop.db)).toEqual([]));

const moderator = await addEmployee(shop, 'support');
const judge = (review, status, rest) => moderator.api.setReviewStatus({ ...byId(review), body: { status, ...rest } });
const write = (shopper, order, product, rest) =>
  shopper.api.addReview({ body: { orderId: order.id, productId: product.id, rating: 5, text: 'Мягкий', ...rest } });
const published = async (product) => (await shop.guest.listReviews({ query: { productId: product.id } })).items;
const balanceOf = async (shopper) => (await bonusesOf(shopper))[0];

async function reviewed(shopper, product, rest) {
  const items = product.variants.map(({ id }) => ({ variantId: id, qty: 1 }));
  const order = await deliver(shop, await buy(shopper, items));
  return { order, items, review: await write(shopper, order, product, rest) };
}

test('check 8: approval grants 50 once, whatever the sizes, repeats and edits', async () => {
  const [anna, suit] = [await addShopper(shop), await addProduct(shop, { variants: [{}, {}, {}] })];
  const { order, review } = await reviewed(anna, suit);
  expect([review.status, await balanceOf(anna), await published(suit)]).toEqual(['pending', 0, []]);
  expect(await tally([1, 2, 3].map(() => judge(review, 'approved')))).toEqual({ ok: 3 });
  expect(await balanceOf(anna)).toBe(50);

  expect(await outcome(write(anna, order, suit))).toBe('already_reviewed');
  await anna.api.updateReview({ ...byId(review), body: { rating: 4 } });
  for (const status of ['approved', 'rejected', 'approved']) await judge(review, status);
  expect(await balanceOf(anna)).toBe(50);
  const { items } = await anna.api.listOwnReviews({ query: { orderId: order.id } });
  expect(items).toMatchObject([{ rating: 4, text: 'Мягкий', status: 'approved', bonusGranted: true }]);
});

test('only the buyer reviews, and only what was handed over', async () => {
  const [anna, relative] = await addFamily(shop, {}, {});
  const [toy, missing, other] = [await addProduct(shop), await addProduct(shop), await addProduct(shop)];
  const order = await moveTo(shop, await buy(anna, [line(toy), line(missing)]), 'assembling');
  expect(await outcome(write(anna, order, toy))).toBe('review_not_allowed');
  await shortPick(shop, order, [line(missing)]);
  await deliver(shop, order);
  expect(await tally([write(anna, order, missing), write(anna, order, other)])).toEqual({ review_not_allowed: 2 });
  expect(await outcome(write(relative, order, toy))).toBe('not_found');
  expect(await outcome(write(anna, order, toy, { rating: 6 }))).toBe('invalid_input');
  const review = await write(anna, order, toy);
  expect(await outcome(relative.api.updateReview({ ...byId(review), body: { rating: 1 } }))).toBe('not_found');
});

test('the product and its tile count approved reviews only', async () => {
  const [anna, toy] = [await addShopper(shop), await addProduct(shop)];
  async function expectRating(ratingAvg, ratingCount) {
    const { items } = await anna.api.listFavourites({ query: {} });
    const shown = [await shop.guest.getProduct(byId(toy)), ...items];
    expect(shown).toMatchObject(Array(2).fill({ ratingAvg, ratingCount }));
  }
  await anna.api.addFavourite(byId(toy));
  const [good, poor] = [(await reviewed(anna, toy)).review, (await reviewed(anna, toy, { rating: 2 })).review];
  await Promise.all([judge(good, 'approved'), judge(poor, 'approved')]);
  await expectRating(3.5, 2);
  await anna.api.updateReview({ ...byId(good), body: { text: 'Порвался' } });
  await expectRating(2, 1);
  await judge(poor, 'rejected');
  await expectRating(0, 0);
});

test('a published review shows no phone, order or profile', async () => {
  const [anna, toy] = [await addShopper(shop, { name: 'Оля 89001234567' }), await addProduct(shop)];
  const { review } = await reviewed(anna, toy, { text: 'Продам такой же: +7 (900) 123-45-67' });
  await judge(review, 'approved');
  const { id, productId, createdAt } = review;
  expect(await published(toy)).toEqual([
    { id, productId, createdAt, rating: 5, authorName: 'Оля [номер скрыт]', text: 'Продам такой же: [номер скрыт]' },
  ]);
});

test("a moderator can't approve words that he hasn't read", async () => {
  const anna = await addShopper(shop);
  const { review } = await reviewed(anna, await addProduct(shop));
  const [{ revision }] = (await moderator.api.listStaffReviews({ query: { status: 'pending' } })).items;
  await anna.api.updateReview({ ...byId(review), body: { text: 'Реклама' } });
  expect(await outcome(judge(review, 'approved', { revision }))).toBe('review_changed');
});

test('returning every unit takes the 50 back, for good', async () => {
  const anna = await addShopper(shop);
  const { order, items, review } = await reviewed(anna, await addProduct(shop, { variants: [{}, {}] }));
  await judge(review, 'approved');
  await takeBack(shop, order, [items[0]]);
  expect(await balanceOf(anna)).toBe(50);
  await takeBack(shop, order, [items[1]]);
  for (const status of ['rejected', 'approved']) await judge(review, status);
  expect(await bonusesOf(anna)).toEqual([0, 0]);
});

test("the 50 go to the author's present card, and a return takes them from there", async () => {
  const [owner, relative] = await addFamily(shop, {}, {});
  const { order, items, review } = await reviewed(relative, await addProduct(shop));
  await expel(owner, relative);
  await judge(review, 'approved');
  expect([await balanceOf(owner), await balanceOf(relative)]).toEqual([0, 50]);
  await takeBack(shop, order, items);
  expect([await balanceOf(owner), await balanceOf(relative)]).toEqual([0, 0]);
});
