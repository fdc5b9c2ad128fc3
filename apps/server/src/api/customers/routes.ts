import { customerRoutes } from '@lukoshko/core/staff';
import { serve, type Domain } from '../../http/domain';
import { cardIdOf, readCard, readStatement } from '../card/queries';
import { adjustBonuses } from './adjust';
import { setGiftCardBlocked } from './gift-cards';
import { findCustomers, readCustomer } from './queries';

export const customersDomain: Domain = {
  endpoints: serve(customerRoutes, {
    listCustomers: (shop, { query }) => findCustomers(shop, query),
    getCustomer: (shop, { params }) => readCustomer(shop, params.id),
    async getCustomerLedger(shop, { params, query }) {
      const card = await readCard(shop, shop.db, cardIdOf(params.id));
      return readStatement(shop, card.id, null, query);
    },
    async adjustBonuses(shop, { caller, params, headers, body }) {
      await adjustBonuses(shop, caller, params.id, headers['idempotency-key'], body);
      return readCard(shop, shop.db, cardIdOf(params.id));
    },
    blockGiftCard: (shop, { caller, params }) => setGiftCardBlocked(shop, caller.id, params.id, true),
    unblockGiftCard: (shop, { caller, params }) => setGiftCardBlocked(shop, caller.id, params.id, false),
  }),
};
