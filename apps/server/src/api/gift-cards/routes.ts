import { giftCardRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { memberOf } from '../profile/service';
import { giftCardSms } from './issuing';
import { giftCardsSeenBy } from './queries';

export const giftCardsDomain: Domain = {
  endpoints: serve(giftCardRoutes, {
    listGiftCards: async (shop, { caller, query }) => giftCardsSeenBy(shop, await memberOf(shop.db, caller.id), query),
  }),
  jobs: [giftCardSms],
};
