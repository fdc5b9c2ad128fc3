import { sql } from 'drizzle-orm';
import { rows, type Tx } from '../../../db/database';
import { products, variants } from '../../catalogue/tables';
import { refreshListing } from '../../listing/refresh';
import { listPictures } from '../pictures/gallery';
import { isChange, writeChanges } from './bulk';
import type { Plan } from './plan';

export async function writePlans(tx: Tx, plans: Plan[], now: Date): Promise<void> {
  const offers = plans.flatMap((plan) => plan.variants);
  const levels = plans.flatMap((plan) => plan.levels.filter(isChange).map(({ after }) => after));
  await writeChanges(
    tx,
    products,
    plans.map((plan) => plan.product),
  );
  await writeChanges(tx, variants, offers);
  await listPictures(
    tx,
    plans
      .filter(({ pictures }) => isChange(pictures))
      .map(({ product, pictures }) => ({ productId: product.after.id, addresses: pictures.after ?? [] })),
  );
  await rows(
    tx,
    sql`insert into stock (variant_id, location, on_hand)
        select * from json_to_recordset(${JSON.stringify(levels)}) as given("variantId" uuid, location text, "onHand" int)
        on conflict (variant_id, location) do update set on_hand = excluded.on_hand`,
  );
  const formerOwners = offers.flatMap(({ before }) => before?.productId ?? []);
  await refreshListing(tx, [...plans.map((plan) => plan.product.after.id), ...formerOwners], now);
}
