import { isRefusal } from '@lukoshko/core';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { folderFiles } from '../adapters/folder-files';
import { describeOutcome, describeRefusal } from '../api/imports/english';
import { recordOutcome } from '../api/imports/outcome';
import { runImport, type Task } from '../api/imports/pipeline/run';
import { imports } from '../api/imports/tables';
import { inTurn } from '../api/imports/turn';
import { openDatabase, transaction } from '../db/database';
import { driverError, found } from '../db/errors';
import { localDatabaseUrl } from '../db/local-url';
import { createLog } from '../runtime/log';
import { settingsOrExit, shopSettings } from '../settings';

const USAGE = `Usage: npm run import -- [--price-type NAME] [--supplier NAME] [--dry-run] FILE…
A FILE is CommerceML, YML, XLSX or CSV, or a folder or a zip of them. See docs/imports.md.`;

function stop(message: string, code = 1): never {
  process.stderr.write(`${message}\n`);
  process.exit(code);
}

function readArguments(): Pick<Task, 'paths' | 'priceType' | 'supplier' | 'dryRun'> {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        'price-type': { type: 'string' },
        supplier: { type: 'string' },
        'dry-run': { type: 'boolean' },
        help: { type: 'boolean' },
      },
    });
    if (values.help || positionals.length === 0) stop(USAGE, values.help ? 0 : 2);
    return {
      // npm runs a script from the project's root, and says where it was called from.
      paths: positionals.map((name) => path.resolve(process.env.INIT_CWD ?? '', name)),
      priceType: values['price-type'] || null,
      supplier: values.supplier?.trim() || null,
      dryRun: values['dry-run'] ?? false,
    };
  } catch (error) {
    stop(`${(error as Error).message}\n${USAGE}`, 2);
  }
}

let shownAt = performance.now();
function onProgress(percent: number): void {
  const { isTTY } = process.stderr;
  if (performance.now() - shownAt < (isTTY ? 200 : 2000)) return;
  shownAt = performance.now();
  process.stderr.write(`${Math.floor(percent)}%${isTTY ? '\r' : '\n'}`);
}

const given = readArguments();
for (const file of given.paths) if (!existsSync(file)) stop(`There is no file or folder ${file}`);

const settings = settingsOrExit(
  shopSettings.extend({ DATABASE_URL: shopSettings.shape.DATABASE_URL.default(localDatabaseUrl) }),
);
// Without the user, the password and the options.
process.stdout.write(`Database: ${settings.DATABASE_URL.replace(/^.*@|^\w+:\/\/|\?.*$/g, '')}\n`);
const db = await openDatabase(settings, createLog('warn')).catch((error: unknown) =>
  stop(`The database can't be used (${String(driverError(error))}): set DATABASE_URL, or create it with npm run dev.`),
);
const shop = { db, settings, files: folderFiles(settings.FILES_FOLDER), clock: { now: () => new Date() } };
const receivedAt = shop.clock.now();

try {
  await inTurn(shop, async (session) => {
    const outcome = await runImport(shop, session, { ...given, unattended: false, receivedAt, onProgress });
    if (!given.dryRun) {
      const fileNames = given.paths.map((file) => path.basename(file));
      const entry = { origin: 'command', status: 'applying', supplier: given.supplier, createdAt: receivedAt } as const;
      await transaction(db, async (tx) => {
        const run = found(
          await tx
            .insert(imports)
            .values({ ...entry, fileNames })
            .returning(),
        );
        await recordOutcome(shop, tx, run, 'done', outcome);
      });
    }
    process.stdout.write(`${describeOutcome(outcome, given.dryRun)}\n`);
  });
} catch (error) {
  if (isRefusal(error)) stop(describeRefusal(error));
  stop(`The import stopped (${String(driverError(error))}). Running it again is safe, and finishes it.`);
}
await db.$client.end();
