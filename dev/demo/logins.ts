import type { StaffRole } from '@lukoshko/core';

/** The demo's shoppers. Sign-in codes are random: read them on the dev page. */
export const SHOPPER_LOGINS = {
  mother: { name: 'Анна', phone: '+79000000001', about: 'owns the family card; two children, orders, chats' },
  father: { name: 'Сергей', phone: '+79000000002', about: 'the father, on the same card' },
  grandmother: { name: 'Бабушка Нина', phone: '+79000000003', about: 'the grandmother, on the same card' },
};

/** Each signs in to the office as `testEmail(role)`. */
export const STAFF_NAMES: Record<StaffRole, string> = {
  admin: 'Игорь Лебедев',
  manager: 'Марина Соколова',
  store: 'Алсу Гарипова',
  support: 'Ольга Миронова',
  doctor: 'Елена Воронцова',
};
