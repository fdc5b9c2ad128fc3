import { keyForm } from '@lukoshko/core/staff';
import { desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { transaction } from '../../db/database';
import { found } from '../../db/errors';
import { tokenHash } from '../../runtime/secrets';
import type { Shop } from '../../shop';
import { apiKeys } from '../auth/tables';
import { recordEditor } from '../editors/records';
import { audit } from './audit';

export const keyEditor = recordEditor({
  table: apiKeys,
  form: keyForm.safeExtend({ key: z.string() }),
  searchIn: [apiKeys.title],
  order: [sql`revoked_at is not null`, desc(apiKeys.createdAt)],
  audit: { action: 'key_change', details: ({ role, storeId }) => ({ role, storeId }) },
  prepare: async ({ shop, form }) => ({
    hash: tokenHash(form.key),
    storeId: form.role === 'till' ? form.storeId : null,
    createdAt: shop.clock.now(),
  }),
});

/** The row stays, so that the audit log can still name the key. */
export function revokeKey(shop: Shop, actorId: string, id: string): Promise<void> {
  return transaction(shop.db, async (tx) => {
    const { role, storeId, revokedAt } = found(await tx.select().from(apiKeys).where(eq(apiKeys.id, id)).for('update'));
    if (revokedAt) return;
    await tx.update(apiKeys).set({ revokedAt: shop.clock.now() }).where(eq(apiKeys.id, id));
    await audit(shop, tx, {
      actorId,
      action: 'key_change',
      subjectId: id,
      details: { change: 'revoked', role, storeId },
    });
  });
}
