import type { ShopApi } from '@lukoshko/client';
import { ORDER_STATUS_TITLES, type OrderStatus } from '@lukoshko/core';
import type { PushHandler, PushService } from '../../apps/mobile/src/services/push';

const POLL_MS = 10_000;

/** Raises in-app notices from changes of order status, which it learns of by polling. */
export function pollingPush(api: Pick<ShopApi, 'listOrders'>): PushService {
  const handlers = new Set<PushHandler>();
  const known = new Map<string, OrderStatus>();
  let wanted = true;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function poll(): Promise<void> {
    const orders = await api.listOrders().catch(() => null);
    for (const { id, number, status } of orders?.items ?? []) {
      const changed = known.has(id) && known.get(id) !== status;
      known.set(id, status);
      const notice = { title: `Заказ № ${number}`, body: ORDER_STATUS_TITLES[status], link: `/orders/${id}` };
      if (changed && wanted) handlers.forEach((handler) => handler(notice, 'arrived'));
    }
  }

  return {
    async register() {
      timer ??= setInterval(poll, POLL_MS);
      await poll();
    },
    async unregister() {
      clearInterval(timer);
      timer = undefined;
      known.clear();
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    setPrefs: ({ orders }) => void (wanted = orders),
  };
}
