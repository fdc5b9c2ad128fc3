import { Refusal } from '@lukoshko/core';
import { orderDeskRoutes } from '@lukoshko/core/staff';
import { transaction } from '../../db/database';
import { serve, type Domain } from '../../http/domain';
import { lockOrder } from '../orders/queries';
import { changeStatus } from '../orders/status';
import { audit } from '../team/audit';

export const orderDeskDomain: Domain = {
  endpoints: serve(orderDeskRoutes, {
    setOrderStatus: (shop, { caller, params, body: { status, reason } }) =>
      transaction(shop.db, async (tx) => {
        if (caller.role === 'support' && status !== 'cancelled') throw new Refusal('forbidden');
        const locked = await lockOrder(shop, tx, params.id);
        if (caller.role === 'store' && locked.order.storeId !== caller.storeId) throw new Refusal('forbidden');
        const order = await changeStatus(shop, tx, locked, status, reason);
        await audit(shop, tx, {
          actorId: caller.id,
          action: 'order_status',
          subjectId: order.id,
          details: { number: order.number, status },
        });
        return order;
      }),
  }),
};
