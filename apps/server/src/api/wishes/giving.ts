import { sql } from 'drizzle-orm';
import { rows, type Tx } from '../../db/database';
import type { Member } from '../profile/service';

// What orders and family changes do to wishes. Each runs under the lock of the family's card.

/** Each unit of a new order fulfils one wish: first those that the buyer took, then open ones, oldest first. */
export async function markWishesGiven(tx: Tx, buyer: Member, orderId: string): Promise<void> {
  await rows(
    tx,
    sql`update wishes set order_id = ${orderId}, taken_by = ${buyer.id}
        from (select w.id, line.qty,
                     row_number() over (partition by w.variant_id order by w.taken_by nulls last, w.seq) as place
              from profiles member
              join children c on c.created_by = member.id
              join wishes w on w.child_id = c.id
              join order_lines line on line.order_id = ${orderId} and line.variant_id = w.variant_id
              where member.family_id = ${buyer.familyId}
                and w.order_id is null and (w.taken_by is null or w.taken_by = ${buyer.id})) wanted
        where wishes.id = wanted.id and place <= qty`,
  );
}

/** Reopens the wishes that an order no longer covers, after a cancel, a short pick or a return. */
export async function freeUnboughtWishes(tx: Tx, orderId: string): Promise<void> {
  await rows(
    tx,
    sql`update wishes set order_id = null, taken_by = null
        from (select w.id, row_number() over (partition by w.variant_id order by w.seq) as place,
                     case when o.status = 'cancelled' then 0 else qty - missing_qty - returned_qty end as kept
              from wishes w
              join orders o on o.id = w.order_id
              join order_lines line on line.order_id = o.id and line.variant_id = w.variant_id
              where w.order_id = ${orderId}) given
        where wishes.id = given.id and place > kept`,
  );
}

/** A person has left a family: promises between her and its other members lapse, both ways. */
export async function freePartedWishes(tx: Tx, profileId: string): Promise<void> {
  const ofHerChildren = sql`child_id = any(array(select id from children where created_by = ${profileId}))`;
  await rows(
    tx,
    sql`update wishes set taken_by = null
        where order_id is null
          and ((taken_by = ${profileId} and not ${ofHerChildren}) or (taken_by <> ${profileId} and ${ofHerChildren}))`,
  );
}
