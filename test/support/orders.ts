import { nextStatus } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { addEmployee } from './people';

export const line = (product, qty = 1) => ({ variantId: product.variantId, qty });

/** Places an order: for pickup if `rest` names a store, and otherwise for delivery. */
export function buy(shopper, items, rest = {}, key = randomUUID()) {
  const fulfilment = rest.storeId ? 'pickup' : 'delivery';
  return shopper.api.placeOrder({ headers: { 'idempotency-key': key }, body: { items, fulfilment, ...rest } });
}

/** A manager takes the order step by step to a status. */
export async function moveTo(shop, order, status) {
  const { api } = await addEmployee(shop, 'manager');
  while (order.status !== status)
    order = await api.setOrderStatus({ params: { id: order.id }, body: { status: nextStatus(order) } });
  return order;
}

export const deliver = (shop, order) => moveTo(shop, order, 'delivered');
