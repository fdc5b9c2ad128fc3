import { HOUR } from '@lukoshko/core';
import { afterAll, describe, expect, test } from 'vitest';
import { at } from '../support/editor-forms';
import { addStore, forSale } from '../support/goods';
import { catalogue, entry, offer, offers, price, product, tag, TWO_PRICE_TYPES, units } from '../support/import-files';
import { addImporter } from '../support/imports';
import { buy, deliver, line } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { api, load, preview, named, rowVersions } = await addImporter(shop);

/** Imports one product with one offer, as a supplier of its own. */
async function addGoods(title, ...offerParts) {
  const again = (files, options = {}) => load(files, { supplier: title, ...options });
  await again({ 'a.xml': catalogue([product('p', title)]), 'b.xml': offers([offer('p', price(100), ...offerParts)]) });
  const [made] = await named(title);
  return { ...made, variantId: made.variants[0].id, again };
}

describe('a catalogue with its offers', () => {
  const dictionary = tag('ВариантыЗначений', tag('Справочник', tag('ИдЗначения', 'v1'), tag('Значение', 'Ладушки')));
  const classifier =
    tag('Группы', entry('Группа', 'g1', 'Одежда', tag('Группы', entry('Группа', 'g2', 'Боди')))) +
    tag('Свойства', entry('Свойство', 'brand', 'Бренд', dictionary));
  const branded = tag('ЗначенияСвойств', entry('ЗначенияСвойства', 'brand', '', tag('Значение', 'v1')));
  const size = tag(
    'ХарактеристикиТовара',
    entry('ХарактеристикаТовара', 's', 'Размер (Одежда)', tag('Значение', '74')),
  );
  const inGroup = tag('Группы', tag('Ид', 'g2'));
  const files = {
    'остатки.xml': offers([offer('p1#a', units('4.000')), offer('p1#b', units(-2)), offer('lost', units(1))]),
    'предложения.xml': offers([
      offer('p1#a', size, price('499.90')),
      entry('Предложение', 'p1#b', 'Боди (80, синий)', price(550)),
    ]),
    'товары.xml': catalogue(
      [
        product(
          'p1',
          'Боди',
          tag('Артикул', 'Б-1'),
          inGroup,
          branded,
          tag('Описание', '&lt;p&gt;Хлопок,&amp;nbsp;6-12 мес&lt;/p&gt;'),
        ),
      ],
      classifier,
    ),
  };

  test('changes nothing in a preview, and applies whatever the order of its files', async () => {
    const before = await rowVersions();
    const figures = { categories: 2, products: 1, offers: 2, priceSum: 1049_90, units: 4, added: 1, skipped: 1 };
    expect(await preview(files)).toMatchObject({ status: 'ready', report: figures });
    expect(await rowVersions()).toEqual(before);

    const run = await load(files);
    expect(run).toMatchObject({
      report: figures,
      problems: [{ file: 'остатки.xml', line: 5, cause: 'offer_without_product' }],
    });
    expect(await named('Боди')).toMatchObject([
      {
        brand: 'Ладушки',
        description: 'Хлопок, 6-12 мес',
        ageMinMonths: 6,
        ageMaxMonths: 12,
        variants: [
          { sku: 'Б-1', price: 499_90, attributes: { Размер: '74' }, stock: [{ qty: 4 }] },
          { price: 550_00, attributes: { Размер: '80', Цвет: 'синий' }, stock: [{ qty: 0 }] },
        ],
      },
    ]);
    expect((await shop.guest.listProducts({ query: { q: 'боди' } })).items).toHaveLength(1);
    expect(await shop.sql(`select from audit_log where action = 'import' and subject_id = $1`, [run.id])).toHaveLength(
      1,
    );
    expect(await outcome(api.applyImport(at(run)))).toBe('import_wrong_step');
  });

  test('writes nothing when repeated', async () => {
    await load(files);
    const before = await rowVersions();
    expect((await load(files)).report).toMatchObject({ products: 1, added: 0, changed: 0 });
    expect(await rowVersions()).toEqual(before);
  });

  test("lends its terms, and its category's default age, to goods that come later", async () => {
    await load(files);
    await shop.sql(`update categories set age_min_months = 0, age_max_months = 24 where title = 'Одежда'`);
    await load({ 'a.xml': catalogue([product('p2', 'Чепчик', inGroup, branded)]) });
    await load({ 'a.xml': offers([offer('p2', price(90))]) });
    expect(await named('Чепчик')).toMatchObject([{ brand: 'Ладушки', ageMinMonths: 0, ageMaxMonths: 24 }]);
  });
});

test("a manager's edits stay, a missing element changes nothing, and a deletion mark hides", async () => {
  const goods = await addGoods('Юла', units(5));
  await api.updateProduct({
    ...at(goods),
    body: { title: 'Юла музыкальная', variants: [{ id: goods.variantId, price: 150_00 }] },
  });
  await goods.again({
    'a.xml': catalogue([product('p', 'Юла 2', tag('Описание', 'Новая'))]),
    'b.xml': offers([offer('p', price(120))]),
  });
  expect(await named('Юла музыкальная')).toMatchObject([
    { description: 'Новая', variants: [{ price: 150_00, stock: [{ qty: 5 }] }] },
  ]);
  await goods.again({ 'a.xml': catalogue([product('p', 'Юла', tag('ПометкаУдаления', 'true'))]) });
  expect((await shop.guest.listProducts({ query: { q: 'юла' } })).items).toEqual([]);
});

