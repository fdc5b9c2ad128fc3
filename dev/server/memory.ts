import { rows, type Db } from '@lukoshko/server/db/database';
import { sql } from 'drizzle-orm';

/** What the dev server remembers about a database. It lives in a schema of its own, outside the migrations. */
interface Memory {
  demo?: 'loading' | 'loaded';
  clockOffset?: number;
}

async function prepare(db: Db): Promise<void> {
  // The lock is for several servers that start on one database.
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('dev.memory'));
        create schema if not exists dev;
        create table if not exists dev.memory (key text primary key, value jsonb)`,
  );
}

export async function recall(db: Db): Promise<Memory> {
  await prepare(db);
  const kept = await rows<{ key: string; value: unknown }>(db, sql`select key, value from dev.memory`);
  return Object.fromEntries(kept.map(({ key, value }) => [key, value]));
}

export async function remember<Key extends keyof Memory>(db: Db, key: Key, value: Memory[Key]): Promise<void> {
  await prepare(db);
  await db.execute(
    sql`insert into dev.memory values (${key}, ${JSON.stringify(value)}) on conflict (key) do update set value = excluded.value`,
  );
}
