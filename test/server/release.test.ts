import { smsGateway } from '@lukoshko/server/adapters/sms-gateway';
import { afterAll, describe, expect, test } from 'vitest';
import { sayOnce, supportRoomOf } from '../support/chat';
import { outcome } from '../support/outcomes';
import { addShopper, lastCode } from '../support/people';
import { firstAdmin, openSite, runBuilt } from '../support/release';
import { allRoutes } from '../support/shop';

const METRICS_TOKEN = 'a-token-for-prometheus';

const site = await openSite();
const server = await site.start({ METRICS_TOKEN });
afterAll(site.close);

const statusOf = async (url, options) => (await fetch(url, options)).status;

test('it refuses to start without its secrets and an SMS gateway, and names them', async () => {
  const failure = await runBuilt('main', [], { SECRET: 'short' }).catch((error) => error);
  expect(failure.code).toBe(1);
  expect(failure.stderr).toMatch(
    /DATABASE_URL is not set\n.*SECRET must be at least 32.*\n.*SMS_GATEWAY_URL is not set/,
  );
});

test('it has no dev routes, and documents every route of the contract', async () => {
  expect(await statusOf(`${server.url}/dev/sms`)).toBe(404);
  expect(await statusOf(`${server.url}/dev/staff-token`, { method: 'POST' })).toBe(404);
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const documented = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(documented).toEqual(expect.arrayContaining(Object.keys(allRoutes)));
});

test('its log is JSON, and holds no phone, address, code or token', async () => {
  const mother = await addShopper(server);
  const admin = await firstAdmin(site, server);
  await sayOnce(mother, await supportRoomOf(mother), 'Здравствуйте');
  await fetch(`${server.url}/no/${mother.phone}?token=${mother.tokens.accessToken}`);
  await expect
    .poll(() => site.log.map((line) => JSON.parse(line)).at(-1))
    .toMatchObject({ msg: 'request', status: 404 });
  const written = site.log.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' })).join();
  for (const secret of [
    mother.phone.slice(2),
    lastCode(server, mother.phone),
    admin.email,
    ...Object.values(mother.tokens),
  ]) {
    expect(written).not.toContain(secret);
  }
});

test('metrics go only to the holder of their token', async () => {
  await server.guest.checkHealth();
  expect(await statusOf(`${server.url}/metrics`)).toBe(404);
  const metrics = await fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
  expect(await metrics.text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/health",status="200"}',
  );
});

test('on SIGTERM it answers the request under way, then exits cleanly', async () => {
  const leaving = await site.start();
  site.sms.mode = 'hanging';
  const underWay = outcome(leaving.guest.requestCode({ body: { phone: '9005550000' } }));
  await expect.poll(async () => (await site.sql('select from one_time_codes')).length).toBe(1);
  expect(await Promise.all([underWay, leaving.stop()])).toEqual(['sms_unavailable', 0]);
  site.sms.mode = 'up';
});

test('limits hold across processes, for the address that a trusted proxy names and no other', async () => {
  const limits = { CODES_PER_HOUR_PER_IP: '3', REQUESTS_PER_MINUTE: '10' };
  const [one, two, direct] = await Promise.all(
    [{ TRUSTED_PROXIES: 'loopback' }, { TRUSTED_PROXIES: 'loopback' }, {}].map((proxy) =>
      site.start({ ...limits, ...proxy }),
    ),
  );
  let phones = 9006660000;
  const askCode = ({ url }, from) =>
    statusOf(`${url}/auth/otp/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
      body: JSON.stringify({ phone: String((phones += 1)) }),
    });
  const statuses = [];
  // A caller can put anything before the address that the proxy adds.
  for (const [n, process] of [one, two, one, two].entries())
    statuses.push(await askCode(process, `192.0.2.${n}, 203.0.113.1`));
  expect(statuses).toEqual([200, 200, 200, 429]);
  expect(await askCode(two, '203.0.113.2')).toBe(200);

  const forged = [];
  for (let n = 0; n < 4; n += 1) forged.push(await askCode(direct, `198.51.100.${n}`));
  expect(forged.at(-1)).toBe(429);

  const reads = [];
  for (let n = 0; n < 14; n += 1)
    reads.push(await statusOf(`${[one, two][n % 2].url}/stores`, { headers: { 'x-forwarded-for': '203.0.113.3' } }));
  expect(reads.filter((status) => status === 200)).toHaveLength(10);
});

describe('the SMS gateway', () => {
  const text = 'Код "1" & {phone}\n$& 100%';
  const send = (settings) =>
    smsGateway({
      SMS_GATEWAY_URL: site.sms.url,
      SMS_GATEWAY_HEADERS: {},
      SMS_GATEWAY_BODY: '',
      SMS_GATEWAY_SUCCESS: '',
      ...settings,
    }).send('+79001234567', text);

  test('keeps the text as text in JSON, in a form and in the address', async () => {
    await send({ SMS_GATEWAY_BODY: '{"to":["{phone}"],"msg":"{text}"}', SMS_GATEWAY_HEADERS: { 'X-Key': 'k' } });
    expect(site.sms.texts[0]).toEqual({ to: ['+79001234567'], msg: text });
    expect(site.sms.requests[0].headers).toMatchObject({ 'x-key': 'k', 'content-type': 'application/json' });

    await send({ SMS_GATEWAY_URL: `${site.sms.url}/send?to={phone}`, SMS_GATEWAY_BODY: 'msg={text}' });
    expect(site.sms.requests[0].url).toBe('/send?to=%2B79001234567');
    expect([...new URLSearchParams(site.sms.requests[0].body)]).toEqual([['msg', text]]);
  });

  test('takes a 200 without the success text for a failure', async () => {
    await expect(send({ SMS_GATEWAY_SUCCESS: 'accepted' })).resolves.toBeUndefined();
    await expect(send({ SMS_GATEWAY_SUCCESS: '"status":"OK"' })).rejects.toThrow('refused');
  });
});
