import { MINUTE } from '@lukoshko/core';
import { notify } from '@lukoshko/server/api/notices/notify';
import { publish } from '@lukoshko/server/runtime/events';
import { createLog } from '@lukoshko/server/runtime/log';
import { once } from 'node:events';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { addCommunityRoom, goOnline, supportRoomOf } from '../support/chat';
import { addProduct, addStore } from '../support/goods';
import { buy, line, moveTo } from '../support/orders';
import { outcome, tally } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const logged = [];
// Only the heartbeat is under the test's control; the limits are the release's.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const shop = await openShop(
  { REQUESTS_PER_MINUTE: '3000' },
  createLog('info', { write: (entry) => logged.push(entry) }),
);
afterAll(shop.close);

const address = (token, path = '/ws') => `${shop.url.replace('http', 'ws')}${path}?token=${token}`;
const refusalOf = async (url) => (await once(new WebSocket(url), 'error'))[0].message;
const closeCode = async (wire) => (await once(wire, 'close'))[0];
const startNextMinute = () => shop.clock.advance(MINUTE - (shop.clock.now().getTime() % MINUTE));

async function bareSocket(person, options = {}) {
  const wire = new WebSocket(address(person.tokens.accessToken), options);
  onTestFinished(() => wire.terminate());
  await once(wire, 'open');
  return wire;
}

async function exchange(wire, frame) {
  wire.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  return JSON.parse((await once(wire, 'message'))[0]);
}

async function online(person) {
  const talker = await goOnline(await person);
  onTestFinished(talker.socket.stop);
  return talker;
}

describe('a socket', () => {
  test('needs a live token, which never reaches the log', async () => {
    const anna = await addShopper(shop);
    const token = anna.tokens.accessToken;
    expect(await refusalOf(address(''))).toContain('401');
    expect(await refusalOf(address(`${token}x`))).toContain('401');
    for (const path of ['/health', '/nowhere']) expect(await refusalOf(address(token, path))).toContain('404');
    const wire = await bareSocket(anna);
    wire.send('я'.repeat(20_000));
    expect(await closeCode(wire)).toBe(1009);
    expect(logged.join()).toContain('"route":"/ws"');
    expect(logged.join()).not.toContain(token);
  });

  test('answers a faulty frame with a reason, and stays open', async () => {
    const anna = await addShopper(shop);
    const wire = await bareSocket(anna);
    const send = { type: 'send', roomId: (await supportRoomOf(anna)).id, clientId: 'one', text: 'Привет' };
    for (const frame of ['{', 'null', '[]', { type: 'dance' }])
      expect(await exchange(wire, frame)).toMatchObject({ type: 'error', reason: 'invalid_input' });
    for (const fault of [{ text: ' ' }, { text: 'a\0b' }, { text: 'я'.repeat(4001) }, { roomId: 'nowhere' }])
      expect(await exchange(wire, { ...send, ...fault })).toMatchObject({ reason: 'invalid_input', clientId: 'one' });
    expect(await exchange(wire, { type: 'ping' })).toEqual({ type: 'pong' });
  });

  test('takes 60 messages a minute from a person, and is closed by a flood of frames', async () => {
    const anna = await online(addShopper(shop));
    const room = await supportRoomOf(anna);
    const burst = () => Array.from({ length: 13 }, () => anna.say(room, 'Ау'));
    for (let bursts = 0; bursts < 4; bursts += 1) await Promise.all(burst());
    expect(await tally(burst())).toEqual({ ok: 8, too_many_requests: 5 });
    shop.clock.advance(MINUTE);
    expect(await outcome(anna.say(room, 'Ау'))).toBe('ok');

    const wire = await bareSocket(anna);
    startNextMinute();
    for (let frames = 0; frames <= 300; frames += 1) wire.send('{"type":"ping"}');
    expect(await closeCode(wire)).toBe(1008);
  });

  test('is one of at most 20 for a person', async () => {
    const anna = await addShopper(shop);
    for (let sockets = 0; sockets < 20; sockets += 1) await bareSocket(anna);
    expect(await refusalOf(address(anna.tokens.accessToken))).toContain('429');
  });

  test('shares one read of a message with every other socket of the process', async () => {
    const [anna, vera, room] = [await online(addShopper(shop)), await addShopper(shop), await addCommunityRoom(shop)];
    const wires = await Promise.all(Array.from({ length: 15 }, () => bareSocket(vera)));
    const query = vi.spyOn(shop.db.$client, 'query');
    await Promise.all([...wires.map((wire) => once(wire, 'message')), anna.say(room, 'Всем привет')]);
    expect(query.mock.calls.filter(([{ text }]) => text?.includes('from chat_messages'))).toHaveLength(1);
    query.mockRestore();
  });

  test('closes when its session ends', async () => {
    const anna = await addShopper(shop);
    const closed = closeCode(await bareSocket(anna));
    await anna.connection.signOut();
    expect(await closed).toBe(4401);
  });

  test('is dropped when it misses a heartbeat', async () => {
    const anna = await addShopper(shop);
    const [alive, silent] = [await bareSocket(anna), await bareSocket(anna, { autoPong: false })];
    vi.advanceTimersByTime(30_000);
    await once(alive, 'ping');
    await exchange(alive, { type: 'ping' });
    vi.advanceTimersByTime(30_000);
    expect(await closeCode(silent)).toBe(1006);
    expect(await exchange(alive, { type: 'ping' })).toEqual({ type: 'pong' });
  });

  test('is opened by the client with an expired token, and again after the server has missed events', async () => {
    const shopper = await addShopper(shop);
    await shop.advance(2);
    const anna = await online(shopper);
    anna.frames.length = 0;
    await shop.sql(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen live'`,
    );
    await anna.heard('open');
    expect(anna.frames).toEqual([{ type: 'closed' }, { type: 'open' }]);
  });
});

