import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { at, inDays, plainPhoto, runningDeal } from '../support/editor-forms';
import { addCategory, addProduct, addStore } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { api } = await addEmployee(shop, 'manager');

const changing = (record, fields) => ({ ...at(record), body: { ...record, ...fields } });
const tilesIn = async (category) => (await shop.guest.listProducts({ query: { categoryId: category.id } })).items;

describe('a plain editor', () => {
  test('adds, changes, pages and deletes', async () => {
    const made = [];
    for (const sort of [3, 1, 2])
      made.push(await api.createFaq({ body: { question: `Вопрос ${sort}`, answer: 'Да', sort } }));
    await api.updateFaq(changing(made[0], { answer: ' Нет ' }));
    const first = await api.findFaq({ query: { limit: 2 } });
    expect(first.items.map((item) => item.sort)).toEqual([1, 2]);
    expect(await api.findFaq({ query: { cursor: first.nextCursor } })).toMatchObject({
      items: [{ sort: 3, answer: 'Нет' }],
      nextCursor: null,
    });
    await api.deleteFaq(at(made[0]));
    expect(await outcome(api.deleteFaq(at(made[0])))).toBe('not_found');
    expect(await outcome(api.updateFaq(changing(made[0], {})))).toBe('not_found');
  });

  test('finds words in any case and order, and takes signs literally', async () => {
    for (const title of ['Ёлка: скидка 50% (всем)', 'Новый магазин'])
      await api.createNews({ body: { title, body: 'Текст', publishedAt: inDays(shop, 0) } });
    const count = async (q) => (await api.findNews({ query: { q } })).items.length;
    for (const q of ['елка', 'СКИДКА ёлк', '%', '(всем']) expect(await count(q), q).toBe(1);
    for (const q of ['_', '.*', '\\', '[', '***=', "'", 'ß', 'ёлка магазин']) expect(await count(q), q).toBe(0);
    expect(await outcome(api.findNews({ query: { q: 'a\0' } }))).toBe('invalid_input');
    expect(await outcome(api.findNews({ query: { cursor: 'x' } }))).toBe('invalid_input');
  });

  test('takes only pictures that were uploaded to the shop', async () => {
    const { url } = await api.uploadPicture({ file: new Blob([await plainPhoto()]) });
    expect((await fetch(shop.url + url)).headers.get('content-type')).toBe('image/webp');
    const post = (image) =>
      outcome(api.createNews({ body: { title: 'Фото', body: 'Текст', image, publishedAt: inDays(shop, 0) } }));
    expect(await post(url)).toBe('ok');
    for (const image of [shop.url + url, '/media/photo.webp', `${url}?x`])
      expect(await post(image)).toBe('invalid_input');
    expect(await outcome(api.uploadPicture({ file: new Blob(['текст']) }))).toBe('not_a_picture');
  });

  test('the terms are replaced, not added to', async () => {
    for (const body of ['Первая редакция', 'Вторая редакция'])
      await api.saveLegalText({ params: { slug: 'terms' }, body: { body } });
    expect((await api.findLegalTexts()).items).toMatchObject([{ slug: 'terms', body: 'Вторая редакция' }]);
  });
});

describe('categories', () => {
  test('a moved branch takes its goods along', async () => {
    const [from, to] = [await addCategory(shop, 'Одежда'), await addCategory(shop, 'Обувь')];
    const branch = await api.createCategory({ body: { title: 'Пинетки', parentId: from.id } });
    const leaf = await api.createCategory({ body: { title: 'Вязаные', parentId: branch.id } });
    const product = await addProduct(shop, { categoryId: leaf.id });
    await api.updateCategory(changing(branch, { parentId: to.id }));
    expect(await tilesIn(to)).toMatchObject([{ id: product.id }]);
    expect(await tilesIn(from)).toEqual([]);
    expect((await api.findCategories({ query: { q: 'вязаные' } })).items).toMatchObject([{ productCount: 1 }]);
    for (const used of [branch, leaf]) expect(await outcome(api.deleteCategory(at(used)))).toBe('category_in_use');
    expect(await outcome(api.deleteCategory(at(from)))).toBe('ok');
  });

  test('never form a cycle, even in a race', async () => {
    const [a, b] = [await addCategory(shop, 'А'), await addCategory(shop, 'Б')];
    const nest = (child, parent) => api.updateCategory(changing(child, { parentId: parent.id }));
    expect(await outcome(nest(a, a))).toBe('category_cycle');
    expect(await outcome(nest(a, { id: randomUUID() }))).toBe('not_found');
    expect(await tally([nest(a, b), nest(b, a)])).toEqual({ ok: 1, category_cycle: 1 });
  });

  test('an imported one remembers only what was changed', async () => {
    const category = await addCategory(shop, 'Из 1С', { externalId: 'c1' });
    await api.updateCategory(changing(category, { icon: 'bear' }));
    const [row] = await shop.sql('select edited_fields from categories where id = $1', [category.id]);
    expect(row.edited_fields).toEqual(['icon']);
  });
});

