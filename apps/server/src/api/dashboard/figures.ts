import { ONLINE } from '@lukoshko/core';
import type { Dashboard, TradeDay } from '@lukoshko/core/staff';
import { sql, type SQL } from 'drizzle-orm';
import { rows } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { ordersAt } from '../order-desk/queue';

const AGGREGATES = sql`count(*)::int, coalesce(sum(total), 0)::float8 as total,
                       coalesce(sum(earned), 0)::float8 as earned, coalesce(sum(bonus_spent), 0)::float8 as spent`;

const isWithinDay = (column: SQL): SQL => sql`${column} >= day.starts_at and ${column} < day.ends_at`;

function filterReceipts(location: string | undefined): SQL {
  if (!location) return sql`true`;
  return location === ONLINE ? sql`false` : sql`store_id = ${location}`;
}

/** Returns the last `dayCount` days in SHOP_TIME_ZONE. A return is subtracted from the day of its sale. */
export function sumTradeByDay(shop: Shop, dayCount: number, location: string | undefined): Promise<TradeDay[]> {
  const zone = shop.settings.SHOP_TIME_ZONE;
  // One index range scan per day is cheaper than grouping the whole period by a computed day.
  // Returns are grouped, because a per-day join would rescan `receipt_returns` for every day.
  return rows<TradeDay>(
    shop.db,
    sql`with day as (
          select date, date::timestamp at time zone ${zone} as starts_at, (date + 1)::timestamp at time zone ${zone} as ends_at
          from (select ${shop.today()}::date - generate_series(0, ${dayCount - 1}::int) as date) dates
        ), returned as (
          select (select created_at at time zone ${zone} from receipts where id = receipt_id)::date as date, ${AGGREGATES}
          from receipt_returns where ${filterReceipts(location)} and created_at >= (select min(starts_at) from day)
          group by 1
        )
        select to_char(day.date, 'YYYY-MM-DD') as date,
               placed.count as "ordersPlaced", delivered.count as "ordersDelivered", sold.count as receipts,
               delivered.total as "orderSales", sold.total - coalesce(returned.total, 0) as "tillSales",
               delivered.earned + sold.earned - coalesce(returned.earned, 0) as "bonusesEarned",
               delivered.spent + sold.spent - coalesce(returned.spent, 0) as "bonusesSpent"
        from day left join returned using (date),
          lateral (select count(*)::int from orders where ${ordersAt(location)} and ${isWithinDay(sql`created_at`)}) placed,
          lateral (select ${AGGREGATES} from orders where ${ordersAt(location)} and ${isWithinDay(sql`delivered_at`)}) delivered,
          lateral (select ${AGGREGATES} from receipts
                   where order_id is null and ${filterReceipts(location)} and ${isWithinDay(sql`created_at`)}) sold
        order by day.date`,
  );
}

/** A negative balance counts as 0, a due hold counts as balance even before its release, and a blocked gift card counts. */
export async function sumLiabilities(shop: Shop): Promise<Dashboard['owed']> {
  return found(
    await rows<Dashboard['owed']>(
      shop.db,
      // Few cards have a due hold, so they are a separate correction and the full scan of `cards` needs no join.
      sql`with stored as (
            select coalesce(sum(greatest(balance, 0)), 0) as balance, coalesce(sum(pending), 0) as pending
            from cards where closed_at is null
          ), due_by_card as (
            select sum(amount) as amount, (select balance from cards where id = card_id) as balance
            from bonus_holds where not released and available_at <= ${shop.clock.now()} group by card_id
          ), due as (
            select coalesce(sum(greatest(balance + amount, 0) - greatest(balance, 0)), 0) as balance,
                   coalesce(sum(amount), 0) as pending
            from due_by_card
          ), gift as (
            select coalesce(sum(balance), 0) as balance, count(*) from gift_cards where balance > 0 and valid_to >= ${shop.today()}
          )
          select (stored.balance + due.balance)::float8 as bonuses, (stored.pending - due.pending)::float8 as "pendingBonuses",
                 gift.balance::float8 as "giftCards", gift.count::int as "giftCardCount"
          from stored, due, gift`,
    ),
  );
}
