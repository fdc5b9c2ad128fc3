import type { RoomKind } from '@lukoshko/core';
import { sql, type SQL } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { rows, type Db } from '../db/database';

/** Enough of a room to tell who its members are. */
export interface RoomRef {
  id: string;
  kind: RoomKind;
  ownerId: string | null;
}

/** Events carry ids, never content: a listener reads what it needs, and a payload must stay under 8,000 bytes. */
export type LiveEvent =
  | { topic: 'notice'; profileIds: string[] }
  /** Notices were put in many inboxes at once. */
  | { topic: 'campaign' }
  /** A message was sent, or was hidden or restored. */
  | { topic: 'message' | 'report'; room: RoomRef; messageId: string }
  /** Something that only staff see has changed in a room. */
  | { topic: 'room'; room: RoomRef }
  | { topic: 'order'; orderId: string; profileId: string | null; storeId: string | null }
  | { topic: 'session_ended'; sessionId: string }
  /** This process lost the database for a while, and may have missed events. */
  | { topic: 'gap' };

export interface Events {
  subscribe(listener: (event: LiveEvent) => void): () => void;
  close(): Promise<void>;
}

const CHANNEL = 'live';
const RECONNECT_MS = 500;

/** `publish` as an expression, to share another statement's round trip. */
export function publishing(event: LiveEvent): SQL {
  return sql`pg_notify(${CHANNEL}, ${JSON.stringify(event)})`;
}

/** Tells every server process, once the transaction has committed. */
export async function publish(db: Db, event: LiveEvent): Promise<void> {
  await rows(db, sql`select ${publishing(event)}`);
}

export async function listenForEvents(connectionString: string, log: Logger): Promise<Events> {
  const listeners = new Set<(event: LiveEvent) => void>();
  const emit = (event: LiveEvent): void => listeners.forEach((listener) => listener(event));
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function open(): Promise<void> {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    client.on('error', (err) => log.warn({ err }, 'event connection lost'));
    client.on('notification', ({ payload = '' }) => emit(JSON.parse(payload) as LiveEvent));
    // A failed attempt ends too, which schedules the next.
    client.once('end', () => {
      if (!closed) retry = setTimeout(reopen, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reopen(): void {
    open().then(
      () => emit({ topic: 'gap' }),
      (err: unknown) => log.warn({ err }, 'event connection refused'),
    );
  }

  await open();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
