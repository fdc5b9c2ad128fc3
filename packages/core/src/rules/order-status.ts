import type { Tone } from '../brand/palette';

export const ORDER_STATUSES = [
  'placed',
  'confirmed',
  'assembling',
  'ready',
  'shipped',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILMENTS = ['delivery', 'pickup'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

/** The transition table: an order takes these steps one at a time, and may be cancelled before the last. */
export const ORDER_STEPS: Record<Fulfilment, readonly OrderStatus[]> = {
  delivery: ['placed', 'confirmed', 'assembling', 'shipped', 'delivered'],
  pickup: ['placed', 'confirmed', 'assembling', 'ready', 'delivered'],
};

export const ORDER_STATUS_TITLES: Record<OrderStatus, string> = {
  placed: 'Оформлен',
  confirmed: 'Подтверждён',
  assembling: 'Собираем',
  ready: 'Готов к выдаче',
  shipped: 'В пути',
  delivered: 'Получен',
  cancelled: 'Отменён',
};

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'bonus',
  confirmed: 'info',
  assembling: 'gift',
  ready: 'primary',
  shipped: 'family',
  delivered: 'neutral',
  cancelled: 'error',
};

export function isOpenOrder(status: OrderStatus): boolean {
  return status !== 'delivered' && status !== 'cancelled';
}

export function nextStatus({
  status,
  fulfilment,
}: {
  status: OrderStatus;
  fulfilment: Fulfilment;
}): OrderStatus | null {
  const steps = ORDER_STEPS[fulfilment];
  return isOpenOrder(status) ? (steps[steps.indexOf(status) + 1] ?? null) : null;
}

export function buyerMayCancel(status: OrderStatus): boolean {
  return status === 'placed' || status === 'confirmed';
}
