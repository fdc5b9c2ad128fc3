import { normalisePhone } from './phone';

/** A number without the spaces and dashes that it is printed with. */
export function bareNumber(typed: string): string {
  return typed.replace(/[\s\-‐-―]/g, '');
}

export function orderNumberIn(typed: string): number | null {
  const digits = /^(?:заказ)?(?:№|#|no?\.?)?(\d{1,9})$/i.exec(bareNumber(typed))?.[1];
  return digits ? Number(digits) : null;
}

export type Lookup = { by: 'phone'; phone: string } | { by: 'card'; number: string } | { by: 'order'; number: number };

/** What staff typed into a search box. Phones, card numbers and order numbers differ in length. */
export function readLookup(typed: string): Lookup | null {
  const phone = normalisePhone(typed);
  if (phone) return { by: 'phone', phone };
  if (/^\d{13}$/.test(bareNumber(typed))) return { by: 'card', number: bareNumber(typed) };
  const number = orderNumberIn(typed);
  return number === null ? null : { by: 'order', number };
}
