import { wishRoutes } from '@lukoshko/core';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { wishesSeenBy } from './queries';
import { addWish, promiseWish, removeWish } from './service';

export const wishesDomain: Domain = {
  endpoints: serve(wishRoutes, {
    listWishes: (shop, { caller, query }) =>
      byOffset(query, async (skip, take) => {
        const all = await wishesSeenBy(shop, caller.id);
        return all.filter(({ childId }) => !query.childId || childId === query.childId).slice(skip, skip + take);
      }),
    addWish: (shop, { caller, body }) => addWish(shop, caller.id, body),
    removeWish: (shop, { caller, params }) => removeWish(shop, caller.id, params.id),
    takeWish: (shop, { caller, params }) => promiseWish(shop, caller.id, params.id, true),
    releaseWish: (shop, { caller, params }) => promiseWish(shop, caller.id, params.id, false),
  }),
};
