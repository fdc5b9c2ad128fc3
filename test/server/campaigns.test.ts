import { plusDays, plusMonths } from '@lukoshko/core';
import { deliverCampaign } from '@lukoshko/server/api/campaigns/sending';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { inDays, runningDeal } from '../support/editor-forms';
import { outcome } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { api } = await addEmployee(shop, 'manager');

async function parentOf(ages, pushPromo = true) {
  const parent = await addShopper(shop);
  await parent.api.updateMe({ body: { pushPromo } });
  for (const months of ages)
    await parent.api.addChild({ body: { name: 'Маша', birthDate: plusDays(plusMonths(shop.today(), -months), -5) } });
  return parent;
}

const [ofTwins, ofToddler, childless, granny] = [
  await parentOf([11, 11]),
  await parentOf([12]),
  await parentOf([]),
  await parentOf([]),
];
await parentOf([5], false);
await shop.sql('update profiles set family_id = (select family_id from profiles where id = $1) where id = $2', [
  ofTwins.id,
  granny.id,
]);

const send = (fields, key = randomUUID()) =>
  api.sendCampaign({
    headers: { 'idempotency-key': key },
    body: { title: 'Скидки', body: 'До воскресенья', ...fields },
  });
const ids = (...people) => people.map((person) => person.id).sort();

async function noticesTitled(title) {
  await shop.advance(0);
  return shop.sql('select profile_id as id, kind, link from notices where title = $1', [title]);
}

test('a band reaches those who opted in and whose family has such a child: as many as were counted, once each', async () => {
  expect(await api.countAudience({ query: { ageBand: '0-1' } })).toEqual({ count: 2 });
  expect(await api.countAudience({ query: { ageBand: '7-11' } })).toEqual({ count: 0 });
  await send({ title: 'Малышам', ageBand: '0-1' });
  expect(ids(...(await noticesTitled('Малышам')))).toEqual(ids(ofTwins, granny));
  expect((await api.findCampaigns({ query: { q: 'малышам' } })).items).toMatchObject([{ recipients: 2 }]);
});

test('a repeated request and a repeated job send one notice to each', async () => {
  const key = randomUUID();
  const [first, second] = await Promise.all([send({ title: 'Всем' }, key), send({ title: 'Всем' }, key)]);
  expect(second.id).toBe(first.id);
  await Promise.all([1, 2].map(() => deliverCampaign.run(shop, { campaignId: first.id })));
  expect(ids(...(await noticesTitled('Всем')))).toEqual(ids(ofTwins, ofToddler, childless, granny));
  expect(await outcome(send({ title: 'Другая' }, key))).toBe('key_reused');
  expect(await shop.sql('select action from audit_log where subject_id = $1', [first.id])).toEqual([
    { action: 'campaign' },
  ]);
});

test('a notice links only to a deal or a news item that customers can open', async () => {
  const deal = await api.createDeal({ body: runningDeal(shop) });
  await send({ title: 'Акция', ageBand: '1-3', dealId: deal.id });
  expect(await noticesTitled('Акция')).toEqual([{ id: ofToddler.id, kind: 'promo', link: `/deals/${deal.id}` }]);
  const draft = await api.createNews({ body: { title: 'Скоро', body: 'Текст', publishedAt: inDays(shop, 1) } });
  expect(await outcome(send({ newsId: draft.id }))).toBe('link_not_live');
  expect(await outcome(send({ dealId: randomUUID() }))).toBe('link_not_live');
});
