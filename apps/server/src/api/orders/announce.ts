import { counted, type OrderStatus } from '@lukoshko/core';
import type { Tx } from '../../db/database';
import { publish, type LiveEvent } from '../../runtime/events';
import type { Job } from '../../runtime/jobs';
import type { Shop } from '../../shop';
import { notify } from '../notices/notify';
import { orderById, type FullOrder } from './queries';

export const STATUS_NEWS: Record<OrderStatus, string> = {
  placed: 'Заказ оформлен',
  confirmed: 'Заказ подтверждён, скоро начнём собирать',
  assembling: 'Собираем ваш заказ',
  ready: 'Заказ готов и ждёт вас в магазине',
  shipped: 'Заказ уже в пути',
  delivered: 'Заказ получен. Спасибо за покупку!',
  cancelled: 'Заказ отменён',
};

export function orderEvent({ id, profileId, storeId }: Pick<FullOrder, 'id' | 'profileId' | 'storeId'>): LiveEvent {
  return { topic: 'order', orderId: id, profileId, storeId };
}

/** Lets open screens, the buyer's and the order desk's, know that the order has changed. */
export function announceOrder(tx: Tx, order: FullOrder): Promise<void> {
  return publish(tx, orderEvent(order));
}

export async function tellBuyer(shop: Shop, tx: Tx, { id, number, profileId }: FullOrder, body: string): Promise<void> {
  if (profileId)
    await notify(shop, tx, [profileId], { kind: 'order', title: `Заказ № ${number}`, body, link: `/orders/${id}` });
}

/** A notice can't wake a closed app at once, so this one news also goes by SMS. */
export const readySms: Job<{ orderId: string }> = {
  name: 'order-ready-sms',
  async run({ db, sms, settings }, { orderId }) {
    const { status, number, store, contactPhone } = await orderById(db, orderId);
    if (status !== 'ready' || !store || !contactPhone) return;
    const kept = counted(settings.PICKUP_DAYS, ['день', 'дня', 'дней']);
    await sms.send(contactPhone, `Заказ № ${number} готов к выдаче: «Лукошко», ${store.address}. Храним ${kept}.`);
  },
};