describe('news', () => {
  test('of an order reaches its buyer with notices off, and only the staff who may see it', async () => {
    const store = await addStore(shop);
    const product = await addProduct(shop, { stock: { [store.id]: 5 } });
    const told = await Promise.all(
      [addShopper(shop), addEmployee(shop, 'store', { storeId: store.id }), addEmployee(shop, 'support')].map(online),
    );
    const untold = await Promise.all(
      [addShopper(shop), addEmployee(shop, 'store'), addEmployee(shop, 'doctor')].map(online),
    );
    const [anna] = told;
    await anna.api.updateMe({ body: { pushOrders: false } });
    const order = await moveTo(shop, await buy(anna, [line(product)], { storeId: store.id }), 'confirmed');

    for (const { heard } of told) expect(await heard('order')).toEqual({ type: 'order', orderId: order.id });
    for (const { frames } of untold) expect(frames).toEqual([{ type: 'open' }]);
    expect((await anna.api.listNotices()).items).toEqual([]);

    await anna.api.updateMe({ body: { pushOrders: true } });
    await moveTo(shop, order, 'assembling');
    await anna.heard('notice');
    expect((await anna.api.listNotices()).items).toMatchObject([{ kind: 'order', link: `/orders/${order.id}` }]);
  });

  test('of a campaign is a hint to shoppers', async () => {
    const anna = await online(addShopper(shop));
    await publish(shop.db, { topic: 'campaign' });
    expect(await anna.heard('notice')).toEqual({ type: 'notice' });
  });

  test("fills one's own inbox, with promotions only once they are turned on", async () => {
    const [anna, vera] = [await addShopper(shop), await addShopper(shop)];
    const tell = (kind, title) => notify(shop, shop.db, [anna.id, vera.id], { kind, title, body: '', link: '/' });
    await tell('promo', 'Не дойдёт');
    await anna.api.updateMe({ body: { pushPromo: true } });
    await tell('bonus', 'Первое');
    await tell('promo', 'Второе');
    await tell('family', 'Третье');

    const first = await anna.api.listNotices({ query: { limit: 2 } });
    expect(first).toMatchObject({ unread: 3, items: [{ title: 'Третье' }, { title: 'Второе' }] });
    await anna.api.markNoticesRead({ body: { upTo: first.items[1].seq } });
    expect(await anna.api.listNotices({ query: { cursor: first.nextCursor } })).toMatchObject({
      unread: 1,
      items: [{ title: 'Первое', read: true }],
    });
    expect((await vera.api.listNotices()).unread).toBe(2);
  });
});
