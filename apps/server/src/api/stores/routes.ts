import { storeRoutes } from '@lukoshko/core';
import { eq } from 'drizzle-orm';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { stores } from './tables';

export const storesDomain: Domain = {
  endpoints: serve(storeRoutes, {
    listStores: ({ db }, { query }) =>
      byOffset(query, (skip, take) =>
        db
          .select()
          .from(stores)
          .where(eq(stores.closed, false))
          .orderBy(stores.city, stores.title, stores.id)
          .offset(skip)
          .limit(take),
      ),
  }),
};
