import { followRoom, readTranscript } from '@lukoshko/client';
import { isOutage } from '@lukoshko/core';
import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { addCommunityRoom, goOnline } from '../support/chat';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';

const WRITERS = 4;
const EACH = 250;
const PATIENCE = { timeout: 60_000, interval: 10 };

const shop = await openShop();
afterAll(shop.close);

/** Another server on the same database, in a process of its own. It returns its host and port. */
async function startProcess() {
  const { DATABASE_URL, FILES_FOLDER } = shop.settings;
  const env = { ...process.env, DATABASE_URL, FILES_FOLDER, HOST: '127.0.0.1', PORT: '0', DEMO: '0' };
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  onTestFinished(async () => void (server.kill() && (await ended)));
  for await (const [printed] of on(server.stdout, 'data', { close: ['end'] })) {
    const host = /127\.0\.0\.1:\d+/.exec(printed)?.[0];
    if (host) return host;
  }
  throw new Error('The server ended before it listened');
}

test('with two processes and sockets cut at random, 1,000 messages each arrive once and in order', async () => {
  const hosts = await Promise.all([startProcess(), startProcess()]);
  const room = await addCommunityRoom(shop);
  const dice = fc.sample(fc.noBias(fc.nat(99)), { seed: 7, numRuns: WRITERS * EACH });
  let cuts = 0;

  /** Each of her reconnects goes to the other process. */
  async function join(place) {
    const phone = { dials: place, shown: [] };
    const dial = (url) =>
      (phone.wire = new WebSocket(Object.assign(new URL(url), { host: hosts[(phone.dials += 1) % 2] })));
    const { api, socket } = await goOnline(await addShopper(shop), dial);
    let transcript = await readTranscript(api, room.id);
    const set = (next) => {
      // What a screen would add at its bottom. A message slipped in anywhere else would show here twice or not at all.
      const added = next.messages.slice(0, next.messages.length - transcript.messages.length);
      phone.shown.push(...added.reverse().map(({ text }) => text));
      transcript = next;
    };
    onTestFinished(followRoom(api, socket, { get: () => transcript, set }));
    // Long enough away to miss messages, without the client's whole pause.
    const stopHurrying = socket.subscribe(({ type }) => type === 'closed' && setTimeout(socket.start, 50));
    onTestFinished(() => [stopHurrying, socket.stop].forEach((stop) => stop()));
    return Object.assign(phone, { socket });
  }
  const phones = await Promise.all(Array.from({ length: WRITERS }, (_, place) => join(place)));
  const script = (writer) => Array.from({ length: EACH }, (_, line) => `${writer}: ${line}`);

  async function write(phone, writer) {
    for (const [line, text] of script(writer).entries()) {
      const send = async () => {
        await vi.waitUntil(phone.socket.isOpen, PATIENCE);
        return phone.socket
          .send({ roomId: room.id, clientId: text, text })
          .catch((error) => (isOutage(error) ? send() : Promise.reject(error)));
      };
      // One time in twenty, somebody's socket is cut while this message is on its way.
      const roll = dice[writer * EACH + line];
      if (roll < 5) setTimeout(() => phones[(writer + roll) % WRITERS].wire.terminate(), (cuts += 1) % 8);
      await send();
    }
  }
  await Promise.all(phones.map(write));

  const stored = (await shop.sql('select text from chat_messages order by seq')).map(({ text }) => text);
  expect(cuts).toBeGreaterThan(30);
  expect(stored).toHaveLength(1000);
  for (const [writer, { shown }] of phones.entries()) {
    expect(stored.filter((text) => text.startsWith(`${writer}:`))).toEqual(script(writer));
    await vi.waitUntil(() => shown.length >= stored.length, PATIENCE);
    expect(shown).toEqual(stored);
  }
}, 240_000);
