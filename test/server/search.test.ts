import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { transaction } from '@lukoshko/server/db/database';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addCategory, addProduct } from '../support/goods';
import { outcome } from '../support/outcomes';
import { addEmployee } from '../support/people';
import { openShop } from '../support/shop';

const PRAM = 'Прогулочная коляска «Ветерок»';
const NAPPIES = 'Подгузники ночные';
const BRICKS = 'Конструктор «Ферма»';

let shop, manager, prams;
beforeAll(async () => {
  shop = await openShop();
  manager = (await addEmployee(shop, 'manager')).api;
  prams = await addCategory(shop, 'Коляски');
  const shoes = await addCategory(shop, 'Обувь');
  await addCategory(shop, 'Колпаки');
  for (const fields of [
    { title: PRAM, brand: 'Chicco', categoryId: prams.id, price: 9000_00 },
    { title: 'Коляска 3 в 1', brand: 'Аист', categoryId: prams.id, stock: {}, ratingAvg: 5, price: 20_000_00 },
    { title: 'Коляска для кукол', ratingAvg: 4, price: 2000_00 },
    { title: 'Дождевик для коляски', ratingAvg: 5, price: 500_00 },
    { title: 'Муфта меховая', description: 'Крепится к любой коляске. Внутри флис, снаружи плащёвка.', ratingAvg: 5 },
    { title: 'Комбинезон зимний', variants: [{ sku: 'KM-2041-80', attributes: { Цвет: 'синий' } }] },
    { title: 'Комбинезон летний', description: 'Пара к KM-2041-80', ratingAvg: 5 },
    { title: NAPPIES, brand: 'Huggies' },
    { title: BRICKS, brand: 'LEGO' },
    { title: 'Пюре яблочное', brand: 'Агуша' },
    { title: 'Сандалии', categoryId: shoes.id },
    { title: 'Соски силиконовые', categoryId: (await addCategory(shop, 'Соски и пустышки')).id },
    { title: 'Маска карнавальная' },
    { title: 'Бутылочка 250 мл' },
    { title: 'Горшок складной' },
    { title: 'Автокресло' },
    { title: 'Пелёнка фланелевая' },
    { title: 'Елка настольная' },
  ])
    await addProduct(shop, fields);
});
afterAll(() => shop.close());

const search = (q, filter = {}) => shop.guest.listProducts({ query: { q, ...filter } });
const titles = async (q, filter = {}) => (await search(q, filter)).items.map(({ title }) => title);
const suggest = (q) => shop.guest.suggest({ query: { q } });

test('check 12: «коляски» finds products titled «коляска»', async () => {
  expect(await titles('коляски')).toEqual(expect.arrayContaining([PRAM, 'Коляска 3 в 1']));
});

test('titles rank above descriptions, goods in stock above the rest, and a pram above its rain cover', async () => {
  expect(await titles('коляски')).toEqual([
    PRAM,
    'Коляска для кукол',
    'Дождевик для коляски',
    'Коляска 3 в 1',
    'Муфта меховая',
  ]);
});

test('an exact spelling ranks above another word with the same root', async () => {
  await addProduct(shop, { title: 'Юла «Нямими»' });
  await addProduct(shop, { title: 'Печенье', brand: 'Ням-Ням', ratingAvg: 5 });

  expect(await titles('нямими')).toEqual(['Юла «Нямими»', 'Печенье']);
});

test('results take filters, a sort and paging', async () => {
  expect(await titles('коляски', { brand: 'Аист' })).toEqual(['Коляска 3 в 1']);
  expect(await titles('коляски', { categoryId: prams.id, inStock: true })).toEqual([PRAM]);
  expect((await titles('коляски', { sort: 'price_asc' }))[0]).toBe('Дождевик для коляски');
  const { nextCursor: cursor, total } = await search('каляски', { limit: 3 });
  expect([total, ...(await titles('каляски', { cursor }))]).toEqual([5, 'Коляска 3 в 1', 'Муфта меховая']);
});

test.each([
  ['горшки', 'Горшок складной'],
  ['автокресел', 'Автокресло'],
  ['ПЕЛЕНОК', 'Пелёнка фланелевая'],
  ['ёлки', 'Елка настольная'],
  ['зимние комбинезоны', 'Комбинезон зимний'],
  ['зимний комбинезон'.normalize('NFD'), 'Комбинезон зимний'],
  ['синие комбинезоны', 'Комбинезон зимний'],
  ['  коляска   3в1 ', 'Коляска 3 в 1'],
  ['дождевик на коляску', 'Дождевик для коляски'],
  ['лего', BRICKS],
  ['конструкторы lego', BRICKS],
  ['коляска чикко', PRAM],
  ['agusha', 'Пюре яблочное'],
  ['обувь', 'Сандалии'],
])('«%s» finds «%s» alone', async (q, title) => {
  expect(await search(q)).toMatchObject({ items: [{ title }], searchedInstead: null });
});

