import { buyerMayCancel, orderRoutes, Refusal } from '@lukoshko/core';
import { and, eq } from 'drizzle-orm';
import { transaction } from '../../db/database';
import { found } from '../../db/errors';
import { newestFirst } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { readySms } from './announce';
import { placeOrder } from './place';
import { findOrders, lockOrder } from './queries';
import { quoteOrder } from './quote';
import { changeStatus, lapseUncollected } from './status';
import { isOpen, orders } from './tables';

export const ordersDomain: Domain = {
  endpoints: serve(orderRoutes, {
    quoteOrder: (shop, { caller, body }) => quoteOrder(shop, caller.id, body),
    placeOrder: (shop, { caller, headers, body }) => placeOrder(shop, caller.id, headers['idempotency-key'], body),
    listOrders({ db }, { caller, query }) {
      const inState = query.state && (query.state === 'open' ? isOpen : eq(orders.status, query.state));
      return newestFirst(query, orders.number, (older, take) =>
        findOrders(db, and(eq(orders.profileId, caller.id), inState, older), take),
      );
    },
    getOrder: async ({ db }, { caller, params }) =>
      found(await findOrders(db, and(eq(orders.id, params.id), eq(orders.profileId, caller.id)))),
    cancelOrder: (shop, { caller, params }) =>
      transaction(shop.db, async (tx) => {
        const locked = await lockOrder(shop, tx, params.id);
        const { order } = locked;
        if (order.profileId !== caller.id) throw new Refusal('not_found');
        // A second press, or a retry after a lost reply.
        if (order.status === 'cancelled') return order;
        if (!buyerMayCancel(order.status)) throw new Refusal('cannot_cancel');
        return changeStatus(shop, tx, locked, 'cancelled');
      }),
  }),
  jobs: [readySms],
  chores: [lapseUncollected],
};
