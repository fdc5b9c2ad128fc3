import type { AuditAction, AuditEntry } from '@lukoshko/core/staff';
import { transaction, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { refreshListing } from '../listing/refresh';
import { audit } from '../team/audit';

export interface GoodsEdit {
  tx: Tx;
  /** Writes to the audit log in the editor's name. */
  record(action: AuditAction, productId: string | undefined, details: AuditEntry['details']): Promise<void>;
}

/** Runs an employee's edit of these products, and brings their listing up to date in the same transaction. */
export function editGoods(
  shop: Shop,
  editor: { id: string },
  productIds: string[],
  act: (edit: GoodsEdit) => Promise<void>,
): Promise<void> {
  return transaction(shop.db, async (tx) => {
    await act({
      tx,
      record: (action, subjectId, details) => audit(shop, tx, { actorId: editor.id, action, subjectId, details }),
    });
    await refreshListing(tx, productIds, shop.clock.now());
  });
}
