import { allPages, type ShopApi } from '@lukoshko/client';
import type { Store } from '@lukoshko/core';
import { keys } from '../keys';
import type { Query } from '../types';

export const storesQuery = (api: ShopApi): Query<Store[]> => ({
  queryKey: keys.stores,
  queryFn: () => allPages(api.listStores),
  staleTime: 60_000,
  meta: { partition: 'catalogue' },
});
