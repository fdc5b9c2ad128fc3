import { findDiscrepancies } from '../api/card/reconcile';
import { openDatabase } from '../db/database';
import { createLog } from '../runtime/log';
import { settingsOrExit, shopSettings } from '../settings';

const db = await openDatabase(settingsOrExit(shopSettings), createLog('warn'));
const discrepancies = await findDiscrepancies(db);
await db.$client.end();

for (const { figure, subject, stored, expected } of discrepancies) {
  process.stdout.write(`${figure} of ${subject}: stored ${stored}, expected ${expected}\n`);
}
if (discrepancies.length > 0) {
  process.stdout.write(`Mismatches: ${discrepancies.length}. Nothing was changed.\n`);
  process.exitCode = 1;
} else {
  process.stdout.write('Cards, holds, gift cards and reservations agree with their ledgers and open orders.\n');
}
