import { ONLINE, Refusal } from '@lukoshko/core';
import type { ImportProblem, ImportReport } from '@lukoshko/core/staff';
import { sql } from 'drizzle-orm';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type pg from 'pg';
import { transaction, type Tx } from '../../../db/database';
import { categories as categoryTable } from '../../catalogue/tables';
import { attachLocalPictures } from '../pictures/local';
import { Contents, idOf } from '../readers/contents';
import { gatherFiles, readRows } from '../readers/files';
import { oneLine } from '../readers/text';
import { warehouses } from '../tables';
import type { Importer } from '../turn';
import { writeChanges } from './bulk';
import { planCategories } from './categories';
import { goodsOf, titleOf } from './goods';
import { firstSeen, handoversSince, statedDate, type Handovers } from './handovers';
import { changesAnything, planGoods } from './plan';
import { addToReport, emptyReport } from './report';
import { Staging } from './staging';
import { loadStored } from './stored';
import { planTerms, writeTerms } from './terms';
import { writePlans } from './write';

export interface Task {
  /** Files, folders and archives. */
  paths: string[];
  supplier: string | null;
  priceType: string | null;
  unattended: boolean;
  dryRun: boolean;
  receivedAt: Date;
  onProgress(percent: number): void;
}

export interface Outcome {
  report: ImportReport;
  problems: ImportProblem[];
  sources: string[];
  fingerprint: string;
  /** Null when the files say that they hold only changes. */
  missingIds: string[] | null;
}

/** Where the progress bar stands once the files are read, and once the goods are in. Pictures take the rest. */
const [READ, APPLIED] = [35, 95];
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

async function applyStaged(
  { db, clock }: Importer,
  task: Task,
  { contents, staging, handovers }: { contents: Contents; staging: Staging; handovers: Handovers },
): Promise<ImportReport> {
  const terms = await planTerms(db, contents, task);
  const categories = await transaction(db, async (tx) => {
    if (task.dryRun) return planCategories(tx, contents);
    // A manager's change to the tree comes wholly before or after this one.
    await tx.execute(sql`lock table categories in share row exclusive mode`);
    const tree = await planCategories(tx, contents);
    await writeChanges(tx, categoryTable, tree.changes);
    await writeTerms(tx, terms);
    await writeWarehouses(tx, contents);
    return tree;
  });
  const locations = new Map((await db.select().from(warehouses)).map((row) => [row.externalId, row.location]));
  const rules = { categories, locations };
  const reference = { contents, categories, terms: terms.titles, priceTypeKey: terms.priceType?.key };
  const report = emptyReport(contents, terms.priceType?.title || null);

  let rowsDone = 0;
  let analyseAt = BULK_PRODUCTS;
  for await (const staged of staging.products()) {
    const batch = staged.flatMap((product) => goodsOf(product, reference) ?? []);
    // A first look takes no locks, so goods that haven't changed cost the shop nothing.
    const seen = await loadStored(db, batch, handovers, false);
    const plans = batch.map((goods) => planGoods(goods, seen, rules));
    const changing = plans.filter(changesAnything).map(({ goods }) => goods);
    for (const plan of plans) addToReport(report, plan);
    for (const { id } of changing) report[id ? 'changed' : 'added'] += 1;
    for (const { rows } of staged) rowsDone += rows.length;
    task.onProgress(READ + ((APPLIED - READ) * rowsDone) / staging.count);
    if (task.dryRun || changing.length === 0) continue;

    await transaction(db, async (tx) => {
      const locked = await loadStored(tx, changing, handovers, true);
      const final = changing.map((goods) => planGoods(goods, locked, rules));
      await writePlans(tx, final, clock.now());
    });
    // Query plans made for small tables would read the growing ones whole for every batch.
    if (report.added >= analyseAt) {
      await db.$client.query(`set local default_statistics_target = 5; analyze (skip_locked) ${BULK_TABLES}`);
      analyseAt *= 3;
    }
  }
  return { ...report, skipped: contents.skipped.count, warnings: contents.warnings.count };
}

/** Variants on sale, from the files' own sources, that the files don't list. A catalogue alone lists whole products. */
async function missingVariants(session: pg.Client, sources: string[], { hasOffers }: Staging): Promise<string[]> {
  const { rows } = await session.query<{ id: string }>(
    `select v.id from variants v join products p on p.id = v.product_id
     where split_part(v.external_id, ':', 1) = any($1) and v.price is not null and not v.hidden and not p.hidden
       and not exists (select from staged where ${hasOffers ? 'variant_key = v' : 'product_key = p'}.external_id)
     order by v.seq`,
    [sources],
  );
  return rows.map(({ id }) => id);
}

const inFileOrder = (problems: ImportProblem[]): ImportProblem[] =>
  problems.sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line);

/** Reads all the files, and only then changes the shop. A refusal comes before any change. */
export async function runImport(shop: Importer, session: pg.Client, task: Task): Promise<Outcome> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'lukoshko-import-'));
  try {
    const files = await gatherFiles(task.paths, scratch);
    const contents = new Contents(task.supplier);
    const staging = await Staging.open(session);
    for (const [index, file] of files.entries()) {
      const onShare = (share: number): void => task.onProgress((READ * (index + share)) / files.length);
      await readRows(file, contents, (row) => staging.add(row, index), onShare);
    }
    const { categories, terms, warehouses: named, skipped, warnings } = contents;
    if (staging.count + skipped.count + categories.size + terms.size + named.size === 0 && !task.unattended)
      throw new Refusal('import_empty');
    const fingerprint = await staging.close();
    await staging.dropRepeats((row) => contents.note(row, 'repeated', titleOf(row), row.offer?.sku));

    const madeAt =
      (await statedDate(session, contents.stockDates, shop.settings.SHOP_TIME_ZONE)) ??
      (await firstSeen(shop.db, fingerprint)) ??
      task.receivedAt;
    const handovers = await handoversSince(session, madeAt, shop.clock.now());
    const report = await applyStaged(shop, task, { contents, staging, handovers });
    if (!task.dryRun) {
      if (report.added + report.changed >= BULK_PRODUCTS) await session.query(`vacuum (analyze) ${BULK_TABLES}`);
      await attachLocalPictures(shop, session, [...new Set(files.map((file) => path.dirname(file)))]);
    }

    const sources = [...contents.sources];
    const isPartial = contents.changesOnly || report.products === 0;
    return {
      report,
      problems: [...inFileOrder(skipped.listed), ...inFileOrder(warnings.listed)],
      sources,
      fingerprint,
      missingIds: isPartial ? null : await missingVariants(session, sources, staging),
    };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
