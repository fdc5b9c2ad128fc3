import { readdir } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { at, plainPhoto } from '../support/editor-forms';
import { catalogue, offer, offers, price, product, tag, TWO_PRICE_TYPES, units, zipOf } from '../support/import-files';
import { addImporter } from '../support/imports';
import { addEmployee } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const admin = await addEmployee(shop, 'admin');
const { api, named, settled, preview } = await addImporter(shop);

async function request(query, headers, body = undefined) {
  const url = `${shop.url}/exchange/1c?${new URLSearchParams({ type: 'catalog', ...query })}`;
  const response = await fetch(url, { method: body ? 'POST' : 'GET', headers, body });
  return { status: response.status, lines: (await response.text()).split('\n') };
}

const signIn = (password) => request({ mode: 'checkauth' }, { authorization: `Basic ${btoa(`site:${password}`)}` });

/** Behaves as 1C does: signs in once, and then sends the cookie. */
async function connect() {
  const key = await admin.api.createKey({ body: { role: 'exchange', title: '1С' } });
  const [, name, value] = (await signIn(key.key)).lines;
  const step = async (mode, filename = '', body = undefined) =>
    (await request({ mode, filename }, { cookie: `${name}=${value}` }, body)).lines;
  async function load(filename) {
    for (;;) {
      const lines = await step('import', filename);
      if (lines[0] !== 'progress') return lines;
    }
  }
  const send = (filename, body) => step('file', filename, body).then(() => load(filename));
  expect(await step('init')).toEqual(['zip=yes', 'file_limit=16777216']);
  return { key, step, load, send };
}

test('a zip sent in parts brings goods and their pictures', async () => {
  const { step, load } = await connect();
  const zip = await zipOf({
    'import.xml': catalogue([product('p', 'Качели', tag('Картинка', 'import_files/ab/1.jpg'))]),
    'offers.xml': offers([offer('p', price(2500), units(3))]),
    'import_files/ab/1.jpg': await plainPhoto(),
  });
  for (const part of [zip.subarray(0, 300), zip.subarray(300)])
    expect(await step('file', 'v8.zip', part)).toEqual(['success']);
  for (const name of ['import.xml', 'offers.xml']) expect(await load(name)).toEqual(['success']);
  for (const mode of ['deactivate', 'complete']) expect(await step(mode)).toEqual(['success']);
  const [{ photos, variants }] = await named('Качели');
  expect(variants).toMatchObject([{ price: 2500_00, stock: [{ qty: 3 }] }]);
  expect((await fetch(shop.url + photos[0])).headers.get('content-type')).toBe('image/webp');
});

test('a picture stays when it is not sent again, and changes when it is', async () => {
  const { step, send } = await connect();
  const file = catalogue([product('h', 'Лошадка', tag('Картинка', 'import_files\\h.jpg'))]);
  async function exchange(colour) {
    await step('init');
    if (colour) await step('file', 'import_files/h.jpg', await plainPhoto(colour));
    await send('import.xml', file);
    return (await shop.sql(`select photos from products where title = 'Лошадка'`))[0].photos;
  }
  const first = await exchange('red');
  expect(first).toHaveLength(1);
  expect(await exchange(null)).toEqual(first);
  expect(await exchange('blue')).not.toEqual(first);
});

test("several price types wait for a manager's choice, which then stands", async () => {
  const { send } = await connect();
  const priced = (amounts, head = '') => offers([offer('b', price(amounts))], { head });
  await send('import.xml', catalogue([product('b', 'Барабан')]));
  expect(await send('offers.xml', priced({ cost: 50, retail: 90 }, TWO_PRICE_TYPES))).toEqual([
    'failure',
    expect.stringContaining('типу цен'),
  ]);

  const [waiting] = (await api.listImports()).items;
  await api.previewImport({ ...at(waiting), body: { priceType: 'Розничная' } });
  await api.applyImport(at(await settled(waiting)));
  await settled(waiting);
  expect(await send('offers.xml', priced({ cost: 55, retail: 95 }, TWO_PRICE_TYPES))).toEqual(['success']);
  expect(await send('offers.xml', priced({ cost: 60 }))).toEqual(['success']);
  expect(await named('Барабан')).toMatchObject([{ variants: [{ price: 95_00 }] }]);
});

test('faults are answered with "failure" and a cause', async () => {
  const { key, step, load, send } = await connect();
  const failure = (words) => ['failure', expect.stringContaining(words)];
  expect(await signIn('key.wrong')).toMatchObject({ status: 401, lines: failure('') });
  expect(await step('file', '../a.xml', 'x')).toEqual(failure('за пределы'));
  expect(await step('query')).toEqual(failure('каталога'));
  expect(await load('absent.xml')).toEqual(failure('не передавали'));
  expect(await send('import.xml', catalogue([]).slice(0, -5))).toEqual(failure('оборван'));
  await admin.api.revokeKey(at(key));
  expect(await step('init')).toEqual(failure(''));
});

test('files are removed once nothing needs them', async () => {
  const run = await preview({ 'a.csv': 'Название;Цена\nМяч;1' });
  const [{ folder }] = await shop.sql('select folder from imports where id = $1', [run.id]);
  await shop.advance(1);
  expect(await readdir(shop.files.pathOf(folder))).toEqual(['a.csv']);
  await shop.advance(24);
  await expect(readdir(shop.files.pathOf(folder))).rejects.toThrow('ENOENT');
  expect(await shop.sql('select status from imports where id = $1', [run.id])).toEqual([{ status: 'cancelled' }]);
});
