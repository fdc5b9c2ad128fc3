import { DAY, isRefusal, later, type Refusal } from '@lukoshko/core';
import { isImportRunning } from '@lukoshko/core/staff';
import { and, eq, inArray, isNotNull, lt, notInArray } from 'drizzle-orm';
import type pg from 'pg';
import { transaction } from '../../db/database';
import { isConnectionLoss } from '../../db/errors';
import type { Job } from '../../runtime/jobs';
import type { Shop } from '../../shop';
import { pathInside } from './folders';
import { recordOutcome, type RefusalDetails } from './outcome';
import { queuePictures } from './pictures/remote';
import { exchangeSessions, imports } from './tables';
import { inTurn } from './turn';

type Run = typeof imports.$inferSelect;

const INTERRUPTED = 'Загрузка прервалась, часть товаров могла обновиться. Загрузите файлы ещё раз: повтор безопасен';
const MAX_TRIES = 5;
const KEPT_DAYS = { waiting: 1, history: 90 };
export const WAITING = ['draft', 'needs_price_type', 'ready'] as const;

function verdictOf({ details, message }: Refusal): Partial<Run> {
  const { file, line, priceTypes } = (details ?? {}) as RefusalDetails;
  if (priceTypes) return { status: 'needs_price_type', priceTypes, report: null };
  return { status: 'refused', failure: file ? `${message} (${file}${line ? `, строка ${line}` : ''})` : message };
}

async function perform(shop: Shop, session: pg.Client, run: Run): Promise<void> {
  // Loaded on first use, to keep an idle server small.
  const [{ runImport }, { unpackBeside }] = await Promise.all([import('./pipeline/run'), import('./readers/files')]);
  const folder = shop.files.pathOf(run.folder ?? '');
  const unattended = run.origin === 'exchange';
  const named = run.fileNames.map((name) => pathInside(folder, name));
  const dryRun = run.status === 'checking';

  let shown = 0;
  let showing: Promise<unknown> = Promise.resolve();
  function onProgress(reached: number): void {
    if (reached < shown + 2) return;
    const update = shop.db
      .update(imports)
      .set({ percent: (shown = Math.floor(reached)) })
      .where(eq(imports.id, run.id));
    showing = showing.then(() => update).catch(() => undefined);
  }

  const paths = unattended ? await unpackBeside(folder, named) : named;
  const { supplier, priceType, createdAt: receivedAt } = run;
  const outcome = await runImport(shop, session, {
    paths,
    supplier,
    priceType,
    unattended,
    dryRun,
    receivedAt,
    onProgress,
  });
  await showing;
  await transaction(shop.db, (tx) => recordOutcome(shop, tx, run, dryRun ? 'ready' : 'done', outcome));
  if (!dryRun) await queuePictures(shop);
}

/** Previews or applies an import, as its status asks. */
export const importJob: Job<{ importId: string }> = {
  name: 'import',
  timeoutSeconds: 300,
  run: (shop, { importId }) =>
    inTurn(shop, async (session) => {
      // Read in turn: a job that was taken for dead and repeated finds the work already done.
      const [run] = await shop.db.select().from(imports).where(eq(imports.id, importId));
      if (!run || !isImportRunning(run.status)) return;
      const set = (fields: Partial<Run>): Promise<unknown> =>
        shop.db.update(imports).set(fields).where(eq(imports.id, importId));
      try {
        if (run.tries === MAX_TRIES) throw new Error('An import was cut short every time');
        await set({ tries: run.tries + 1 });
        await perform(shop, session, run);
      } catch (err) {
        if (isConnectionLoss(err)) throw err;
        if (!isRefusal(err)) shop.log.error({ err }, 'import failed');
        await set(isRefusal(err) ? verdictOf(err) : { status: 'refused', failure: INTERRUPTED });
      }
    }),
};

/** Drops imports that nobody came back to, the files of finished ones, and old history. */
export async function tidyImports({ db, clock, files }: Shop): Promise<void> {
  const olderThan = (days: number): ReturnType<typeof lt> => lt(imports.createdAt, later(clock.now(), -days * DAY));
  await db
    .update(imports)
    .set({ status: 'cancelled' })
    .where(and(inArray(imports.status, WAITING), olderThan(KEPT_DAYS.waiting)));

  const inUse = db
    .select({ folder: imports.folder })
    .from(imports)
    .where(and(isNotNull(imports.folder), notInArray(imports.status, ['done', 'refused', 'cancelled'])))
    .union(db.select({ folder: exchangeSessions.folder }).from(exchangeSessions));
  const unused = await db
    .selectDistinct({ folder: imports.folder })
    .from(imports)
    .where(notInArray(imports.folder, inUse));
  for (const { folder } of unused) {
    if (!folder) continue;
    await files.remove(folder);
    await db.update(imports).set({ folder: null }).where(eq(imports.folder, folder));
  }
  await db.delete(imports).where(olderThan(KEPT_DAYS.history));
}
