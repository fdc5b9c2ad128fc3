import { z } from 'zod';
import { MANAGERS } from '../../rules/roles';
import { DAY } from '../../rules/time';
import { counted } from '../../words/numbers';
import { calendarDate, queryInt } from '../fields';
import { route } from '../route';
import { orderLocation } from './order-desk';

const MAX_CHART_DAYS = 92;
const MAX_EXPORT_DAYS = 366;

/** A purchase counts on the day that it was handed over, less all that has been returned of it since. */
const tradeDaySchema = z.object({
  date: z.string(),
  ordersPlaced: z.int(),
  ordersDelivered: z.int(),
  receipts: z.int(),
  /** Money taken. A gift card counts when it is bought, and not again when it pays. */
  orderSales: z.int(),
  tillSales: z.int(),
  bonusesEarned: z.int(),
  bonusesSpent: z.int(),
});
export type TradeDay = z.output<typeof tradeDaySchema>;

const dashboardSchema = z.object({
  days: z.array(tradeDaySchema),
  /** What the whole chain owes now: bonuses in points, gift cards in kopecks. */
  owed: z.object({ bonuses: z.int(), pendingBonuses: z.int(), giftCards: z.int(), giftCardCount: z.int() }),
});
export type Dashboard = z.output<typeof dashboardSchema>;

export const ordersExportForm = z
  .object({ from: calendarDate, to: calendarDate, location: orderLocation.optional() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Конец периода раньше его начала' })
  .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) >= MAX_EXPORT_DAYS * DAY), {
    path: ['to'],
    error: `Не больше ${counted(MAX_EXPORT_DAYS, ['дня', 'дней', 'дней'])} за раз`,
  });
export type OrdersExport = z.output<typeof ordersExportForm>;

export const dashboardRoutes = {
  getDashboard: route('GET /staff/dashboard', MANAGERS, 'Trade by day up to today, and what the shop owes', {
    query: z.object({ days: queryInt(1, MAX_CHART_DAYS).default(30), location: orderLocation.optional() }),
    response: dashboardSchema,
  }),
  exportOrders: route('GET /staff/exports/orders', MANAGERS, 'Orders placed in a period, as CSV for Russian Excel', {
    query: ordersExportForm,
    download: 'text/csv; charset=utf-8',
  }),
};
