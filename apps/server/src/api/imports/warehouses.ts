import { ONLINE } from '@lukoshko/core';
import { NOWHERE, type Warehouse } from '@lukoshko/core/staff';
import { eq, sql } from 'drizzle-orm';
import { array, rows, transaction, type Tx } from '../../db/database';
import { found } from '../../db/errors';
import type { Job } from '../../runtime/jobs';
import type { Shop } from '../../shop';
import { refreshListing } from '../listing/refresh';
import { stores } from '../stores/tables';
import { audit } from '../team/audit';
import { inBatches } from './pipeline/staging';
import { warehouses } from './tables';
import { inTurn } from './turn';

interface Misplaced {
  id: string;
  productId: string;
}

/** What has been sold or reserved at the old location stays there. */
async function moveUnits(tx: Tx, variantIds: string[], key: string, to: string): Promise<void> {
  const ids = array(variantIds);
  await rows(tx, sql`select from variants where id = any(${ids}) order by id for no key update`);
  await rows(tx, sql`select from stock where variant_id = any(${ids}) order by variant_id, location for no key update`);
  await rows(
    tx,
    sql`with moving as (
          select v.id, was.location,
                 greatest(0, case when was.location = ${NOWHERE} then was.qty
                                  else least(was.qty, coalesce(s.on_hand - s.reserved, 0)) end) as qty
          from variants v cross join jsonb_to_record(v.warehouse_units -> ${key}::text) as was(qty int, location text)
          left join stock s on s.variant_id = v.id and s.location = was.location
          where v.id = any(${ids})
        ), taken as (
          update stock s set on_hand = on_hand - qty from moving m where s.variant_id = m.id and s.location = m.location
        ), given as (
          insert into stock (variant_id, location, on_hand)
          select id, ${to}::text, qty from moving where qty > 0 and ${to !== NOWHERE}::bool
          on conflict (variant_id, location) do update set on_hand = stock.on_hand + excluded.on_hand
        )
        update variants set warehouse_units = jsonb_set(warehouse_units, array[${key}::text, 'location'], to_jsonb(${to}::text))
        where id = any(${ids})`,
  );
}

/** Moves a warehouse's last counts to where it is now mapped, since 1C may send only changes from here on. */
export const remapJob: Job<{ warehouseId: string }> = {
  name: 'remap-warehouse',
  timeoutSeconds: 300,
  run: (shop, { warehouseId }) =>
    inTurn(shop, async (session) => {
      const { externalId, location } = found(
        await shop.db.select().from(warehouses).where(eq(warehouses.id, warehouseId)),
      );
      const misplaced = `select id, product_id as "productId" from variants
                         where warehouse_units -> $1::text ->> 'location' <> $2 order by seq`;
      for await (const batch of inBatches<Misplaced>(session, misplaced, [externalId, location])) {
        await transaction(shop.db, async (tx) => {
          await moveUnits(
            tx,
            batch.map(({ id }) => id),
            externalId,
            location,
          );
          await refreshListing(
            tx,
            batch.map(({ productId }) => productId),
            shop.clock.now(),
          );
        });
      }
    }),
};

export function mapWarehouse(shop: Shop, id: string, location: string, actorId: string): Promise<Warehouse> {
  return transaction(shop.db, async (tx) => {
    if (location !== ONLINE && location !== NOWHERE)
      found(await tx.select().from(stores).where(eq(stores.id, location)));
    const warehouse = found(await tx.update(warehouses).set({ location }).where(eq(warehouses.id, id)).returning());
    await audit(shop, tx, {
      actorId,
      action: 'import',
      subjectId: id,
      details: { warehouse: warehouse.title, location },
    });
    await shop.jobs.add(tx, remapJob, { warehouseId: id });
    return warehouse;
  });
}
