export const STAFF_ROLES = ['admin', 'manager', 'store', 'support', 'doctor'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const STAFF_ROLE_TITLES: Record<StaffRole, string> = {
  admin: 'Администратор',
  manager: 'Менеджер',
  store: 'Сотрудник магазина',
  support: 'Поддержка',
  doctor: 'Врач',
};

/** Programs that call with a key: a store's till software, and 1C. */
export const KEY_ROLES = ['till', 'exchange'] as const;
export type KeyRole = (typeof KEY_ROLES)[number];

export type Role = 'guest' | 'shopper' | StaffRole | KeyRole;

// Each route declares one of these as its `access`.
/** Open to all: the server doesn't ask who is calling. */
export const ANYONE = ['guest'] as const;
export const SHOPPERS = ['shopper'] as const;
/** Open to all, and personal for a shopper who sends her token. */
export const GUESTS_AND_SHOPPERS = ['guest', 'shopper'] as const;
export const ADMINS = ['admin'] as const;
export const MANAGERS = [...ADMINS, 'manager'] as const;
export const STORE_STAFF = [...MANAGERS, 'store'] as const;
export const SUPPORT_STAFF = [...MANAGERS, 'support'] as const;
export const SHOP_STAFF = [...MANAGERS, 'store', 'support'] as const;
export const CHAT_STAFF = [...SUPPORT_STAFF, 'doctor'] as const;

export function mayCall(access: readonly Role[], role: Role): boolean {
  return access.includes('guest') || access.includes(role);
}

export function takesToken(access: readonly Role[]): boolean {
  return access.some((role) => role !== 'guest');
}
