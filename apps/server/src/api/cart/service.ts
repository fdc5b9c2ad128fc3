import { MAX_ORDER_LINES, Refusal, type Cart } from '@lukoshko/core';
import { eq, sql } from 'drizzle-orm';
import { array, rows, transaction, type Db } from '../../db/database';
import type { Shop } from '../../shop';
import { offersById } from '../catalogue/queries';
import { lockMember } from '../profile/service';
import { cartItems } from './tables';

interface Wanted {
  variantId: string;
  qty: number;
}

export async function readCart({ db, clock, settings }: Shop, profileId: string): Promise<Cart> {
  const lines = await rows<Wanted>(
    db,
    sql`select variant_id as "variantId", qty from cart_items where profile_id = ${profileId} order by seq`,
  );
  const offers = await offersById(
    db,
    lines.map((line) => line.variantId),
    clock.now(),
  );
  const items = lines.flatMap((line) => {
    const offer = offers.get(line.variantId);
    return offer ? { ...offer, ...line } : [];
  });
  return { items, nextCursor: null, maxUnits: settings.MAX_LINE_UNITS };
}

export function putInCart(
  { db }: Shop,
  profileId: string,
  lines: Wanted[],
  amount: 'exactly' | 'at least',
): Promise<void> {
  const qty = amount === 'exactly' ? sql`excluded.qty` : sql`greatest(excluded.qty, cart_items.qty)`;
  return transaction(db, async (tx) => {
    await lockMember(tx, profileId);
    await tx
      .insert(cartItems)
      .values(lines.map((line) => ({ ...line, profileId })))
      .onConflictDoUpdate({ target: [cartItems.profileId, cartItems.variantId], set: { qty } });
    if ((await tx.$count(cartItems, eq(cartItems.profileId, profileId))) > MAX_ORDER_LINES) {
      throw new Refusal('list_full', { message: 'Корзина заполнена. Оформите заказ или уберите лишнее' });
    }
  });
}

/** Takes these lines out of the cart, and leaves any others. */
export async function removeOrdered(db: Db, profileId: string, lines: { variantId: string }[]): Promise<void> {
  const ids = array(lines.map((line) => line.variantId));
  await rows(db, sql`delete from cart_items where profile_id = ${profileId} and variant_id = any(${ids})`);
}
