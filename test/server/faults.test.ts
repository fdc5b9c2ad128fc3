// Two release processes on one database, on loopback, while things around them break.
import { isOutage, nextStatus } from '@lukoshko/core';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { goOnline, supportRoomOf } from '../support/chat';
import { buy } from '../support/orders';
import { outcome } from '../support/outcomes';
import { addShopper, newPhone } from '../support/people';
import { firstAdmin, openSite } from '../support/release';

const SETTINGS = { MAX_OPEN_ORDERS: '1000', REQUESTS_PER_MINUTE: '100000', CODE_RESEND_SECONDS: '0' };
const SHOPPERS = 8;
const ROUNDS = 20;
const SLOW = { timeout: 180_000 };

const site = await openSite();
afterAll(site.close);
const servers = await Promise.all([site.start(SETTINGS), site.start(SETTINGS)]);
const admin = await firstAdmin(site, servers[0]);

const store = await admin.api.createStore({
  body: { title: 'На Мира', city: 'Пермь', address: 'ул. Мира, 1', hours: '10–21', lat: 58, lng: 56 },
});
const [{ variantId }] = await site.sql(
  `with p as (insert into products (title) values ('Мяч') returning id),
        v as (insert into variants (product_id, price) select id, 100000 from p returning id)
   insert into stock (variant_id, location, on_hand) select id, unnest($1::text[]), 1000 from v
   returning variant_id as "variantId"`,
  [['online', store.id]],
);
const oneBall = [{ variantId, qty: 1 }];

const kill = (which) => servers[which].stop('SIGKILL');
const revive = async (which) =>
  (servers[which] = await site.start({ ...SETTINGS, PORT: new URL(servers[which].url).port }));
const cutConnections = () =>
  site.sql(`select pg_terminate_backend(pid) from pg_stat_activity
                                       where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);

test('killed processes and cut connections lose and double no order, join or message', SLOW, async () => {
  const outages = [];
  /** Sends the same thing again until the server gives a verdict, as the app does. */
  async function insist(call) {
    for (let tries = 0; ; tries += 1) {
      try {
        return await call();
      } catch (error) {
        if (!isOutage(error) || tries === 1200) throw error;
        outages.push(error.reason);
        await pause(50);
      }
    }
  }

  const people = [];
  for (let n = 0; n < SHOPPERS; n += 1) {
    const shopper = await goOnline(await addShopper(servers[n % 2]));
    onTestFinished(shopper.socket.stop);
    const owner = await addShopper(servers[n % 2]);
    people.push({ ...shopper, owner, room: await supportRoomOf(shopper), invite: await owner.api.createInvite() });
  }

  const acknowledged = { orders: [], messages: [] };
  async function live(shopper, place) {
    for (let round = 0; round < ROUNDS; round += 1) {
      acknowledged.orders.push((await insist(() => buy(shopper, oneBall, {}, `order-${round}`))).id);
      acknowledged.messages.push(
        await insist(() => shopper.say(shopper.room, `Вопрос ${round}`, { clientId: `${shopper.id}-${round}` })),
      );
      if (round !== 2 + 2 * place) continue;
      expect(await outcome(insist(() => shopper.api.joinFamily({ body: shopper.invite })))).toMatch(
        /^(ok|already_member)$/,
      );
    }
  }
  async function breakThings() {
    const faults = [
      cutConnections,
      () => kill(0).then(() => revive(0)),
      cutConnections,
      () => kill(1).then(() => revive(1)),
    ];
    const repairs = [];
    for (const [n, fault] of faults.entries()) {
      await expect.poll(() => acknowledged.orders.length, { ...SLOW, interval: 5 }).toBeGreaterThan((n + 1) * 16);
      const repair = fault();
      repairs.push(fault === cutConnections ? await repair : repair);
    }
    await Promise.all(repairs);
  }
  await Promise.all([breakThings(), ...people.map(live)]);

  expect(outages).toContain('offline');
  expect(outages).not.toContain('internal_error');
  const ids = async (table) => (await site.sql(`select id from ${table}`)).map(({ id }) => id).sort();
  expect(await ids('orders')).toEqual(acknowledged.orders.sort());
  expect(await ids('chat_messages')).toEqual(acknowledged.messages.sort());
  expect(acknowledged.orders).toHaveLength(SHOPPERS * ROUNDS);
  for (const { owner } of people)
    expect(await insist(owner.api.getCard)).toMatchObject({ memberCount: 2, pending: 50 * ROUNDS });
  await expect(site.run('reconcile')).resolves.toMatchObject({ stderr: '' });
});

async function readyOrder(shopper) {
  let order = await buy(shopper, oneBall, { storeId: store.id });
  while (order.status !== 'ready')
    order = await admin.api.setOrderStatus({ params: order, body: { status: nextStatus(order) } });
  return order;
}

test.each(['down', 'hanging'])('with the SMS gateway and the mail server %s, sign-in says so', SLOW, async (mode) => {
  site.sms.mode = site.mail.mode = mode;
  const { guest } = servers[0];
  const outcomes = await Promise.all(
    [guest.requestCode({ body: { phone: newPhone() } }), guest.requestStaffCode({ body: admin })].map(outcome),
  );
  site.sms.mode = site.mail.mode = 'up';
  expect(outcomes).toEqual(['sms_unavailable', 'mail_unavailable']);
});

test(
  'orders go on without the gateway, and what came due while all was down is done once afterwards',
  SLOW,
  async () => {
    const [waiting, late] = [await addShopper(servers[0]), await addShopper(servers[1])];
    const uncollected = await readyOrder(late);
    const readyTexts = ({ phone }) =>
      site.sms.texts.filter((sms) => sms.phone === phone && sms.text.includes('готов к выдаче'));
    await expect.poll(() => readyTexts(late), SLOW).toHaveLength(1);

    site.sms.mode = 'down';
    await readyOrder(waiting);
    await expect.poll(() => site.sql("select from pgboss.job where state = 'retry'"), SLOW).toHaveLength(1);
    await Promise.all([0, 1].map(kill));
    // A release server's clock can't be moved, so the deadlines are.
    await site.sql('update orders set collect_by = now() where id = $1', [uncollected.id]);
    await site.sql("update pgboss.job set start_after = now() where state = 'retry'");
    site.sms.mode = 'up';
    await Promise.all([0, 1].map(revive));

    await expect.poll(async () => (await late.api.getOrder({ params: uncollected })).status, SLOW).toBe('cancelled');
    await expect
      .poll(() => site.sql("select from pgboss.job where name like '%sms' and state <> 'completed'"), SLOW)
      .toEqual([]);
    expect([waiting, late].map((shopper) => readyTexts(shopper).length)).toEqual([1, 1]);
    expect(await late.api.getCard()).toMatchObject({ balance: 0, pending: 0 });
    await expect(site.run('reconcile')).resolves.toMatchObject({ stderr: '' });
  },
);
