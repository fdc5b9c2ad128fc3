import { Refusal } from '@lukoshko/core';
import type { ImportProblem, ImportReport } from '@lukoshko/core/staff';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type pg from 'pg';
import { attachLocalPictures } from '../pictures/local';
import { Contents } from '../readers/contents';
import { gatherFiles, readRows } from '../readers/files';
import type { Importer } from '../turn';
import { applyStaged } from './apply';
import { titleOf } from './goods';
import { firstSeen, handoversSince, statedDate } from './handovers';
import { Staging } from './staging';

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
    const handoversOf = await handoversSince(session, madeAt, shop.clock.now());
    const onShare = (share: number): void => task.onProgress(READ + (APPLIED - READ) * share);
    const report = await applyStaged(shop, { ...task, contents, staging, handoversOf, onShare });
    const folders = [...new Set(files.map((file) => path.dirname(file)))];
    if (!task.dryRun) await attachLocalPictures(shop, session, contents, folders);

    const sources = [...contents.sources];
    const isPartial = contents.changesOnly || report.products === 0;
    return {
      report: { ...report, skipped: skipped.count, warnings: warnings.count },
      problems: [...inFileOrder(skipped.listed), ...inFileOrder(warnings.listed)],
      sources,
      fingerprint,
      missingIds: isPartial ? null : await missingVariants(session, sources, staging),
    };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
