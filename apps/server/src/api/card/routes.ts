import { cardRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { releaseDueBonuses } from './ledger';
import { cardIdOf, readCard, readStatement } from './queries';

export const cardDomain: Domain = {
  endpoints: serve(cardRoutes, {
    getCard: (shop, { caller }) => readCard(shop, shop.db, cardIdOf(caller.id)),
    getCardHistory: (shop, { caller, query }) => readStatement(shop, cardIdOf(caller.id), caller.id, query),
  }),
  chores: [releaseDueBonuses],
};
