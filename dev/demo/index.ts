import { inTurn, rows, type Database, type Db } from '@lukoshko/server/db/database';
import { sql } from 'drizzle-orm';
import type { DevServer } from '../server/create';
import { recall, remember } from '../server/memory';
import { loadCatalogue, relist } from './catalogue';
import { loadContent } from './content';
import { attachGalleries, drawGalleries } from './galleries';
import { loadHistory } from './history';
import { loadPromotions } from './promotions';

async function isInUse(db: Db): Promise<boolean> {
  const tables = ['products', 'categories', 'stores', 'profiles', 'staff'].map(
    (name) => sql`select from ${sql.identifier(name)}`,
  );
  return (await rows(db, sql`${sql.join(tables, sql` union all `)} limit 1`)).length > 0;
}

/** Empties a database whose load was interrupted. It was empty before the load, and has not been served since. */
async function clearUnfinished(db: Db): Promise<void> {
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

// Servers that start together take turns, so that none mistakes a load under way for an interrupted one.
export function clearUnfinishedDemo(db: Database): Promise<void> {
  return inTurn(db, 'demo', () => clearUnfinished(db));
}

/** Fills an empty database with the demo shop, and leaves any other alone. */
export function loadDemo(server: DevServer, onStart?: () => void): Promise<void> {
  const { shop } = server;
  return inTurn(shop.db, 'demo', async () => {
    await clearUnfinished(shop.db);
    if (await isInUse(shop.db)) return;

    onStart?.();
    await remember(shop.db, 'demo', 'loading');
    const catalogue = await loadCatalogue(shop);
    await loadContent(shop);
    await loadPromotions(shop, catalogue.goods);
    // Both are slow, and drawing runs on other threads.
    const [galleries] = await Promise.all([drawGalleries(shop, catalogue.goods), loadHistory(server, catalogue)]);
    await attachGalleries(shop, galleries);
    await relist(shop, catalogue.goods);
    await remember(shop.db, 'demo', 'loaded');
  });
}
