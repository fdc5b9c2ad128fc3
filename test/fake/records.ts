import { Refusal } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';

export const page = (items) => ({ items, nextCursor: null });

export function add(list, record) {
  list.push({ id: randomUUID(), ...record });
  return list.at(-1);
}

export function byId(list, id) {
  const record = list.find((item) => item.id === id);
  if (!record) throw new Refusal('not_found');
  return record;
}

export function remove(list, id) {
  list.splice(list.indexOf(byId(list, id)), 1);
}
