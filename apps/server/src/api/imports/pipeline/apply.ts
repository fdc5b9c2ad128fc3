import { ONLINE } from '@lukoshko/core';
import type { ImportReport } from '@lukoshko/core/staff';
import { sql } from 'drizzle-orm';
import { transaction, type Database, type Tx } from '../../../db/database';
import { categories as categoryTable } from '../../catalogue/tables';
import { idOf, type Contents } from '../readers/contents';
import { oneLine } from '../readers/text';
import { warehouses } from '../tables';
import type { Importer } from '../turn';
import { writeChanges } from './bulk';
import { planCategories } from './categories';
import { goodsOf, type Goods } from './goods';
import type { Handovers, HandoversOfBatch } from './handovers';
import { changesAnything, planGoods, type Rules } from './plan';
import { addToReport, emptyReport } from './report';
import type { Staging } from './staging';
import { loadStored } from './stored';
import { planTerms, writeTerms, type Terms, type Wish } from './terms';
import { writePlans } from './write';

interface Work extends Wish {
  contents: Contents;
  staging: Staging;
  handoversOf: HandoversOfBatch;
  dryRun: boolean;
  onShare(share: number): void;
}

/** While PostgreSQL writes these, the next batch is being prepared. */
const WRITES_AT_ONCE = 2;
const BULK_PRODUCTS = 500;
const BULK_TABLES = 'products, variants, stock, listing, search_texts, import_pictures';

async function writeWarehouses(tx: Tx, contents: Contents): Promise<void> {
  const titles = new Map((await tx.select().from(warehouses)).map((row) => [row.externalId, row.title]));
  for (const [externalId, name = ''] of contents.warehouses) {
    const title = oneLine(name) || titles.get(externalId) || `Склад ${oneLine(idOf(externalId), 8)}`;
    if (title === titles.get(externalId)) continue;
    await tx
      .insert(warehouses)
      .values({ externalId, title, location: ONLINE })
      .onConflictDoUpdate({ target: warehouses.externalId, set: { title } });
  }
}

/** Writes what goods refer to: categories, terms and warehouses. */
function prepareRules(db: Database, { contents, dryRun }: Work, terms: Terms): Promise<Rules> {
  return transaction(db, async (tx) => {
    // A manager's change to the tree comes wholly before or after this one.
    if (!dryRun) await tx.execute(sql`lock table categories in share row exclusive mode`);
    const categories = await planCategories(tx, contents);
    if (!dryRun) {
      await writeChanges(tx, categoryTable, categories.changes);
      await writeTerms(tx, terms);
      await writeWarehouses(tx, contents);
    }
    const mapped = await tx.select().from(warehouses);
    return { categories, locations: new Map(mapped.map((row) => [row.externalId, row.location])) };
  });
}

function writeBatch({ db, clock }: Importer, batch: Goods[], handovers: Handovers, rules: Rules): Promise<void> {
  return transaction(db, async (tx) => {
    const locked = await loadStored(tx, batch, handovers, true);
    const plans = batch.map((goods) => planGoods(goods, locked, rules));
    await writePlans(tx, plans, clock.now());
  });
}

/** Goes through the staged goods, counting them and, unless it is a dry run, writing those that differ. */
export async function applyStaged(shop: Importer, work: Work): Promise<ImportReport> {
  const { db } = shop;
  const { contents, staging, dryRun } = work;
  const terms = await planTerms(db, contents, work);
  const rules = await prepareRules(db, work, terms);
  const reference = { contents, categories: rules.categories, terms: terms.titles, priceTypeKey: terms.priceType?.key };
  const report = emptyReport(contents, terms.priceType?.title || null);

  const writes: Promise<void>[] = [];
  let rowsDone = 0;
  let analyseAt = BULK_PRODUCTS;
  try {
    for await (const staged of staging.products()) {
      const batch = staged.flatMap((product) => goodsOf(product, reference) ?? []);
      const handovers = await work.handoversOf(batch.flatMap(({ offers }) => offers.map(({ key }) => key)));
      // A first look takes no locks, so goods that haven't changed cost the shop nothing.
      const seen = await loadStored(db, batch, handovers, false);
      const plans = batch.map((goods) => planGoods(goods, seen, rules));
      const changing = plans.filter(changesAnything).map(({ goods }) => goods);
      for (const plan of plans) addToReport(report, plan);
      for (const { id } of changing) report[id ? 'changed' : 'added'] += 1;
      for (const { rows } of staged) rowsDone += rows.length;
      work.onShare(rowsDone / staging.count);
      if (dryRun || changing.length === 0) continue;

      if (writes.length === WRITES_AT_ONCE) await writes.shift();
      const write = writeBatch(shop, changing, handovers, rules);
      // A failure is thrown when its turn comes to be awaited.
      write.catch(() => undefined);
      writes.push(write);
      if (report.added < analyseAt) continue;
      // Query plans made for small tables would read the growing ones whole for every batch.
      await Promise.all(writes);
      await db.$client.query(`set local default_statistics_target = 5; analyze (skip_locked) ${BULK_TABLES}`);
      analyseAt *= 3;
    }
    await Promise.all(writes);
  } finally {
    // Even after a failure, nothing may still be writing when the next import gets its turn.
    await Promise.allSettled(writes);
  }
  if (!dryRun && report.added + report.changed >= BULK_PRODUCTS)
    await db.$client.query(`vacuum (analyze) ${BULK_TABLES}`);
  return report;
}
