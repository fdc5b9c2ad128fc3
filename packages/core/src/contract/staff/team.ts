import { z } from 'zod';
import { ADMINS, KEY_ROLES, STAFF_ROLES, type KeyRole } from '../../rules/roles';
import { email, id, instant, pageOf, pageQuery, text } from '../fields';
import { route } from '../route';
import { employeeSchema } from './auth';
import { recordRoutes } from './editors/records';

export const AUDIT_ACTIONS = {
  order_status: 'Смена статуса заказа',
  order_short_pick: 'Недовложение в заказе',
  order_return: 'Возврат по заказу',
  receipt: 'Чек на кассе',
  receipt_return: 'Возврат на кассе',
  bonus_adjustment: 'Корректировка бонусов',
  gift_card_block: 'Блокировка подарочной карты',
  review_verdict: 'Решение по отзыву',
  message_verdict: 'Решение по жалобе',
  mute: 'Запрет писать в сообществе',
  health_notes_read: 'Чтение заметок о здоровье',
  promo_code_change: 'Изменение промокода',
  deal_change: 'Изменение акции',
  product_change: 'Изменение товара',
  stock_change: 'Изменение остатка',
  store_change: 'Изменение магазина',
  import: 'Загрузка товаров',
  campaign: 'Рассылка',
  orders_export: 'Выгрузка заказов',
  staff_change: 'Изменение сотрудника',
  key_change: 'Изменение ключа',
};
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const KEY_ROLE_TITLES: Record<KeyRole, string> = { till: 'Касса', exchange: 'Обмен с 1С' };

const storeId = id.nullable().default(null);
const STORE_FAULT = { path: ['storeId'], error: 'Выберите магазин' };

export const employeeForm = z
  .object({ email, name: text(80), role: z.enum(STAFF_ROLES), storeId, disabled: z.boolean().default(false) })
  .refine((form) => form.role !== 'store' || form.storeId, STORE_FAULT);
const employees = recordRoutes('/staff/employees', ADMINS, 'an employee', { row: employeeSchema, form: employeeForm });

export const keyForm = z
  .object({ title: text(80), role: z.enum(KEY_ROLES), storeId })
  .refine((form) => form.role !== 'till' || form.storeId, STORE_FAULT);
const keyRow = z.object({
  id: z.string(),
  title: z.string(),
  role: z.enum(KEY_ROLES),
  storeId: z.string().nullable(),
  createdAt: instant,
  revokedAt: instant.nullable(),
});
const keys = recordRoutes('/staff/keys', ADMINS, 'a key', { row: keyRow, form: keyForm });

const auditEntry = z.object({
  id: z.string(),
  createdAt: instant,
  action: z.string(),
  /** An employee's name or a key's title; null for the server itself. */
  actor: z.string().nullable(),
  /** What the entry is about, and the store that it names, as they are called today. */
  subject: z.string().nullable(),
  store: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});
export type AuditEntry = z.output<typeof auditEntry>;

const auditQuery = pageQuery.extend({
  action: z.enum(Object.keys(AUDIT_ACTIONS)).optional(),
  actorId: id.optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;

export const teamRoutes = {
  findEmployees: employees.find,
  inviteEmployee: { ...employees.create, summary: 'Add an employee, and mail her an invitation' },
  updateEmployee: employees.update,
  findKeys: keys.find,
  createKey: {
    ...keys.create,
    summary: 'Make a key for a till or for 1C; only this answer shows it',
    response: keyRow.extend({ key: z.string() }),
  },
  revokeKey: { ...keys.remove, summary: 'Revoke a key' },
  readAuditLog: route('GET /staff/audit', ADMINS, 'The audit log, newest first', {
    query: auditQuery,
    response: pageOf(auditEntry),
  }),
};
