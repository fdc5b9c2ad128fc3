import type { StaffRole } from '@lukoshko/core';

/** The demo's shoppers. Sign-in codes are random: read them on the dev page. */
export const SHOPPER_LOGINS = {
  mother: { name: 'Анна', phone: '+79000000001', about: 'Мама Маши и Тёмы, владелица карты' },
  father: { name: 'Сергей', phone: '+79000000002', about: 'Папа, на той же карте' },
  grandmother: { name: 'Бабушка Нина', phone: '+79000000003', about: 'На той же карте' },
};

/** Each signs in to the office as `testEmail(role)`. */
export const STAFF_NAMES: Record<StaffRole, string> = {
  admin: 'Игорь Лебедев',
  manager: 'Марина Соколова',
  store: 'Алсу Гарипова',
  support: 'Ольга Миронова',
  doctor: 'Елена Воронцова',
};
