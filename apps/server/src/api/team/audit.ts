import type { AuditAction } from '@lukoshko/core/staff';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop';
import { auditLog } from './tables';

interface Deed {
  actorId: string | null;
  action: AuditAction;
  subjectId?: string;
  /** Ids and figures only. The log outlives accounts, so it holds nothing that names a customer. */
  details?: (typeof auditLog.$inferInsert)['details'];
}

export async function audit({ clock }: Pick<Shop, 'clock'>, db: Db, { details = {}, ...deed }: Deed): Promise<void> {
  await db.insert(auditLog).values({ ...deed, details, createdAt: clock.now() });
}
