import * as shopContract from '@lukoshko/core';
import * as staffContract from '@lukoshko/core/staff';
import { afterAll, expect, test } from 'vitest';
import { ACCESS, CALLERS } from '../support/access-table';
import { addStore } from '../support/goods';
import { addEmployee, addShopper } from '../support/people';
import { allRoutes, openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

const { id: storeId } = await addStore(shop);
const admin = await addEmployee(shop, 'admin');

async function tokenOf(role) {
  if (role === 'guest') return null;
  if (role === 'shopper') return (await addShopper(shop)).tokens.accessToken;
  if (role === 'till' || role === 'exchange')
    return (await admin.api.createKey({ body: { title: 'Ключ', role, storeId } })).key;
  return (await addEmployee(shop, role)).tokens.accessToken;
}
const tokens = new Map(await Promise.all(CALLERS.map(async (role) => [role, await tokenOf(role)])));

const lineOf = ({ method, path }) => `${method} ${path}`;
const routes = Object.values(allRoutes);

/**
 * Calls with bad parameters and a broken body. Whoever is let in changes nothing, and a route that validated first
 * would answer 400 to those whom it should turn away.
 */
async function knock({ method, path }, token) {
  const response = await fetch(shop.url + path.replace(/:\w+/g, '-'), {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: method === 'GET' ? undefined : '{',
  });
  await response.arrayBuffer();
  return [200, 400, 422].includes(response.status) ? 'let in' : response.status;
}

test.each(routes.map((route) => [lineOf(route), route]))('%s lets in whom the rules name', async (line, route) => {
  const answers = {};
  const ruled = {};
  for (const [role, token] of tokens) {
    answers[role] = await knock(route, token);
    ruled[role] = ACCESS.get(line)?.includes(role) ? 'let in' : token ? 403 : 401;
  }
  expect(answers).toEqual(ruled);
});

test('the table and the contract list the same routes, each once', () => {
  expect(routes.map(lineOf).sort()).toEqual([...ACCESS.keys()].sort());
});

test('every route declares its access', () => {
  expect(routes.filter(({ access }) => !access?.length).map(lineOf)).toEqual([]);
});

test('no two routes share a name', () => {
  const groups = [...Object.entries(shopContract), ...Object.entries(staffContract)].filter(([name]) =>
    name.endsWith('Routes'),
  );
  const named = groups.flatMap(([, group]) => Object.entries(group));
  expect(named.length).toBeGreaterThanOrEqual(2 * routes.length);
  expect(named.filter(([name, route]) => allRoutes[name] !== route).map(([name]) => name)).toEqual([]);
});

test('the server serves the contract, the socket and its own description, and nothing else', async () => {
  const { paths } = await (await fetch(`${shop.url}/openapi.json`)).json();
  const served = Object.entries(paths)
    .filter(([path]) => !/^\/dev\b/.test(path))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`),
    );
  const besides = ['GET /openapi.json', 'GET /ws'];
  expect(served.filter((line) => !besides.includes(line)).sort()).toEqual(routes.map(lineOf).sort());
});
