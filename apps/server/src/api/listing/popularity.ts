import { DAY, later } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import type { Shop } from '../../shop';

const POPULAR_DAYS = 30;

/**
 * Adds the units of new orders, and takes off those of orders that were cancelled or have grown old. Only those
 * orders' lines are read, and `counted_orders` makes each count once, even when two runs overlap.
 */
export async function countPopularity({ db, clock }: Pick<Shop, 'db' | 'clock'>): Promise<void> {
  await db.execute(
    sql`with differing as (
          select recent.id, counted.order_id
          from (select id from orders
                where created_at > ${later(clock.now(), -POPULAR_DAYS * DAY)} and status <> 'cancelled') recent
          full join counted_orders counted on counted.order_id = recent.id
          where recent.id is null or counted.order_id is null
        ), added as (
          insert into counted_orders select id from differing where id is not null
          on conflict do nothing returning order_id, 1 as sign
        ), dropped as (
          delete from counted_orders where order_id in (select order_id from differing) returning order_id, -1 as sign
        )
        insert into popularity (product_id, units)
        select line.product_id, sum(line.qty * sign)
        from (table added union all table dropped) change,
             lateral (select product_id, qty from order_lines where order_id = change.order_id offset 0) line
        group by line.product_id
        on conflict (product_id) do update set units = popularity.units + excluded.units, changed_by = default`,
  );
}
