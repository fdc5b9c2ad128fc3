import { nextStatus, type Order, type OrderDraft, type OrderStatus, type StaffRole } from '@lukoshko/core';
import { found } from '@lukoshko/server/db/errors';
import { randomUUID } from 'node:crypto';
import type { DevServer } from '../../server/create';
import type { Catalogue } from '../catalogue';
import type { Person } from './people';
import type { Story, Timeline } from './timeline';

/** What every story works with. */
export interface Stage extends Timeline, Catalogue {
  server: DevServer;
  staff: Record<StaffRole, Person>;
  /** Everyone who has signed up so far, by name. */
  shoppers: Map<string, Person>;
}

const STEP_MINUTES: Partial<Record<OrderStatus, number>> = {
  confirmed: 14,
  assembling: 47,
  ready: 38,
  shipped: 95,
  delivered: 22 * 60,
};

export function shopperNamed({ shoppers }: Stage, name: string): Person {
  const shopper = shoppers.get(name);
  if (!shopper) throw new Error(`${name} has not signed up in the demo yet`);
  return shopper;
}

/** The first colour of the product whose title holds these words. */
export function item(
  { goods }: Stage,
  words: string,
  { size, qty = 1 }: { size?: string; qty?: number } = {},
): { productId: string; variantId: string; qty: number } {
  const product = goods.find(({ title }) => title.includes(words));
  const variant = product?.variants.find(({ attributes }) => attributes['Размер'] === size);
  if (!product || !variant) throw new Error(`The demo has no «${words}» in size ${size}`);
  return { productId: product.id, variantId: variant.id, qty };
}

export const firstStoreId = (stage: Stage): string => found(stage.storeIds);

/** The first store has an employee of its own; the manager does the rest. */
export function clerkOf(stage: Stage, storeId?: string | null): Person {
  return storeId === firstStoreId(stage) ? stage.staff.store : stage.staff.manager;
}

/** Places an order, for pickup if it names a store, and has staff take it step by step as far as `until`. */
export async function* buy(
  stage: Stage,
  buyer: Person,
  draft: Omit<OrderDraft, 'fulfilment'>,
  until: OrderStatus = 'delivered',
): Story<Order> {
  let order = await buyer.placeOrder({
    headers: { 'idempotency-key': randomUUID() },
    body: { ...draft, fulfilment: draft.storeId ? 'pickup' : 'delivery' },
  });
  const params = { id: order.id };
  if (until === 'cancelled') {
    yield stage.inMinutes(9);
    return buyer.cancelOrder({ params });
  }
  for (let status = nextStatus(order); status && order.status !== until; status = nextStatus(order)) {
    yield stage.inMinutes(STEP_MINUTES[status] ?? 0);
    order = await clerkOf(stage, draft.storeId).setOrderStatus({ params, body: { status } });
  }
  return order;
}
