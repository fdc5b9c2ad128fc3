import { ONLINE, plusDays } from '@lukoshko/core';
import type { Dashboard, TradeDay } from '@lukoshko/core/staff';
import { sql, type SQL } from 'drizzle-orm';
import { array, rows } from '../../db/database';
import { found } from '../../db/errors';
import type { Shop } from '../../shop';
import { ordersAt } from '../order-desk/queue';

interface DaySums {
  count: number;
  total: number;
  earned: number;
  spent: number;
}

const NO_TRADE: DaySums = { count: 0, total: 0, earned: 0, spent: 0 };
const COUNT = sql`count(*)::int as count`;
const MONEY = sql`sum(total)::float8 as total, sum(earned)::float8 as earned, sum(bonus_spent)::float8 as spent`;

/** The moments at which these dates begin in the shop's time zone. */
async function midnights({ db, settings }: Shop, dates: string[]): Promise<Date[]> {
  const starts = await rows<{ at: Date }>(
    db,
    sql`select day at time zone ${settings.SHOP_TIME_ZONE} as at from unnest(${array(dates)}::timestamp[]) day order by 1`,
  );
  return starts.map(({ at }) => at);
}

export async function tradeByDay(shop: Shop, days: number, location: string | undefined): Promise<TradeDay[]> {
  const today = shop.today();
  const dates = Array.from({ length: days }, (_, index) => plusDays(today, index + 1 - days));
  const bounds = await midnights(shop, [...dates, plusDays(today, 1)]);

  // Not prepared: the best plan for a week in one store isn't the one for a quarter in all.
  async function sumUp(figures: SQL, moment: SQL, source: SQL): Promise<(day: number) => DaySums> {
    const sums = await shop.db.execute<Partial<DaySums> & { day: number }>(
      sql`select width_bucket(${moment}, ${array(bounds)}::timestamptz[]) - 1 as day, ${figures}
          from ${source} and ${moment} >= ${bounds[0]} and ${moment} < ${bounds[days]} group by 1`,
    );
    return (day) => ({ ...NO_TRADE, ...sums.rows.find((row) => row.day === day) });
  }

  const ofOrders = sql`orders where ${ordersAt(location)}`;
  const inStore = location === ONLINE ? sql`false` : location ? sql`store_id = ${location}` : sql`true`;
  const ofReturns = sql`(select r.created_at, b.store_id, b.total, b.earned, b.bonus_spent
                         from receipt_returns b join receipts r on r.id = b.receipt_id) returned where ${inStore}`;
  const [placed, delivered, sold, returned] = await Promise.all([
    sumUp(COUNT, sql`created_at`, ofOrders),
    sumUp(sql`${COUNT}, ${MONEY}`, sql`delivered_at`, ofOrders),
    sumUp(sql`${COUNT}, ${MONEY}`, sql`created_at`, sql`receipts where order_id is null and ${inStore}`),
    sumUp(MONEY, sql`created_at`, ofReturns),
  ]);
  return dates.map((date, day) => ({
    date,
    ordersPlaced: placed(day).count,
    ordersDelivered: delivered(day).count,
    receipts: sold(day).count,
    orderSales: delivered(day).total,
    tillSales: sold(day).total - returned(day).total,
    bonusesEarned: delivered(day).earned + sold(day).earned - returned(day).earned,
    bonusesSpent: delivered(day).spent + sold(day).spent - returned(day).spent,
  }));
}

/** One card's debt doesn't lessen what is owed on the others. A blocked gift card is still owed. */
export async function owedNow(shop: Shop): Promise<Dashboard['owed']> {
  return found(
    await rows<Dashboard['owed']>(
      shop.db,
      sql`with live as (select balance as money from gift_cards where balance > 0 and valid_to >= ${shop.today()})
          select coalesce(sum(greatest(balance + coalesce(due.amount, 0), 0)), 0)::float8 as bonuses,
                 coalesce(sum(pending - coalesce(due.amount, 0)), 0)::float8 as "pendingBonuses",
                 (select coalesce(sum(money), 0)::float8 from live) as "giftCards",
                 (select count(*)::int from live) as "giftCardCount"
          from cards
          left join (select card_id, sum(amount)::int as amount from bonus_holds
                     where not released and available_at <= ${shop.clock.now()} group by card_id) due on due.card_id = cards.id
          where closed_at is null`,
    ),
  );
}