test('with several price types it asks which, and never slips back to one that was passed over', async () => {
  const { again } = await addGoods('Мяч');
  const files = { 'a.xml': offers([offer('p', price({ cost: 60, retail: 200 }))], { head: TWO_PRICE_TYPES }) };
  const asking = { status: 'needs_price_type', priceTypes: ['Закупочная', 'Розничная'] };
  expect(await again(files)).toMatchObject(asking);
  expect(await again(files, { priceType: 'Оптовая' })).toMatchObject(asking);
  await again(files, { priceType: 'розничная' });
  expect((await again({ 'a.xml': offers([offer('p', price({ cost: 70 }))]) })).status).toBe('needs_price_type');
  expect(await named('Мяч')).toMatchObject([{ variants: [{ price: 200_00 }] }]);
});

describe('stock', () => {
  const counted = (count, hoursAgo) => {
    const date = new Date(shop.clock.now().getTime() - hoursAgo * HOUR).toLocaleString('sv', {
      timeZone: 'Europe/Moscow',
    });
    return { 'a.xml': offers([offer('p', units(count))], { date: date.replace(' ', 'T') }) };
  };

  test('keeps reservations, and an old file brings no sold goods back', async () => {
    const goods = await addGoods('Кубики', units(5));
    const order = await buy(await addShopper(shop), [line(goods, 2)]);
    await goods.again(counted(5, 1));
    expect(await forSale(shop, goods)).toBe(3);
    await deliver(shop, order);
    await goods.again(counted(5, 1));
    expect(await forSale(shop, goods)).toBe(3);

    await shop.advance(2);
    await goods.again(counted(5, 3));
    expect(await forSale(shop, goods)).toBe(3);
    await goods.again(counted(5, 1));
    expect(await forSale(shop, goods)).toBe(5);
  });

  test('is never oversold by buyers who race with imports', async () => {
    const goods = await addGoods('Пирамидка', units(5));
    const shopper = await addShopper(shop);
    const importing = goods.again({ 'a.xml': offers([offer('p', price(110), units(5))]) });
    const buying = Array.from({ length: 12 }, () => buy(shopper, [line(goods)]));
    expect(await tally(buying)).toEqual({ ok: 5, out_of_stock: 7 });
    expect((await importing).status).toBe('done');
    expect(await forSale(shop, goods)).toBe(0);
  });

  test('is online until its warehouse is mapped, and then follows the mapping', async () => {
    const held = (id, count) => `<Склад ИдСклада="${id}" КоличествоНаСкладе="${count}"/>`;
    const goods = await addGoods('Самокат', units(10), held('w1', 7), held('w2', 3));
    const store = await addStore(shop);
    const levels = async () => [await forSale(shop, goods), await forSale(shop, goods, store.id)];
    const warehouse = (await api.listWarehouses()).items.find(({ title }) => title === 'Склад w2');
    const map = (location) =>
      api.mapWarehouse({ ...at(warehouse), body: { location } }).then(() => shop.jobs.drain(shop));
    expect(await forSale(shop, goods)).toBe(10);

    await map(store.id);
    expect(await levels()).toEqual([7, 3]);
    await goods.again({
      'a.xml': offers([offer('p', tag('Остатки', tag('Остаток', entry('Склад', 'w2', '', units(4)))))]),
    });
    expect(await levels()).toEqual([7, 4]);
    await map('nowhere');
    expect(await levels()).toEqual([7, 0]);
    await map(store.id);
    await goods.again({ 'a.xml': offers([offer('p', units(2), held('w1', 2))]) });
    expect(await levels()).toEqual([2, 0]);
    expect(await outcome(map(goods.id))).toBe('not_found');
  });
});

test('goods missing from a file stay until a manager hides them, and return with the file', async () => {
  const goods = await addGoods('Сандалии');
  const full = { 'a.xml': offers([offer('p', price(100)), entry('Предложение', 'p#22', 'Сандалии (22)', price(100))]) };
  const onSale = async () => (await named('Сандалии'))[0].variants.length;
  await goods.again(full);
  const changes = offers([offer('p', price(100))], { head: tag('СодержитТолькоИзменения', 'true') });
  expect((await goods.again({ 'a.xml': changes })).missing).toBe(0);

  const run = await goods.again({ 'a.xml': offers([offer('p', price(100))]) });
  expect((await api.listMissingGoods({ ...at(run), query: {} })).items).toMatchObject([
    { attributes: { Размер: '22' } },
  ]);
  expect(await onSale()).toBe(2);
  await api.hideMissingGoods(at(run));
  expect(await onSale()).toBe(1);
  await goods.again(full);
  expect(await onSale()).toBe(2);
});
