import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { outcome, tally } from '../support/outcomes';
import { clientFor } from '../support/shop';

const UNAUTHORIZED = [401, { reason: 'unauthorized', message: '' }];
const FRESH = [200, { accessToken: 'fresh', refreshToken: 'next' }];

/** A client whose access token has expired, on a server whose answer to a refresh is given. */
async function withStaleToken(answerRefresh) {
  const seen = { refreshes: 0, events: [], tokens: [] };
  const server = createServer(async ({ url, headers }, response) => {
    const isRefresh = url === '/auth/refresh';
    seen.refreshes += Number(isRefresh);
    seen.tokens.push(headers.authorization);
    const [status, body] = isRefresh
      ? await answerRefresh()
      : headers.authorization === 'Bearer stale'
        ? UNAUTHORIZED
        : [200, {}];
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const client = clientFor(`http://127.0.0.1:${server.address().port}`, {
    accessToken: 'stale',
    refreshToken: 'first',
  });
  client.connection.subscribe((event) => seen.events.push(event));
  return { ...client, seen };
}

test('parallel 401s share one refresh', async () => {
  const { api, seen } = await withStaleToken(() => FRESH);
  expect(await tally([api.getMe(), api.getCard(), api.getCart()])).toEqual({ ok: 3 });
  expect(seen.refreshes).toBe(1);
});

test('a refused refresh signs out', async () => {
  const { api, connection, seen } = await withStaleToken(() => UNAUTHORIZED);
  expect(await outcome(api.getMe())).toBe('unauthorized');
  expect(await connection.accessToken()).toBeNull();
  expect(seen.events).toContain('session_refused');
});

test.each([
  ['a 500', [500, { reason: 'internal_error', message: '' }]],
  ["a proxy's 502", [502, 'Bad Gateway']],
  ["a proxy's 401", [401, 'Sign in to the network']],
  ['a Wi-Fi sign-in page', [200, '<html>']],
])('%s in answer to a refresh means offline, and keeps the session', async (_, answer) => {
  const { api, connection, seen } = await withStaleToken(() => answer);
  expect(await outcome(api.getMe())).toMatch(/offline|internal_error/);
  expect(await connection.accessToken()).toBe('stale');
  expect(seen.events.at(-1)).toBe('unreachable');
});

test("one person's request is never sent again as the next person", async () => {
  const { api, connection, seen } = await withStaleToken(() =>
    connection.signIn({ accessToken: 'hers', refreshToken: 'hers' }).then(() => FRESH),
  );
  expect(await outcome(api.deleteMe())).toBe('unauthorized');
  expect(await connection.accessToken()).toBe('hers');
  expect(seen.tokens).toEqual(['Bearer stale', undefined]);
});
