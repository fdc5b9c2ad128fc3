import { searchRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { listProducts } from '../listing/queries';

export const searchDomain: Domain = {
  endpoints: serve(searchRoutes, {
    suggest: async (shop, { query }) => ({
      phrases: [],
      categories: [],
      products: (await listProducts(shop, { ...query, limit: 5 })).items,
    }),
  }),
};
