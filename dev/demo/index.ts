import { refreshListing } from '@lukoshko/server/api/listing/refresh';
import { rows, transaction, type Db } from '@lukoshko/server/db/database';
import { sql } from 'drizzle-orm';
import type { DevServer } from '../server/create';
import { recall, remember } from '../server/memory';
import { loadCatalogue } from './catalogue';
import { loadContent } from './content';
import { loadPromotions } from './promotions';

async function isInUse(db: Db): Promise<boolean> {
  const tables = ['products', 'categories', 'stores', 'profiles', 'staff'].map(
    (name) => sql`select from ${sql.identifier(name)}`,
  );
  return (await rows(db, sql`${sql.join(tables, sql` union all `)} limit 1`)).length > 0;
}

/** Empties a database whose load was interrupted. It was empty before the load, and has not been served since. */
export async function clearUnfinishedDemo(db: Db): Promise<void> {
  if ((await recall(db)).demo !== 'loading') return;
  if ((await rows(db, sql`select from products where external_id is not null limit 1`)).length > 0)
    throw new Error(
      'This database holds half a demo shop beside imported goods: drop it, or set DATABASE_URL to another.',
    );
  const tables = await rows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const names = tables.map(({ name }) => sql.identifier(name));
  await db.execute(sql`truncate dev.memory, pgboss.job, ${sql.join(names, sql`, `)} restart identity`);
}

/** Fills an empty database with the demo shop, and leaves any other alone. */
export async function loadDemo(server: DevServer): Promise<void> {
  const { shop } = server;
  await clearUnfinishedDemo(shop.db);
  if (await isInUse(shop.db)) return;

  await remember(shop.db, 'demo', 'loading');
  const [catalogue] = await Promise.all([loadCatalogue(shop), loadContent(shop)]);
  await loadPromotions(shop, catalogue.goods);
  const productIds = catalogue.goods.map(({ id }) => id);
  await transaction(shop.db, (tx) => refreshListing(tx, productIds, shop.clock.now()));
  await shop.db.execute(sql`analyze`);
  await remember(shop.db, 'demo', 'loaded');
}
