import { storeForm } from '@lukoshko/core/staff';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import { recordEditor, refusalAt } from '../editors/records';
import { isOpen } from '../orders/tables';
import { stores } from './tables';

export const storeEditor = recordEditor({
  table: stores,
  form: storeForm,
  searchIn: [stores.title, stores.city, stores.address],
  order: [stores.closed, stores.city, stores.title],
  audit: { action: 'store_change', details: ({ closed }) => ({ closed }) },
  async prepare({ tx, id, form }) {
    if (!form.closed) return;
    const waiting = await rows(tx, sql`select from orders where store_id = ${id} and ${isOpen} limit 1`);
    if (waiting.length > 0) throw refusalAt('closed', 'store_has_orders');
  },
  async affected({ tx, id, before, form }) {
    if (!before || before.closed === form?.closed) return [];
    // A variant that another open location sells stays in stock either way, and that is most of a chain's catalogue.
    return rows(
      tx,
      sql`select distinct v.product_id as id from stock here join variants v on v.id = here.variant_id
          where here.location = ${id} and here.on_hand > here.reserved and not exists (
            select from stock s
            where s.variant_id = v.id and s.location <> here.location and s.on_hand > s.reserved
              and s.location not in (select id::text from stores where closed))`,
    );
  },
});
