import { ONLINE } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import { isOpen } from '../orders/tables';

export interface Discrepancy {
  /** Which figure is off, such as `card balance`. */
  figure: string;
  /** The number or the id of the record that holds it. */
  subject: string;
  stored: number;
  expected: number;
}

/**
 * Each check gives (figure, subject, stored, expected). It is one statement, so it sees one moment and can run while
 * the shop trades.
 */
const CHECKS = [
  sql`select figure, c.number, stored, expected
      from cards c
      left join (select t.card_id, sum(t.amount) filter (where h.id is null) as balance,
                        sum(t.amount) filter (where h.id is not null) as pending
                 from bonus_txns t left join bonus_holds h on h.id = t.hold_id and not h.released
                 group by t.card_id) ledger on ledger.card_id = c.id,
      lateral (values ('card balance', c.balance, ledger.balance), ('card pending', c.pending, ledger.pending))
        figures(figure, stored, expected)`,

  sql`select 'hold', h.id, h.amount, sum(t.amount)
      from bonus_holds h left join bonus_txns t on t.hold_id = h.id and t.card_id = h.card_id
      where not h.released group by h.id`,

  sql`select 'order earnings', o.number, o.earned, h.amount
      from bonus_holds h join orders o using (id) where not h.released`,

  sql`select 'open order bonuses', o.number, o.bonus_spent, -sum(t.amount)
      from orders o left join bonus_txns t on t.order_id = o.id and t.hold_id is null
      where ${isOpen} group by o.id`,

  sql`select 'open order gift money', o.number, o.gift_card_used, -sum(t.amount)
      from orders o left join gift_card_txns t on t.purchase_id = o.id
      where ${isOpen} group by o.id`,

  sql`select 'gift card balance', g.id, g.balance, sum(t.amount)
      from gift_cards g left join gift_card_txns t on t.gift_card_id = g.id group by g.id`,

  sql`select 'reserved units', variant_id || ' at ' || location, s.reserved, held.units
      from stock s
      full join (select l.variant_id, coalesce(o.store_id::text, ${ONLINE}) as location,
                        sum(l.qty - l.missing_qty) as units
                 from orders o join order_lines l on l.order_id = o.id
                 where ${isOpen} group by 1, 2) held using (variant_id, location)`,
];

/** Every stored balance or reservation that differs from what its ledger or the open orders add up to. */
export async function findDiscrepancies(db: Db): Promise<Discrepancy[]> {
  const results = await Promise.all(
    CHECKS.map((check) =>
      rows<Discrepancy>(
        db,
        sql`select figure, subject::text, coalesce(stored, 0)::float8 as stored, coalesce(expected, 0)::float8 as expected
            from (${check}) compared(figure, subject, stored, expected)
            where coalesce(stored, 0) <> coalesce(expected, 0)`,
      ),
    ),
  );
  return results.flat();
}
