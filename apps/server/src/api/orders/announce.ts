import { counted, type OrderStatus } from '@lukoshko/core';
import type { Tx } from '../../db/database';
import { publish } from '../../runtime/events';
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

/** Lets open screens, the buyer's and the order desk's, know that the order has changed. */
export function announceOrder(tx: Tx, { id, profileId, storeId }: FullOrder): Promise<void> {
  return publish(tx, { topic: 'order', orderId: id, profileId, storeId });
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
