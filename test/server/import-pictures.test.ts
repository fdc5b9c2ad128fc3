import { fastify } from 'fastify';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { plainPhoto } from '../support/editor-forms';
import { zipOf } from '../support/import-files';
import { addImporter } from '../support/imports';
import { outcome } from '../support/outcomes';
import { addEmployee } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const admin = await addEmployee(shop, 'admin');
const { api, load, named } = await addImporter(shop);

async function startSite({ onTestFinished }) {
  const site = fastify({ forceCloseConnections: true });
  const asked = [];
  site.addHook('onRequest', async ({ url }) => void asked.push(url));
  site.get('/go', ({ query }, reply) => reply.redirect(query['to']));
  site.get('/loop', (_, reply) => reply.redirect('/loop'));
  site.get('/page', async () => '<html>');
  site.get('/huge', async () => Buffer.concat([await plainPhoto(), Buffer.alloc(16 * 1024 ** 2)]));
  site.get('/photo/:colour', ({ params }) => plainPhoto(params['colour']));
  const url = await site.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => site.close());
  return { url, host: new URL(url).host, asked };
}

const loadWith = (title, ...links) => load({ 'a.csv': `Название;Цена;Фото\n${title};100;${links.join(', ')}` });
const allow = (host) => admin.api.allowPictureHost({ body: { host } });
const listed = async (host) => (await api.listPictureHosts()).items.find(({ id }) => id === host);

async function photosOf(title) {
  await shop.advance(0.02);
  return (await named(title))[0].photos;
}

test('pictures are fetched only once an admin lists their host, and only once', async (context) => {
  const { url, host, asked } = await startSite(context);
  const links = [`${url}/photo/red`, `${url}/go?to=/photo/blue`];
  await loadWith('Мишка', ...links);
  expect(await photosOf('Мишка')).toEqual([]);
  expect(asked).toEqual([]);
  expect(await listed(host)).toMatchObject({ allowed: false, waiting: 2 });

  expect(await outcome(api.allowPictureHost({ body: { host } }))).toBe('forbidden');
  await allow(links[0]);
  expect(await photosOf('Мишка')).toHaveLength(2);
  await loadWith('Мишка', ...links);
  expect(await photosOf('Мишка')).toHaveLength(2);
  expect(asked).toHaveLength(3);
});

test('a redirect to an unlisted host, a loop, a huge file and a page are not taken', async (context) => {
  const [{ url, host }, other] = [await startSite(context), await startSite(context)];
  await allow(host);
  await loadWith(
    'Зайка',
    `${url}/go?to=${other.url}/photo/red`,
    `${url}/loop`,
    `${url}/huge`,
    `${url}/page`,
    `${url}/photo/red`,
  );
  expect(await photosOf('Зайка')).toHaveLength(1);
  expect(other.asked).toEqual([]);
  expect(await listed(host)).toMatchObject({ waiting: 0, failed: 4 });
});

test('a listed name may not lead into the local network, and a host can be taken off the list', async (context) => {
  const { url, host, asked } = await startSite(context);
  const byName = url.replace('127.0.0.1', 'localhost');
  for (const address of [byName, host]) await allow(address);
  await admin.api.forbidPictureHost({ query: { host } });
  await loadWith('Лисичка', `${byName}/photo/red`, `${url}/photo/red`);
  expect(await photosOf('Лисичка')).toEqual([]);
  expect(asked).toEqual([]);
  expect(await outcome(allow('не адрес'))).toBe('invalid_input');
});

test('pictures that are uploaded or zipped with a sheet are taken from beside it', async () => {
  const files = async (title) => ({
    'a.csv': `Название;Цена;Фото\n${title};100;ёжик.jpg`,
    'ёжик.jpg': await plainPhoto(),
  });
  await load(await files('Ёжик'));
  await load({ 'a.zip': await zipOf(await files('Ежиха')) });
  for (const title of ['Ёжик', 'Ежиха']) expect(await photosOf(title)).toHaveLength(1);
});

const oversizedCanvas = { width: 6000, height: 5000, channels: 3, background: 'white' } as const;

test.each([
  ['over the pixel limit', () => sharp({ create: oversizedCanvas }).jpeg({ progressive: true }).toBuffer()],
  ['over the byte limit', async () => Buffer.concat([await plainPhoto(), Buffer.alloc(16 * 1024 ** 2)])],
  ['that is not an image', async () => Buffer.from('<html>')],
])('a local picture %s becomes a warning, and the next one is imported', async (title, createBytes) => {
  const run = await load({
    'a.csv': `Название;Цена;Фото\n${title};100;invalid.jpg, valid.jpg`,
    'invalid.jpg': await createBytes(),
    'valid.jpg': await plainPhoto(),
  });
  expect(run).toMatchObject({
    status: 'done',
    report: { warnings: 1 },
    problems: [{ file: 'a.csv', line: 2, cause: 'bad_picture', title, value: 'invalid.jpg' }],
  });
  expect(await photosOf(title)).toHaveLength(1);
});
