import { sql } from 'drizzle-orm';
import { array, rows, type Tx } from '../../db/database';

/** Takes the ordered lines out of the cart, and leaves any others. */
export async function removeOrdered(tx: Tx, profileId: string, lines: { variantId: string }[]): Promise<void> {
  const ids = array(lines.map((line) => line.variantId));
  await rows(tx, sql`delete from cart_items where profile_id = ${profileId} and variant_id = any(${ids})`);
}
