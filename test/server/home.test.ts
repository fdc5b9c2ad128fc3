import { DAY, later, plusMonths } from '@lukoshko/core';
import { deals, news } from '@lukoshko/server/api/content/tables';
import { afterAll, expect, test } from 'vitest';
import { addProduct, insert } from '../support/goods';
import { buy, line } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addShopper, HOME } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

const inDays = (days) => later(shop.clock.now(), days * DAY);
const titles = (list) => list.map(({ title }) => title);

test("the feed holds the running deals for the child's age and published news, and no health notes", async () => {
  const all = {
    'Для всех': [-1, 1],
    Малышам: [-1, 2, 0, 10],
    Школьникам: [-1, 3, 84],
    Будущая: [1, 2],
    Прошлая: [-2, -1],
  };
  for (const [title, [from, to, ageMinMonths, ageMaxMonths]] of Object.entries(all)) {
    await insert(shop.db, deals, { title, startsAt: inDays(from), endsAt: inDays(to), ageMinMonths, ageMaxMonths });
  }
  await insert(shop.db, news, { title: 'Вчера', body: '…', publishedAt: inDays(-1) });
  const unpublished = await insert(shop.db, news, { title: 'Завтра', body: '…', publishedAt: inDays(1) });
  const { api } = await addShopper(shop);
  const child = await api.addChild({
    body: { name: 'Маша', birthDate: plusMonths(shop.today(), -10), healthNotes: 'Аллергия' },
  });

  const feed = await api.getFeed({ query: { childId: child.id } });
  expect([titles(feed.deals), titles(feed.news)]).toEqual([['Для всех', 'Малышам'], ['Вчера']]);
  expect(JSON.stringify(feed)).not.toContain('Аллергия');
  expect(titles((await shop.guest.getFeed()).deals)).toEqual(['Для всех', 'Малышам', 'Школьникам']);
  expect(await outcome(shop.guest.getNews({ params: unpublished }))).toBe('not_found');
  expect(await outcome((await addShopper(shop)).api.getFeed({ query: { childId: child.id } }))).toBe('not_found');
});

test('the cart caps a line, and a repeated order leaves out what is sold out', async () => {
  const [last, plenty] = [await addProduct(shop, { stock: { online: 1 } }), await addProduct(shop)];
  const mother = await addShopper(shop);
  expect(await outcome(mother.api.setCartLine({ params: plenty, body: { qty: 31 } }))).toBe('too_many_units');
  const order = await buy(mother, [line(last), line(plenty, 2)]);
  expect(await mother.api.repeatOrder({ params: order })).toMatchObject({ skipped: 1, items: [line(plenty, 2)] });
  expect(await outcome((await addShopper(shop)).api.repeatOrder({ params: order }))).toBe('not_found');
});

test("addresses are their owner's alone, and the default passes on when it is removed", async () => {
  const [{ api }, stranger] = [await addShopper(shop), await addShopper(shop)];
  const [home] = (await api.listAddresses()).items;
  const tries = [
    stranger.api.removeAddress({ params: home }),
    stranger.api.updateAddress({ params: home, body: {} }),
    stranger.api.updateMe({ body: { defaultAddressId: home.id } }),
  ];
  expect(await Promise.all(tries.map(outcome))).toEqual(['not_found', 'not_found', 'not_found']);
  const cottage = await api.addAddress({ body: { ...HOME, label: 'Дача', flat: '2' } });
  expect(await api.updateAddress({ params: cottage, body: { house: '3' } })).toEqual({ ...cottage, house: '3' });
  await api.removeAddress({ params: home });
  expect((await api.getMe()).defaultAddressId).toBe(cottage.id);
});
