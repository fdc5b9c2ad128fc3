import { dashboardRoutes } from '@lukoshko/core/staff';
import { Readable } from 'node:stream';
import { serve, type Domain } from '../../http/domain';
import { audit } from '../team/audit';
import { sumLiabilities, sumTradeByDay } from './figures';
import { ordersCsv } from './orders-csv';

export const dashboardDomain: Domain = {
  endpoints: serve(dashboardRoutes, {
    async getDashboard(shop, { query }) {
      const [days, owed] = await Promise.all([sumTradeByDay(shop, query.days, query.location), sumLiabilities(shop)]);
      return { days, owed };
    },
    async exportOrders(shop, { caller, query, reply }) {
      const { from, to } = query;
      await audit(shop, shop.db, { actorId: caller.id, action: 'orders_export', details: { from, to } });
      void reply.header('content-disposition', `attachment; filename="orders-${from}-${to}.csv"`);
      return Readable.from(ordersCsv(shop, query), { objectMode: false });
    },
  }),
};