test.each(['KM-2041-80', 'km 2041 80', 'км204180'])('the SKU typed as %s comes first', async (sku) => {
  expect((await titles(sku))[0]).toBe('Комбинезон зимний');
});

test.each([
  ['каляска', 'коляска', PRAM],
  ['калясками', 'колясками', PRAM],
  ['колякса', 'коляска', PRAM],
  ['подгузнеки', 'подгузники', NAPPIES],
  ['падгузнеки', 'подгузники', NAPPIES],
  ['конструтор', 'конструктор', BRICKS],
  ['гаршок', 'горшок', 'Горшок складной'],
  ['зимний камбенизон', 'зимний комбинезон', 'Комбинезон зимний'],
  ['михавая муфта с флисом', 'меховая муфта с флисом', 'Муфта меховая'],
  ['rjkzcrf', 'коляска', PRAM],
  ['rfkzcrf', 'коляска', PRAM],
  ['pbvybq rjv,bytpjy', 'зимний комбинезон', 'Комбинезон зимний'],
  ['lj;ltdbr lkz rjkzcrb', 'дождевик для коляски', 'Дождевик для коляски'],
  ['дупщ', 'lego', BRICKS],
  ['каляска для новорождённых', 'коляска', PRAM],
  ['хаггис', 'huggies', NAPPIES],
])('«%s» is searched as «%s»', async (q, searchedInstead, title) => {
  const answer = await search(q);
  expect([answer.searchedInstead, answer.items[0]?.title]).toEqual([searchedInstead, title]);
});

test.each([
  'носки',
  'носков',
  'носками',
  'миска',
  'пустышки',
  'пюре для прикорма без сахара',
  'мел',
  'ыварпол',
  'qwzxcv',
  'для',
  '%',
  "' | !(:*) & \\",
  '🙂',
  '%1$L',
])('«%s» finds nothing', async (q) => {
  expect(await search(q)).toMatchObject({ items: [], total: 0, searchedInstead: null });
});

test('any title can be indexed, and finds itself', async () => {
  const unit = fc.constantFrom(...'аеёийлорстщъыьэюяİßZé日𝒳٣07 -.,:&|!()*%$#\'"\\');
  const odd = fc.sample(fc.string({ unit, minLength: 3, maxLength: 12 }), { seed: 3, numRuns: 60 });
  for (const title of ['алоэ', 'каноэ', ...odd].map((text) => `Диковина ${text}`)) {
    const { id } = await addProduct(shop, { title, variants: [{ sku: title }] });
    expect(await titles(title)).toEqual([title]);
    expect((await suggest(title)).products).toMatchObject([{ id }]);
    await shop.sql('delete from products where id = $1', [id]);
  }
});

test('a new title is found at once, and a hidden one corrects nothing', async () => {
  const { id } = await addProduct(shop, { title: 'Барабан' });
  const change = (fields) =>
    transaction(shop.db, async (tx) => {
      await tx.$client.query(`update products set ${fields} where id = $1`, [id]);
      await refreshListing(tx, [id], shop.clock.now());
    });
  expect(await titles('боробан')).toEqual(['Барабан']);
  await change(`title = 'Ксилофон'`);
  expect([await titles('барабан'), await titles('кселофон')]).toEqual([[], ['Ксилофон']]);
  await change('hidden = true');
  expect(await search('кселофон')).toMatchObject({ total: 0, searchedInstead: null });
  expect((await suggest('ксил')).phrases).toEqual([]);
});

test('search works in a database with locale C', async () => {
  const url = new URL(shop.settings.DATABASE_URL);
  url.pathname += '_c';
  const name = url.pathname.slice(1);
  await shop.sql(`create database ${name} template template0 encoding 'UTF8' locale 'C'`);
  const plain = await openShop({ DATABASE_URL: url.href });
  try {
    expect(await plain.sql(`select lower('Ё') as folded`)).toEqual([{ folded: 'Ё' }]);
    await addProduct(plain, { title: '«ЛЁГКАЯ» Коляска—трость' });
    for (const q of ['коляски', 'КОЛЯСОК', 'легкие коляски', 'трости', 'каляска'])
      expect((await plain.guest.listProducts({ query: { q } })).total, q).toBe(1);
  } finally {
    await plain.close();
    await shop.sql(`drop database ${name} with (force)`);
  }
});

