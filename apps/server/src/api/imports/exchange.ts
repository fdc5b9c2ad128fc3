import { Refusal, type ParsedInput } from '@lukoshko/core';
import { importRoutes, isImportRunning } from '@lukoshko/core/staff';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import { KEY_COOKIE, keyFrom1c } from '../../http/dialect-1c';
import type { Shop } from '../../shop';
import { isNameClash, MAX_FOLDER_BYTES, newFolder, pathInside } from './folders';
import { importJob } from './job';
import { importById } from './queries';
import { exchangeSessions, imports } from './tables';

type Session = typeof exchangeSessions.$inferSelect;
type Step = ParsedInput<typeof importRoutes.askExchange> & { caller: { id: string }; request: FastifyRequest };

const PART_BYTES = importRoutes.sendExchangeFile.upload.maxBytes;
// 1C asks again the moment it hears "progress", so the answer is held back a little.
const [POLLS, POLL_MS] = [10, 200];

async function lockSession(tx: Tx, keyId: string): Promise<Session> {
  return found(
    await tx
      .insert(exchangeSessions)
      .values({ keyId, folder: newFolder() })
      .onConflictDoUpdate({ target: exchangeSessions.keyId, set: { keyId } })
      .returning(),
  );
}

async function begin({ db, files }: Shop, keyId: string): Promise<void> {
  const [last] = await db.delete(exchangeSessions).where(eq(exchangeSessions.keyId, keyId)).returning();
  // A folder that imports refer to is removed when they have finished.
  if (last && (await db.$count(imports, eq(imports.folder, last.folder))) === 0) await files.remove(last.folder);
}

async function bodyOf({ raw, headers }: FastifyRequest): Promise<Buffer> {
  if (Number(headers['content-length']) > PART_BYTES) throw new Refusal('too_large');
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
    if ((size += chunk.length) > PART_BYTES) throw new Refusal('too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function receive(shop: Shop, keyId: string, name: string, part: Buffer): Promise<void> {
  return transaction(shop.db, async (tx) => {
    const { folder, bytes, closedNames } = await lockSession(tx, keyId);
    if (bytes + part.length > MAX_FOLDER_BYTES) throw new Refusal('import_too_large');
    const file = pathInside(shop.files.pathOf(folder), name);
    try {
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, part, { flag: closedNames.includes(name) ? 'w' : 'a' });
    } catch (error) {
      throw isNameClash(error) ? new Refusal('import_bad_path') : error;
    }
    await tx
      .update(exchangeSessions)
      .set({ bytes: bytes + part.length, importIds: [], closedNames: closedNames.filter((other) => other !== name) })
      .where(eq(exchangeSessions.keyId, keyId));
  });
}

/** The import of this file: a new one, or the one that 1C is asking about again. */
function importOf(shop: Shop, keyId: string, name: string): Promise<string> {
  return transaction(shop.db, async (tx) => {
    const { folder, importIds, closedNames } = await lockSession(tx, keyId);
    const [known] = await tx
      .select({ id: imports.id })
      .from(imports)
      .where(and(inArray(imports.id, importIds), arrayContains(imports.fileNames, [name])));
    if (known) return known.id;

    pathInside(folder, name);
    await mkdir(shop.files.pathOf(folder), { recursive: true });
    const entry = { actorId: keyId, folder, fileNames: [name], createdAt: shop.clock.now() };
    const { id } = found(
      await tx
        .insert(imports)
        .values({ ...entry, origin: 'exchange', status: 'applying' })
        .returning(),
    );
    await tx
      .update(exchangeSessions)
      .set({ importIds: [...importIds, id], closedNames: [...closedNames, name] })
      .where(eq(exchangeSessions.keyId, keyId));
    await shop.jobs.add(tx, importJob, { importId: id });
    return id;
  });
}

async function verdictOn(shop: Shop, importId: string): Promise<string> {
  for (let poll = 1; ; poll += 1) {
    const { status, percent, failure } = await importById(shop.db, importId);
    if (status === 'done') return 'success';
    if (failure) return `failure\n${failure}`;
    if (!isImportRunning(status)) throw new Refusal('import_price_type_needed');
    if (poll === POLLS) return `progress\nОбработано ${percent}%`;
    await pause(POLL_MS);
  }
}

/** One request of 1C's catalogue exchange. */
export async function exchangeStep(shop: Shop, { query, caller, request }: Step): Promise<string> {
  const { type, mode, filename = '' } = query;
  if (type !== 'catalog') throw new Refusal('exchange_unsupported');
  switch (mode) {
    case 'checkauth':
      return `success\n${KEY_COOKIE}\n${keyFrom1c(request) ?? request.headers.authorization?.split(' ')[1]}`;
    case 'init':
      await begin(shop, caller.id);
      return `zip=yes\nfile_limit=${PART_BYTES}`;
    case 'file':
      await receive(shop, caller.id, filename, await bodyOf(request));
      return 'success';
    case 'import':
      return verdictOn(shop, await importOf(shop, caller.id, filename));
    // Goods that an exchange left out are hidden only when a manager agrees.
    case 'deactivate':
    case 'complete':
      return 'success';
    default:
      throw new Refusal('exchange_unsupported');
  }
}
