import { DAY, STAFF_ROLES, thumbnailOf } from '@lukoshko/core';
import { findDiscrepancies } from '@lukoshko/server/api/card/reconcile';
import { serverSettings } from '@lukoshko/server/settings';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { throwAwayDatabase } from '../../dev/database';
import { loadDemo } from '../../dev/demo';
import { SHOPPER_LOGINS, STAFF_NAMES } from '../../dev/demo/logins';
import { createDevServer, DEV_SETTINGS } from '../../dev/server/create';
import { recall } from '../../dev/server/memory';
import { addProduct } from '../support/goods';
import { addShopper } from '../support/people';
import { clientFor } from '../support/shop';

/** A throw-away shop that keeps hold of its server, which the loader needs. */
async function openServer() {
  const { url: DATABASE_URL, drop } = await throwAwayDatabase();
  const FILES_FOLDER = await mkdtemp(join(tmpdir(), 'lukoshko-demo-'));
  const server = await createDevServer(
    serverSettings.parse({ ...DEV_SETTINGS, DATABASE_URL, FILES_FOLDER, LOG_LEVEL: 'error' }),
  );
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  const sql = async (...query) => (await server.shop.db.$client.query(...query)).rows;
  const close = () =>
    server
      .close()
      .then(drop)
      .then(() => rm(FILES_FOLDER, { recursive: true }));
  return { ...server.shop, server, url, sql, close, outbox: server.outbox, guest: clientFor(url).api };
}