describe('suggestions', () => {
  test('complete the word, and offer categories that have goods and the best products', async () => {
    const { phrases, categories, products } = await suggest('кол');
    expect(phrases[0]).toBe('коляска');
    expect(categories).toEqual([{ id: prams.id, title: 'Коляски' }]);
    expect(products[0].title).toBe(PRAM);
  });

  test.each([
    ['комбинезон з', ['комбинезон зимний']],
    ['комбинез', ['комбинезон', 'комбинезон зимний', 'комбинезон летний']],
    ['Дождевик для к', ['дождевик для коляски']],
    ['дождевик дл', ['дождевик']],
    ['пеле', ['пелёнка', 'пелёнка фланелевая']],
    ['лег', ['lego']],
    ['fdnj', ['автокресло']],
    ['афтокресло', ['автокресло']],
    ['ыварпол', []],
    ['%%', []],
    ['', []],
  ])('for «%s» are %j', async (q, phrases) => {
    const answer = await suggest(q);
    expect(answer.phrases.toSorted()).toEqual(phrases);
    expect(answer.products.length > 0).toBe(phrases.length > 0);
  });
});

describe('a manager', () => {
  const missed = async () => (await manager.listMissedSearches({ query: { limit: 100 } })).items;

  test('sees what found nothing, and mends it with a synonym that works in every form', async () => {
    await shop.sql('delete from missed_searches');
    await search('Памперсы');
    await search('памперсы');
    await search('коляски', { brand: 'Нет такого' });
    await search('каляска');
    await suggest('пампер');
    expect(await missed()).toMatchObject([{ phrase: 'памперсы', times: 2 }]);

    const body = { phrase: ' Памперсы ', meaning: 'подгузники' };
    const { id } = await manager.createSynonym({ body });
    expect(await titles('ночных памперсов')).toEqual([NAPPIES]);
    expect(await search('gfvgthcs')).toMatchObject({ total: 1, searchedInstead: 'памперсы' });
    expect(await missed()).toEqual([]);
    expect(await outcome(manager.createSynonym({ body }))).toBe('invalid_input');

    await manager.updateSynonym({ params: { id }, body: { phrase: 'кресло в машину', meaning: 'автокресло' } });
    expect([await titles('памперсы'), await titles('кресла для машины')]).toEqual([[], ['Автокресло']]);
    expect((await manager.listSynonyms({ query: { q: 'АВТО' } })).items).toMatchObject([{ id }]);
    expect((await manager.listSynonyms({ query: { q: '%' } })).items).toEqual([]);
    await manager.deleteSynonym({ params: { id } });
    expect(await titles('кресло в машину')).toEqual([]);
  });

  test('finds a synonym with «е» in place of «ё»', async () => {
    const { id } = await manager.createSynonym({ body: { phrase: 'клеёнка', meaning: 'наматрасник' } });
    expect((await manager.listSynonyms({ query: { q: 'клеенка' } })).items).toMatchObject([{ id }]);
  });

  test('never sees a phone or a mail address there, and the list stays bounded', async () => {
    await shop.sql('delete from missed_searches');
    for (const q of ['+7 900 123-45-67', 'заказ 8 (900) 1234567', '123-45-67', 'anna@example.com']) await search(q);
    expect(await missed()).toEqual([]);

    await shop.sql(
      `insert into missed_searches (phrase, times, last_at) select n, n, $1 from generate_series(1, 2500) n`,
      [shop.clock.now()],
    );
    await shop.advance(0);
    expect(await shop.sql('select count(*)::int, min(times) from missed_searches')).toEqual([
      { count: 2000, min: 501 },
    ]);
    await shop.sql(`update missed_searches set last_at = last_at - interval '91 days'`);
    await shop.advance(0);
    expect(await missed()).toEqual([]);
  });

  test('is the least who may tune search', async () => {
    const { api } = await addEmployee(shop, 'support');
    expect(await outcome(api.listMissedSearches({ query: {} }))).toBe('forbidden');
    expect(await outcome(api.createSynonym({ body: { phrase: 'а', meaning: 'б' } }))).toBe('forbidden');
  });
});

test('a word that thousands of goods have shows each change at once', async () => {
  const refresh = (statement) =>
    transaction(shop.db, async (tx) => {
      const ids = (await tx.$client.query(statement)).rows.map(({ id }) => id);
      await refreshListing(tx, ids, shop.clock.now());
    });
  await refresh(`with made as (insert into products (title, description) select 'Шарик ' || n, 'латекс' from generate_series(1, 3100) n returning id)
                 insert into variants (product_id, price) select id, 5000 from made returning product_id as id`);
  expect((await search('латекс')).total).toBe(3100);
  await refresh(`update products set description = 'фольга' where title = 'Шарик 1' returning id`);
  expect((await search('латекс')).total).toBe(3099);
  await refresh(`update products set hidden = true where title = 'Шарик 2' returning id`);
  expect((await search('латекс')).total).toBe(3098);
  await refresh(
    `update variants set price = 100 from products p where p.id = product_id and title = 'Шарик 3' returning p.id`,
  );
  expect(await titles('латекс', { priceMax: 100 })).toEqual(['Шарик 3']);
});
