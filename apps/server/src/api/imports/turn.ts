import pg from 'pg';
import type { ShopSettings } from '../../settings';
import type { Shop } from '../../shop';

/** The part of a shop that an import needs, which the command can make without a server. */
export type Importer = Pick<Shop, 'db' | 'clock' | 'files'> & { settings: ShopSettings };

/**
 * Runs imports one at a time, across processes. Each has a connection of its own for its temporary tables, outside
 * the pool, so that waiting for a turn takes nothing from shoppers.
 */
export async function inTurn<Result>(shop: Importer, work: (session: pg.Client) => Promise<Result>): Promise<Result> {
  const session = new pg.Client({ connectionString: shop.settings.DATABASE_URL, keepAlive: true });
  // The next query reports a lost connection.
  session.on('error', () => undefined);
  await session.connect();
  try {
    await session.query(
      `set jit = off; set work_mem = '32MB'; set temp_buffers = '32MB'; set cursor_tuple_fraction = 1`,
    );
    await session.query(`select pg_advisory_lock(hashtext('imports'))`);
    return await work(session);
  } finally {
    // This frees the lock and drops the tables.
    await session.end();
  }
}
