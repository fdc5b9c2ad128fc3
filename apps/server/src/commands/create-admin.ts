import { email, text } from '@lukoshko/core';
import { z } from 'zod';
import { audit } from '../api/team/audit';
import { staff } from '../api/team/tables';
import { openDatabase, transaction } from '../db/database';
import { found } from '../db/errors';
import { createLog } from '../runtime/log';
import { settingsOrExit, shopSettings } from '../settings';

const [address, ...words] = process.argv.slice(2);
const given = z
  .object({ email, name: text(80) })
  .safeParse({ email: address, name: words.join(' ') || 'Администратор' }).data;
if (!given) {
  process.stderr.write('Usage: npm run create-admin -- EMAIL [NAME]\n');
  process.exit(2);
}

const db = await openDatabase(settingsOrExit(shopSettings), createLog('warn'));
const rights = { role: 'admin', storeId: null, disabled: false } as const;
await transaction(db, async (tx) => {
  // An existing employee is promoted, which lets a shop that has locked itself out back in.
  const admin = found(
    await tx
      .insert(staff)
      .values({ ...given, ...rights })
      .onConflictDoUpdate({ target: staff.email, set: rights })
      .returning(),
  );
  await audit({ clock: { now: () => new Date() } }, tx, {
    actorId: null,
    action: 'staff_change',
    subjectId: admin.id,
    details: rights,
  });
});
await db.$client.end();
process.stdout.write(`${given.email} is an admin, and signs in at /office with a code sent by e-mail.\n`);
