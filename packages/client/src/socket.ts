import { Refusal, SOCKET_PATH, type ClientFrame, type OutgoingMessage, type ServerFrame } from '@lukoshko/core';
import type { Connection } from './connection';

/** After `open`, anything may have been missed. */
export type SocketEvent = ServerFrame | { type: 'open' } | { type: 'closed' };

/** The live link to the server. Between `start` and `stop` it reconnects by itself. */
export interface LiveSocket {
  /** Connects now, without waiting out a pause between tries. */
  start(): void;
  stop(): void;
  isOpen(): boolean;
  /** Resolves with the stored message's id. It rejects only with a Refusal: `offline` if the link was cut. */
  send(message: OutgoingMessage): Promise<string>;
  subscribe(listener: (event: SocketEvent) => void): () => void;
}

const PING_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 30_000;

/** Doubles with each failure. Half of it is random, so that phones don't all come back at once. */
export function backoff(failures: number): number {
  return Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);
}

/**
 * A refused handshake doesn't say why. `checkSession`, any call that needs the token, is made after one, so that the
 * connection renews an expired token or learns that the session is over.
 */
export function liveSocket(
  connection: Pick<Connection, 'baseUrl' | 'accessToken'>,
  checkSession: () => Promise<unknown>,
  dial = (url: string): WebSocket => new WebSocket(url),
): LiveSocket {
  const listeners = new Set<(event: SocketEvent) => void>();
  const emit = (event: SocketEvent): void => [...listeners].forEach((listener) => listener(event));
  /** The current try. Events of an earlier one are ignored. */
  let link: { wire?: WebSocket; open: boolean } | null = null;
  let wanted = false;
  let failures = 0;
  /** What happens next unless the server speaks: a new try, a ping, or giving up on the link. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(milliseconds: number, act: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(act, milliseconds);
  }

  const write = (frame: ClientFrame): void => link?.wire?.send(JSON.stringify(frame));

  function drop(): void {
    const last = link;
    link = null;
    last?.wire?.close();
    clearTimeout(timer);
    if (wanted) after(backoff(failures++), () => void open());
    if (last?.open) emit({ type: 'closed' });
    else if (wanted) checkSession().catch(() => undefined);
  }

  function heard(event: SocketEvent): void {
    // Opening alone isn't success: a server that accepts and then drops every socket must get ever longer pauses.
    if (event.type !== 'open') failures = 0;
    after(PING_EVERY_MS, () => {
      write({ type: 'ping' });
      after(ANSWER_WITHIN_MS, drop);
    });
    emit(event);
  }

  async function open(): Promise<void> {
    const mine: NonNullable<typeof link> = { open: false };
    link = mine;
    after(ANSWER_WITHIN_MS, drop);
    const token = await connection.accessToken().catch(() => null);
    if (link !== mine || !token) return;
    const wire = dial(`${connection.baseUrl.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${token}`);
    mine.wire = wire;
    wire.onopen = () => {
      mine.open = true;
      if (link === mine) heard({ type: 'open' });
    };
    wire.onmessage = ({ data }) => link === mine && heard(JSON.parse(String(data)) as ServerFrame);
    wire.onclose = wire.onerror = () => link === mine && drop();
  }

  function subscribe(listener: (event: SocketEvent) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    subscribe,
    isOpen: () => link?.open === true,
    start() {
      wanted = true;
      failures = 0;
      if (!link) void open();
    },
    stop() {
      wanted = false;
      drop();
    },
    send: (message) =>
      new Promise((resolve, reject) => {
        if (!link?.open) return reject(new Refusal('offline'));
        const settle = (outcome: string | Refusal): void => {
          clearTimeout(deadline);
          unsubscribe();
          if (outcome instanceof Refusal) reject(outcome);
          else resolve(outcome);
        };
        const deadline = setTimeout(() => {
          settle(new Refusal('unavailable'));
          drop();
        }, ANSWER_WITHIN_MS);
        const unsubscribe = subscribe((event) => {
          if (event.type === 'closed') settle(new Refusal('offline'));
          if (event.type === 'ack' && event.clientId === message.clientId) settle(event.id);
          if (event.type === 'error' && event.clientId === message.clientId) settle(new Refusal(event.reason, event));
        });
        write({ type: 'send', ...message });
      }),
  };
}
