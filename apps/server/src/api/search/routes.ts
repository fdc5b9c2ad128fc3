import { searchRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { trimMisses } from './misses';
import { suggest } from './suggest';
import { settleTextIndex } from './texts';
import { tuningEndpoints } from './tuning';

export const searchDomain: Domain = {
  endpoints: [...serve(searchRoutes, { suggest: (shop, { query }) => suggest(shop, query.q) }), ...tuningEndpoints],
  chores: [trimMisses, settleTextIndex],
};
