// Spoils one field at a time in a plausible request to every route, and expects no 5xx.
import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import { request } from 'undici';
import { afterAll, expect, test } from 'vitest';
import { addCommunityRoom, plainPhoto, uploadPhoto } from '../support/chat';
import { addCategory, addProduct, addStore } from '../support/goods';
import { buy, deliver, line } from '../support/orders';
import { addEmployee, addShopper } from '../support/people';
import { allRoutes, openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

const [store, category, room] = [
  await addStore(shop),
  await addCategory(shop, 'Игрушки'),
  await addCommunityRoom(shop),
];
const product = await addProduct(shop, { categoryId: category.id });
const callers = {
  shopper: await addShopper(shop, { bonuses: 500 }),
  admin: await addEmployee(shop, 'admin'),
  doctor: await addEmployee(shop, 'doctor'),
};
const { api } = callers.shopper;
const child = await api.addChild({ body: { name: 'Маша', birthDate: shop.today() } });
const order = await deliver(shop, await buy(callers.shopper, [line(product, 5)]));
const { paths } = await (await fetch(`${shop.url}/openapi.json`)).json();

const BY_NAME = {
  ...{
    variantId: product.variantId,
    productId: product.id,
    storeId: store.id,
    categoryId: category.id,
    childId: child.id,
    orderId: order.id,
  },
  ...{
    phone: '9005550101',
    recipientPhone: '9005550102',
    email: 'new@lukoshko.test',
    cardNumber: (await api.getCard()).number,
  },
};
const BY_FORMAT = { uuid: randomUUID(), date: shop.today(), 'date-time': new Date().toISOString() };
const BY_PATH = {
  orders: order,
  products: product,
  favourites: product,
  children: child,
  rooms: room,
  customers: callers.shopper,
};

const SPOILT = [
  '',
  'а\0б',
  '\ud83d',
  "%_\\'; --",
  'я'.repeat(3000),
  '0000-00-00',
  '9999-12-31',
  '1e999',
  0,
  -1,
  1.5,
  2 ** 31,
  1e15,
  1e308,
  null,
  [],
  {},
  randomUUID(),
];

function sample(schema, name, { optional }) {
  const {
    type,
    format,
    properties = {},
    required = [],
    minimum = 0,
    ...rest
  } = schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema;
  if (type === 'array') return [sample(rest.items, name, { optional })];
  if (type === 'object') {
    const fields = Object.entries(properties).filter(
      ([key]) => optional || required.includes(key) || key in BY_NAME || key === 'items',
    );
    return Object.fromEntries(fields.map(([key, inner]) => [key, sample(inner, key, { optional })]));
  }
  return (
    BY_NAME[name] ??
    rest.const ??
    rest.enum?.[0] ??
    BY_FORMAT[format] ??
    { string: '123456', boolean: false }[type] ??
    Math.max(minimum, 1)
  );
}

const leavesOf = (value, path = []) =>
  typeof value === 'object' ? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...path, key])) : [path];

function withValue(target, full, [key, ...deeper], value) {
  const copy = structuredClone(target ?? full);
  copy[key] = deeper.length > 0 ? withValue(copy[key], full[key], deeper, value) : value;
  return copy;
}

function inputsOf(route, options) {
  const { parameters = [], requestBody } = paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
  const part = (place) => {
    const own = parameters.filter((parameter) => parameter.in === place);
    const required = own.filter((parameter) => parameter.required).map(({ name }) => name);
    return sample(
      { type: 'object', required, properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])) },
      '',
      options,
    );
  };
  const known = route.method !== 'DELETE' && BY_PATH[route.path.match(/(\w+)\/:id/)?.[1]];
  const body = requestBody && { body: sample(requestBody.content['application/json'].schema, '', options) };
  return { params: { ...part('path'), ...(known && { id: known.id }) }, query: part('query'), ...body };
}

async function send(route, { params, query, body }, raw = JSON.stringify(body), type = 'application/json') {
  const inUrl = (value) => String(value).toWellFormed().slice(0, 1000);
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(inUrl(params[name])));
  const search = stringify(Object.fromEntries(Object.entries(query).map(([name, value]) => [name, inUrl(value)])));
  const { tokens } = callers[Object.keys(callers).find((role) => route.access.includes(role)) ?? 'shopper'];
  const headers = {
    authorization: `Bearer ${tokens.accessToken}`,
    'content-type': type,
    'idempotency-key': randomUUID(),
  };
  const answer = await request(`${shop.url}${path}?${search}`, { method: route.method, headers, body: raw });
  return { status: answer.statusCode, text: await answer.body.text() };
}

const takingInput = Object.entries(allRoutes).filter(
  ([, route]) => route.params ?? route.query ?? route.body ?? route.upload,
);

test.each(takingInput)('%s', async (_, route) => {
  const [plain, full] = [false, true].map((optional) => inputsOf(route, { optional }));
  const failures = [];
  for (const path of leavesOf(full)) {
    const answers = await Promise.all(SPOILT.map((value) => send(route, withValue(plain, full, path, value))));
    failures.push(
      ...answers.flatMap(({ status }, n) =>
        status >= 500 ? `${path.join('.')} = ${JSON.stringify(SPOILT[n]).slice(0, 30)}` : [],
      ),
    );
  }
  expect(failures).toEqual([]);

  if (route.upload?.as === 'multipart') {
    for (const type of ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=b']) {
      expect(
        (
          await send(
            route,
            plain,
            '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
            type,
          )
        ).status,
      ).toBeOneOf([400, 404]);
    }
  }
  if (!route.body) return;
  const nested = ['['.repeat(100_000) + ']'.repeat(100_000), `[${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}]`];
  for (const raw of ['{"a":', '\0', '"text"', '{"__proto__":{"role":"admin"}}', ...nested]) {
    const { status, text } = await send(route, plain, raw);
    expect([status, JSON.parse(text).reason]).toEqual([400, 'invalid_input']);
  }
  const oversized = await send(route, plain, JSON.stringify({ text: 'x'.repeat(530_000) }));
  expect([oversized.status, JSON.parse(oversized.text).reason]).toEqual([413, 'too_large']);
});

test('a small file that would unpack into a huge progressive picture is refused', async () => {
  const bytes = await plainPhoto().resize(6000, 4500).jpeg({ progressive: true }).toBuffer();
  await expect(uploadPhoto(callers.shopper, bytes)).rejects.toMatchObject({ reason: 'too_large' });
});