let shop;
const count = async (from, on = shop) => (await on.sql(`select count(*)::int from ${from}`))[0].count;
const signIn = async ({ phone }) => (await addShopper(shop, { phone, name: null, address: null })).api;
const get = (path) => fetch(shop.url + path);
const post = (path, body) =>
  fetch(shop.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
const staffApi = async (role) => clientFor(shop.url, await (await post('/dev/staff-token', { role })).json()).api;

// The first load is cut short, so every figure below also shows that the second began afresh.
beforeAll(async () => {
  shop = await openServer();
  const files = { ...shop.files, write: () => Promise.reject(new Error('disk full')) };
  await expect(loadDemo({ ...shop.server, shop: { ...shop.server.shop, files } })).rejects.toThrow('disk full');
  expect(await count('products')).toBeGreaterThan(0);
  await loadDemo(shop.server);
}, 300_000);
afterAll(() => shop.close());

test('the demo has a full catalogue with pictures, and loads once', async () => {
  const before = await shop.sql('select id from products order by id');
  await loadDemo(shop.server);
  expect(await shop.sql('select id from products order by id')).toEqual(before);

  expect((await shop.guest.listProducts()).total).toBeGreaterThanOrEqual(200);
  expect(await count('(select distinct title from products) titles')).toBe(before.length);
  expect(await shop.sql('select count(*)::int as stores, count(distinct city)::int as cities from stores')).toEqual([
    { stores: 5, cities: 3 },
  ]);
  expect(await count(`products where photos = '{}'`)).toBe(0);
  const lacking = (where) =>
    count(
      `products where id not in (select product_id from variants v join stock on variant_id = v.id where ${where})`,
    );
  expect(await lacking('on_hand > 0')).toBe(2);
  expect(await lacking(`on_hand > 0 and location = 'online'`)).toBe(8);
  expect(await count('order_lines where photo is null')).toBe(0);
  expect(await count('products where rating_count > 0')).toBeGreaterThan(90);
  expect(await count(`promo_codes where valid_to < '${shop.today()}'`)).toBe(1);

  const search = async (q) => (await shop.guest.listProducts({ query: { q } })).items;
  const [pram] = await search('коляски');
  expect(pram.title).toMatch(/^Коляска/);
  expect((await get(thumbnailOf(pram.photo))).headers.get('content-type')).toBe('image/webp');
  expect((await search('памперсы'))[0].title).toMatch(/^Подгузники/);
});

test('the history reconciles, and ends at the present', async () => {
  expect(await findDiscrepancies(shop.db)).toEqual([]);
  expect(shop.clock.offset()).toBe(0);
  for (const table of ['orders', 'bonus_txns', 'chat_messages', 'notices'])
    expect(await shop.sql(`select from ${table} where created_at > $1`, [shop.clock.now()])).toEqual([]);
});

test('the family shares a card, and has orders, a gift card and wishes', async () => {
  const mother = await signIn(SHOPPER_LOGINS.mother);
  const card = await mother.getCard();
  expect(card).toMatchObject({ memberCount: 3, balance: 1233, pending: 404 });
  expect(await (await signIn(SHOPPER_LOGINS.grandmother)).getCard()).toEqual(card);
  const ages = (await mother.listChildren()).items.map(({ name, ageMonths }) => [name, ageMonths]);
  expect(Object.fromEntries(ages)).toEqual({ Маша: 10, Тёма: 59 });
  const statuses = ({ items }) => [...new Set(items.map(({ status }) => status))];
  expect(statuses(await mother.listOrders())).toEqual(['placed', 'shipped', 'ready', 'delivered', 'cancelled']);
  expect(statuses(await mother.listWishes()).sort()).toEqual(['open', 'taken']);
  expect((await mother.listGiftCards()).items).toMatchObject([{ status: 'active', balance: 3000_00 }]);
  expect((await mother.listNotices()).unread).toBeGreaterThan(0);
});

test('/dev/staff-token signs in each role, and work awaits them', async () => {
  const [admin, , store, support, doctor] = await Promise.all(
    ['admin', 'manager', 'store', 'support', 'doctor'].map(staffApi),
  );
  expect((await shop.sql('select name from staff')).map(({ name }) => name).sort()).toEqual(
    STAFF_ROLES.map((role) => STAFF_NAMES[role]).sort(),
  );
  expect((await admin.getDashboard()).days.filter((day) => day.orderSales > 0).length).toBeGreaterThan(24);
  expect((await store.listDeskOrders({ query: { status: 'open' } })).items).toHaveLength(6);
  expect((await support.listStaffReviews({ query: { status: 'pending' } })).items).not.toHaveLength(0);
  expect((await support.listReportedMessages()).items).toHaveLength(1);
  expect((await doctor.listConversations()).items).toHaveLength(2);
  expect((await post('/dev/staff-token', { role: 'owner' })).status).toBe(400);
});

test("/dev/sms lists one phone's messages newest first, and the dev page offers the code", async () => {
  const phone = '+79001234567';
  await shop.sms.send(phone, 'An older message');
  await shop.guest.requestCode({ body: { phone } });
  const { items } = await (await get('/dev/sms?phone=89001234567')).json();
  expect(items.map((sms) => sms.phone)).toEqual([phone, phone]);
  const [code] = items[0].text.match(/\d+/);
  expect((await (await get('/dev/page.json')).json()).lists.texts[0].value).toBe(code);
  expect((await shop.guest.verifyCode({ body: { phone, code } })).profile.phone).toBe(phone);
});

test('/dev/clock matures bonuses, and the database remembers the move', async () => {
  const before = await (await signIn(SHOPPER_LOGINS.mother)).getCard();
  expect((await post('/dev/clock', { advanceHours: -1 })).status).toBe(400);
  await post('/dev/clock', { advanceHours: 14 * 24 });
  const after = await (await signIn(SHOPPER_LOGINS.mother)).getCard();
  expect(after.balance).toBe(before.balance + before.nextArrival.amount);
  expect((await recall(shop.db)).clockOffset).toBe(14 * DAY);
});

test.each([
  ['goods', addProduct],
  ['people', addShopper],
])('a database that has %s is left alone', async (_, fill) => {
  const own = await openServer();
  onTestFinished(own.close);
  await fill(own);
  await loadDemo(own.server);
  expect(await count('stores', own)).toBe(0);
  expect((await count('products', own)) + (await count('profiles', own))).toBe(1);
});
