import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_FOLDER } from '../paths';
import type { ShopSettings } from '../settings';
import { isDeadlock } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A connection inside a transaction. Functions that must be part of one ask for this type. */
export type Tx = NodePgDatabase & { $client: pg.PoolClient };
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const casing = 'snake_case';
const DEADLOCK_TRIES = 3;

export async function openDatabase(
  settings: Pick<ShopSettings, 'DATABASE_URL' | 'DATABASE_POOL'>,
  log: Logger,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL,
    connectionTimeoutMillis: 10_000,
    // A connection carries its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // Lets a transaction send a statement before the previous one has returned; see awaitPipelined.
    pipeline: true,
    // Compiling takes longer than any of our queries.
    options: '-c jit=off',
  });
  // Without these, a cut connection would end the process; the query under way gets the error too.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));

  const db = drizzle(pool, { casing });
  await inTurn(db, 'migrations', (own) => migrate(own, { migrationsFolder: MIGRATIONS_FOLDER }));
  return db;
}

/** Makes processes that start together take turns at a named piece of work. It is given the lock's own connection. */
export async function inTurn(db: Database, name: string, act: (own: Db) => Promise<void>): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    await act(drizzle(client, { casing }));
  } finally {
    client.release(true);
  }
}

const onConnection = new WeakMap<pg.PoolClient, Tx>();

/**
 * Runs one business act. Take locks in this order: profile, card, order, gift cards, stock, listing.
 * `act` must use only `tx` (waiting for a second connection can starve the pool) and may be run again after a deadlock.
 */
export async function transaction<Result>(db: Database, act: (tx: Tx) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const client = await db.$client.connect();
    const tx = onConnection.get(client) ?? drizzle(client, { casing });
    onConnection.set(client, tx);
    let broken = false;
    try {
      await client.query('begin');
      const result = await act(tx);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      if (attempt === DEADLOCK_TRIES || !isDeadlock(error)) throw error;
    } finally {
      client.release(broken);
    }
  }
}

/**
 * Awaits operations that were started together on one transaction, so that their statements share a round trip.
 * PostgreSQL runs statements in the order sent. Unlike Promise.all, this rejects only after every operation has settled,
 * so none can send a statement after the rollback.
 */
export async function awaitPipelined<Operations extends unknown[] | []>(
  operations: Operations,
): Promise<{ [Index in keyof Operations]: Awaited<Operations[Index]> }> {
  const failure = (await Promise.allSettled<unknown>(operations)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return Promise.all(operations);
}

const dialect = new PgDialect({ casing });
const statementNames = new Map<string, string>();
// Filters combine into many shapes, and each prepared one costs memory on every connection.
const MAX_PREPARED = 400;

/** Runs hand-written SQL as a prepared statement: for hot paths, and for what the query builder says badly. */
export async function rows<Row extends object>(db: Db, query: SQL): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
    statementNames.set(text, `s${statementNames.size}`);
  return (await db.$client.query<Row>({ name: statementNames.get(text), text, values })).rows;
}

/** Makes several writes and a last statement one round trip. None of them sees what the others write. */
export function together(writes: SQL[], last: SQL): SQL {
  const named = writes.map((write, place) => sql`${sql.raw(`write${place}`)} as (${write})`);
  return sql`with ${sql.join(named, sql`, `)} ${last}`;
}

/** An array as one parameter, as in `id = any(${array(ids)})`. */
export function array(values: readonly unknown[]): SQLWrapper {
  return sql.param(values);
}
