import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { at } from '../support/editor-forms';
import { addCategory, addProduct, addStore, forSale } from '../support/goods';
import { buy, line } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { api } = await addEmployee(shop, 'manager');
const shopper = await addShopper(shop);

const change = (product, body) => api.updateProduct({ ...at(product), body });
const idsOf = ({ items }) => items.map((item) => item.id);

describe('a product', () => {
  test('is on sale as soon as it is added, and off it once hidden', async () => {
    const query = { categoryId: (await addCategory(shop, 'Одежда')).id };
    const variants = [{ sku: 'KMB-80', attributes: { Размер: '80' }, price: 3490_00, stock: { online: 4 } }];
    const product = await api.createProduct({
      body: { title: 'Комбинезон зимний', brand: 'Север', ...query, variants },
    });
    expect((await shop.guest.listProducts({ query })).items).toMatchObject([{ price: 3490_00, inStock: true }]);
    await change(product, { hidden: true });
    expect((await shop.guest.listProducts({ query })).items).toEqual([]);
    for (const q of ['север комбинез', 'kmb-8'])
      expect(idsOf(await api.findProducts({ query: { q, only: 'hidden' } }))).toEqual([product.id]);
    expect(idsOf(await api.findProducts({ query: { ...query, only: 'shown' } }))).toEqual([]);
  });

  test('that was ordered can only be hidden', async () => {
    const product = await addProduct(shop, { variants: [{}, {}] });
    await buy(shopper, [line(product)]);
    expect(await outcome(api.deleteProduct(at(product)))).toBe('goods_ordered');
    expect(await outcome(change(product, { removedVariantIds: [product.variantId] }))).toBe('goods_ordered');
    expect((await change(product, { removedVariantIds: [product.variants[1].id] })).variants).toHaveLength(1);

    const unsold = await addProduct(shop);
    await api.deleteProduct(at(unsold));
    expect(await outcome(shop.guest.getProduct(at(unsold)))).toBe('not_found');
  });

  test('is left whole by a change that is refused', async () => {
    const [product, other] = [await addProduct(shop, { ageMinMonths: 12 }), await addProduct(shop)];
    const before = await api.openProduct(at(product));
    const attempt = (body) => outcome(change(product, { title: 'Другое', ...body }));
    expect(await attempt({ ageMaxMonths: 6 })).toBe('ages_out_of_order');
    expect(await attempt({ removedVariantIds: [product.variantId] })).toBe('variant_required');
    expect(await attempt({ variants: [{ id: other.variantId, price: 1 }] })).toBe('not_found');
    expect(await attempt({ variants: [{ stock: { [randomUUID()]: 1 } }] })).toBe('not_found');
    expect(await attempt({ variants: [{ price: 0 }] })).toBe('invalid_input');
    expect(await attempt({ variants: [{ attributes: { 'a\0': 'b' } }] })).toBe('invalid_input');
    expect(await attempt({ photos: ['photo.jpg'] })).toBe('invalid_input');
    expect(await api.openProduct(at(product))).toEqual(before);
  });

  test('from an import keeps only real changes from later imports, until it is handed back', async () => {
    const attributes = { Размер: '80', Цвет: 'Синий' };
    const product = await addProduct(shop, { externalId: 'p1', variants: [{ externalId: 'v1', attributes }] });
    const opened = await api.openProduct(at(product));
    expect((await change(product, opened)).editedFields).toEqual([]);
    const variants = [{ id: product.variantId, attributes, price: 900_00, stock: { online: 3 } }];
    expect((await change(product, { ...opened, brand: 'Тоша', variants })).editedFields).toEqual(['brand', 'price']);
    await api.handBackProduct(at(product));
    expect(await api.openProduct(at(product))).toMatchObject({ brand: 'Тоша', imported: true, editedFields: [] });
  });
});

test('goods leave the "no age" list when many are given an age at once', async () => {
  const { id: categoryId } = await addCategory(shop, 'Погремушки');
  const ageless = [];
  for (const externalId of ['a', null, 'b']) ageless.push(await addProduct(shop, { categoryId, externalId }));
  await addProduct(shop, { categoryId, ageMinMonths: 0 });
  const listed = async () => idsOf(await api.findProducts({ query: { categoryId, only: 'no_age' } }));
  expect(await listed()).toHaveLength(3);
  const productIds = [ageless[0].id, ageless[1].id];
  expect(await outcome(api.setProductAges({ body: { productIds } }))).toBe('invalid_input');
  await api.setProductAges({ body: { productIds, ageMinMonths: 3, ageMaxMonths: 12 } });
  expect(await listed()).toEqual([ageless[2].id]);
  expect((await api.openProduct(at(ageless[0]))).editedFields).toEqual(['ageMinMonths', 'ageMaxMonths']);
  const { items } = await shop.guest.listProducts({ query: { categoryId } });
  expect(items.filter((tile) => tile.ageMaxMonths === 12)).toHaveLength(2);
});

describe('stock', async () => {
  const [own, other] = [await addStore(shop), await addStore(shop)];
  const clerk = await addEmployee(shop, 'store', { storeId: own.id });
  const correct = (product, location, onHand) =>
    clerk.api.setStock({ params: { location, variantId: product.variantId }, body: { onHand } });

  test('a correction sets what is on hand, leaves reservations, and is audited', async () => {
    const product = await addProduct(shop, { title: 'Самокат', stock: { [own.id]: 5 } });
    await buy(shopper, [line(product, 2)], { storeId: own.id });
    await correct(product, own.id, 9);
    expect(await forSale(shop, product, own.id)).toBe(7);
    const { items } = await clerk.api.findStock({ params: { location: own.id }, query: { q: 'самокат' } });
    expect(items).toMatchObject([{ id: product.variantId, onHand: 9, reserved: 2 }]);
    expect(await shop.sql('select action, details from audit_log where actor_id = $1', [clerk.id])).toMatchObject([
      { action: 'stock_change', details: { onHandBefore: 5, onHand: 9 } },
    ]);
  });

  test('goods that a store never had come into stock', async () => {
    const { id: categoryId } = await addCategory(shop, 'Мячи');
    await correct(await addProduct(shop, { categoryId, stock: {} }), own.id, 1);
    expect((await shop.guest.listProducts({ query: { categoryId } })).items).toMatchObject([{ inStock: true }]);
  });

  test("a store's employee neither sees nor corrects any other location", async () => {
    const product = await addProduct(shop);
    for (const location of [other.id, 'online']) {
      expect(await outcome(correct(product, location, 1))).toBe('forbidden');
      expect(await outcome(clerk.api.findStock({ params: { location }, query: {} }))).toBe('forbidden');
    }
    for (const onHand of [-1, 1.5, 2 ** 31])
      expect(await outcome(correct(product, own.id, onHand))).toBe('invalid_input');
  });
});
