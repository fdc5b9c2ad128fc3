import { listingRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { listProducts } from './queries';

export const listingDomain: Domain = {
  endpoints: serve(listingRoutes, { listProducts: (shop, { query }) => listProducts(shop, query) }),
};
