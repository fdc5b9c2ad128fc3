import { listingRoutes } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { serve, type Domain } from '../../http/domain';
import { currentMirror, discardMirror } from './mirror';
import { countPopularity } from './popularity';
import { listProducts } from './queries';
import { refreshFound } from './refresh';

export const listingDomain: Domain = {
  endpoints: serve(listingRoutes, { listProducts: (shop, { query }) => listProducts(shop, query) }),
  chores: [countPopularity],
  async attach(shop) {
    // A release that changes how words are indexed empties `search_texts` in a migration, and this fills it again.
    const unindexed = sql`select id from products p where not exists (select from search_texts where product_id = p.id)`;
    await refreshFound(shop.db, unindexed, shop.clock.now());
    // The database that comes back after an outage may be a replica or a restored copy.
    shop.events.subscribe(({ topic }) => topic === 'gap' && discardMirror(shop.db));
    // Loaded before the server listens, so that no shopper waits for it.
    (await currentMirror(shop)).goods.vocabulary();
  },
};