test('a store closes once its orders have, and its stock leaves the shelves until it opens', async () => {
  const [store, category] = [await addStore(shop), await addCategory(shop, 'Санки')];
  const product = await addProduct(shop, { categoryId: category.id, stock: { [store.id]: 5 } });
  const order = await buy(await addShopper(shop), [line(product)], { storeId: store.id });
  expect(await outcome(api.updateStore(changing(store, { closed: true })))).toBe('store_has_orders');
  await deliver(shop, order);
  await api.updateStore(changing(store, { closed: true }));
  expect((await shop.guest.listStores()).items).toEqual([]);
  expect(await tilesIn(category)).toMatchObject([{ inStock: false }]);
  await api.updateStore(changing(store, { closed: false }));
  expect(await tilesIn(category)).toMatchObject([{ inStock: true }]);
});

test('a promo code is unique, counts its uses, and stops working when deleted', async () => {
  const body = { code: ' лето ', kind: 'percent', value: 10, validTo: '2099-01-01' };
  const promo = await api.createPromoCode({ body });
  await expect(api.createPromoCode({ body: { ...body, code: 'ЛЕТО' } })).rejects.toMatchObject({
    reason: 'code_taken',
    details: [{ path: 'code' }],
  });
  await api.updatePromoCode(changing(promo, { value: 20 }));
  const shopper = await addShopper(shop);
  const order = await buy(shopper, [line(await addProduct(shop))], { promoCode: 'Лето' });
  expect(order.promoDiscount).toBe(200_00);
  expect((await api.findPromoCodes()).items).toMatchObject([{ code: 'ЛЕТО', timesUsed: 1 }]);
  await api.deletePromoCode(at(promo));
  expect(await outcome(shopper.api.checkPromo({ body: { code: 'лето', subtotal: 100 } }))).toBe('code_unknown');
  const entries = await shop.sql(
    "select details ->> 'change' as change from audit_log where subject_id = $1 order by seq",
    [promo.id],
  );
  expect(entries.map((entry) => entry.change)).toEqual(['created', 'updated', 'deleted']);
});

describe('a deal', () => {
  async function reduced(fields = {}) {
    const category = await addCategory(shop, 'Игрушки');
    const product = await addProduct(shop, { categoryId: category.id });
    const body = runningDeal(shop, {
      productIds: [product.id],
      salePrices: { [product.variantId]: 700_00 },
      ...fields,
    });
    const deal = await api.createDeal({ body });
    return { product, body, deal, shelfPrice: async () => (await tilesIn(category))[0].price };
  }

  test('reprices its goods until they are taken out of it', async () => {
    const { product, body, deal, shelfPrice } = await reduced();
    expect(await shelfPrice()).toBe(700_00);
    expect((await api.findDealGoods(at(deal))).items).toMatchObject([
      { id: product.id, variants: [{ price: 1000_00, salePrice: 700_00 }] },
    ]);
    await api.updateDeal({ ...at(deal), body: { ...body, productIds: [] } });
    expect(await shelfPrice()).toBe(1000_00);
  });

  test('starts by itself, and ends when deleted', async () => {
    const { deal, shelfPrice } = await reduced({ startsAt: inDays(shop, 0.01) });
    expect(await shelfPrice()).toBe(1000_00);
    await shop.advance(0.5);
    expect(await shelfPrice()).toBe(700_00);
    await api.deleteDeal(at(deal));
    expect(await shelfPrice()).toBe(1000_00);
  });

  test('is left as it was by a price that is no discount, an unknown product or an end before its start', async () => {
    const { product, body, deal, shelfPrice } = await reduced();
    const save = (fields) => outcome(api.updateDeal({ ...at(deal), body: { ...body, ...fields } }));
    expect(await save({ salePrices: { [product.variantId]: 1000_00 } })).toBe('sale_price_too_high');
    expect(await save({ productIds: [randomUUID()] })).toBe('not_found');
    expect(await save({ endsAt: inDays(shop, -2) })).toBe('invalid_input');
    expect(await shelfPrice()).toBe(700_00);
  });
});
