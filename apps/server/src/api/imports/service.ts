import type { MultipartFile } from '@fastify/multipart';
import { Refusal } from '@lukoshko/core';
import type { ImportStatus } from '@lukoshko/core/staff';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { array, rows, transaction, type Db } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { refreshListing } from '../listing/refresh';
import { audit } from '../team/audit';
import { newFolder, pathInside } from './folders';
import { importJob, WAITING } from './job';
import { imports } from './tables';

type Run = typeof imports.$inferSelect;

const MAX_FILES = 100;
const HIDE_BATCH = 1000;

async function runAt(db: Db, id: string, steps: readonly ImportStatus[]): Promise<Run> {
  const run = found(await db.select().from(imports).where(eq(imports.id, id)).for('no key update'));
  if (!steps.includes(run.status)) throw new Refusal('import_wrong_step');
  return run;
}

export async function createImport(shop: Shop, actorId: string, supplier?: string | null): Promise<string> {
  const entry = { actorId, supplier, folder: newFolder(), createdAt: shop.clock.now() };
  return found(
    await shop.db
      .insert(imports)
      .values({ ...entry, origin: 'office', status: 'draft' })
      .returning(),
  ).id;
}

export async function addFile(shop: Shop, id: string, upload: MultipartFile): Promise<void> {
  const folder = shop.files.pathOf((await runAt(shop.db, id, ['draft'])).folder ?? '');
  const name = path.win32.basename(upload.filename ?? '');
  const target = pathInside(folder, name);
  const draft = path.join(folder, `.${randomUUID()}`);
  await mkdir(folder, { recursive: true });
  try {
    // A stream that has already failed would never end the pipeline.
    if (upload.file.destroyed) throw new Refusal('import_broken');
    await pipeline(upload.file, createWriteStream(draft)).catch((error: NodeJS.ErrnoException) => {
      // A fault of the disk is ours; any other is a form that was cut short.
      throw error.syscall ? error : new Refusal('import_broken');
    });
    if (upload.file.truncated) throw new Refusal('too_large');
    await transaction(shop.db, async (tx) => {
      const { fileNames } = await runAt(tx, id, ['draft']);
      if (fileNames.includes(name)) throw new Refusal('import_repeated_file');
      if (fileNames.length === MAX_FILES) throw new Refusal('import_too_many_files');
      await rename(draft, target);
      await tx
        .update(imports)
        .set({ fileNames: [...fileNames, name] })
        .where(eq(imports.id, id));
    });
  } finally {
    await rm(draft, { force: true });
  }
}

function start(shop: Shop, id: string, from: readonly ImportStatus[], fields: Partial<Run>): Promise<void> {
  return transaction(shop.db, async (tx) => {
    await runAt(tx, id, from);
    await tx
      .update(imports)
      .set({ ...fields, percent: 0, tries: 0 })
      .where(eq(imports.id, id));
    await shop.jobs.add(tx, importJob, { importId: id });
  });
}

export const previewImport = (shop: Shop, id: string, priceType?: string | null): Promise<void> =>
  start(shop, id, WAITING, { status: 'checking', priceType });

export const applyImport = (shop: Shop, id: string, actorId: string): Promise<void> =>
  start(shop, id, ['ready'], { status: 'applying', actorId });

export function cancelImport(shop: Shop, id: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    await runAt(tx, id, WAITING);
    await tx.update(imports).set({ status: 'cancelled', missingIds: [] }).where(eq(imports.id, id));
  });
}

export async function hideMissing(shop: Shop, id: string, actorId: string): Promise<void> {
  const { missingIds } = await runAt(shop.db, id, ['done']);
  for (let first = 0; first < missingIds.length; first += HIDE_BATCH) {
    await transaction(shop.db, async (tx) => {
      const hidden = await rows<{ productId: string }>(
        tx,
        sql`update variants set hidden = true, absent = true, edited_fields = array_remove(edited_fields, 'hidden')
            where id = any(${array(missingIds.slice(first, first + HIDE_BATCH))}) and not hidden
            returning product_id as "productId"`,
      );
      await refreshListing(
        tx,
        hidden.map(({ productId }) => productId),
        shop.clock.now(),
      );
      if (first + HIDE_BATCH < missingIds.length) return;
      await tx.update(imports).set({ missingIds: [] }).where(eq(imports.id, id));
      await audit(shop, tx, {
        actorId,
        action: 'import',
        subjectId: id,
        details: { hiddenVariants: missingIds.length },
      });
    });
  }
}
