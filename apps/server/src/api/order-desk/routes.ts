import { Refusal } from '@lukoshko/core';
import { orderDeskRoutes } from '@lukoshko/core/staff';
import { transaction, type Tx } from '../../db/database';
import { serve, type Call, type Domain } from '../../http/domain';
import type { Shop } from '../../shop';
import type { StaffCaller } from '../auth/callers';
import { locationOf, lockOrder, orderById, type LockedOrder } from '../orders/queries';
import { removeUnits } from '../orders/remove-units';
import { changeStatusAs } from '../orders/status';
import { audit } from '../team/audit';
import { checkLocation, countQueue, listQueue } from './queue';

interface Change {
  caller: StaffCaller;
  params: { id: string };
  body: { expectedSubtotal?: number };
}

/** Locks an order that the employee may change, and that still holds what she saw. */
async function lockForChange(shop: Shop, tx: Tx, { caller, params, body }: Change): Promise<LockedOrder> {
  const locked = await lockOrder(shop, tx, params.id);
  const { subtotal } = locked.order;
  checkLocation(caller, locationOf(locked.order));
  if ((body.expectedSubtotal ?? subtotal) !== subtotal) throw new Refusal('order_changed');
  return locked;
}

function takeUnitsOut(
  shop: Shop,
  call: Call<typeof orderDeskRoutes.returnOrderUnits>,
  action: 'order_short_pick' | 'order_return',
): ReturnType<typeof removeUnits> {
  return transaction(shop.db, async (tx) => {
    const locked = await lockForChange(shop, tx, call);
    const { id, number, status } = locked.order;
    if ((status === 'delivered') !== (action === 'order_return')) throw new Refusal('wrong_status');
    const removed = await removeUnits(shop, tx, locked, call.body);
    const { cash, bonus, gift } = removed.back;
    const details = { number, status: removed.order.status, total: cash, bonusSpent: bonus, giftCardUsed: gift };
    await audit(shop, tx, { actorId: call.caller.id, action, subjectId: id, details });
    return removed;
  });
}

export const orderDeskDomain: Domain = {
  endpoints: serve(orderDeskRoutes, {
    listDeskOrders: ({ db }, { caller, query }) => listQueue(db, caller, query),
    countDeskOrders: ({ db }, { caller, query }) => countQueue(db, caller, query.location),
    async getDeskOrder({ db }, { caller, params }) {
      const order = await orderById(db, params.id);
      checkLocation(caller, locationOf(order));
      return order;
    },
    setOrderStatus(shop, call) {
      const { status, reason } = call.body;
      if (call.caller.role === 'support' && status !== 'cancelled') throw new Refusal('forbidden');
      return transaction(shop.db, async (tx) =>
        changeStatusAs(call.caller.id, shop, tx, await lockForChange(shop, tx, call), status, reason),
      );
    },
    shortPickOrder: (shop, call) => takeUnitsOut(shop, call, 'order_short_pick'),
    returnOrderUnits: (shop, call) => takeUnitsOut(shop, call, 'order_return'),
  }),
};
