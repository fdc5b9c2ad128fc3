import { formatAddress, formatCardNumber, formatPhone, ORDER_STATUS_TITLES } from '@lukoshko/core';
import type { OrdersExport } from '@lukoshko/core/staff';
import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Shop } from '../../shop';
import { ordersAt } from '../order-desk/queue';
import { orders, type OrderRow } from '../orders/tables';

const BATCH = 1000;
/** Without it Excel reads the file as Windows-1251. */
const BYTE_ORDER_MARK = '\ufeff';

interface Exported extends OrderRow {
  placed: string;
  delivered: string | null;
  storeTitle: string | null;
  cardNumber: string;
  goods: string | null;
}

/** Excel takes text that starts with anything but a letter for a formula, a number or a date, unless it is marked. */
function asText(value: string | null): string {
  if (!value) return '';
  return `"${/^[\p{L}«]/u.test(value) ? '' : "'"}${value.replaceAll('"', '""')}"`;
}

const asRoubles = (kopecks: number): string => (kopecks / 100).toFixed(2).replace('.', ',');

const COLUMNS: Record<string, (order: Exported) => string | number | null> = {
  Номер: (order) => order.number,
  Оформлен: (order) => order.placed,
  Получен: (order) => order.delivered,
  Статус: (order) => ORDER_STATUS_TITLES[order.status],
  Получение: (order) => (order.fulfilment === 'pickup' ? 'Самовывоз' : 'Доставка'),
  Магазин: (order) => asText(order.storeTitle),
  Адрес: ({ address }) => asText(address && formatAddress(address)),
  Покупатель: (order) => asText(order.contactName),
  // Dashes, and no plus, keep these two from turning into 7,9E+10.
  Телефон: ({ contactPhone }) => contactPhone && formatPhone(contactPhone).replace('+7', '8'),
  Карта: (order) => formatCardNumber(order.cardNumber).replaceAll(' ', '-'),
  Состав: (order) => asText(order.goods),
  'Сумма, ₽': (order) => asRoubles(order.subtotal),
  Промокод: (order) => asText(order.promoCode),
  'Скидка, ₽': (order) => asRoubles(order.promoDiscount),
  'Списано бонусов': (order) => order.bonusSpent,
  'Подарочной картой, ₽': (order) => asRoubles(order.giftCardUsed),
  'Итого, ₽': (order) => asRoubles(order.total),
  'Возвращено, ₽': (order) => asRoubles(order.refunded),
  'Начислено бонусов': (order) => order.earned,
  'Причина отмены': (order) => asText(order.cancelReason),
};

const csvLine = (cells: (string | number | null)[]): string => `${cells.join(';')}\r\n`;

function nextBatch({ db, settings }: Shop, { from, to, location }: OrdersExport, last?: Exported): Promise<Exported[]> {
  const zone = settings.SHOP_TIME_ZONE;
  const local = (moment: SQL): SQL<string> => sql`to_char(${moment} at time zone ${zone}, 'DD.MM.YYYY HH24:MI')`;
  return db
    .select({
      ...getTableColumns(orders),
      placed: local(sql`created_at`),
      delivered: local(sql`delivered_at`),
      storeTitle: sql<string | null>`(select s.title from stores s where s.id = orders.store_id)`,
      cardNumber: sql<string>`(select c.number from cards c where c.id = orders.card_id)`.as('card_number'),
      goods: sql<string | null>`(
        select string_agg(l.title || ' × ' || l.qty - l.missing_qty - l.returned_qty, ', ' order by l.position)
        from order_lines l where l.order_id = orders.id and l.qty > l.missing_qty + l.returned_qty)`,
    })
    .from(orders)
    .where(
      and(
        ordersAt(location),
        last
          ? sql`(created_at, number) > (${last.createdAt}, ${last.number})`
          : sql`created_at >= ${from}::timestamp at time zone ${zone}`,
        sql`created_at < (${to}::date + 1)::timestamp at time zone ${zone}`,
      ),
    )
    .orderBy(orders.createdAt, orders.number)
    .limit(BATCH);
}

/** The file in pieces. Each is a query of its own, so a slow download holds neither memory nor a connection. */
export async function* ordersCsv(shop: Shop, period: OrdersExport): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + csvLine(Object.keys(COLUMNS));
  const cells = Object.values(COLUMNS);
  let batch = await nextBatch(shop, period);
  while (batch.length > 0) {
    yield batch.map((order) => csvLine(cells.map((cell) => cell(order)))).join('');
    batch = await nextBatch(shop, period, batch.at(-1));
  }
}
