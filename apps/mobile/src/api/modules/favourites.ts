import { byCursor, type ShopApi } from '@lukoshko/client';
import type { Page, Tile } from '@lukoshko/core';
import { atOnce } from '../at-once';
import { keys } from '../keys';
import type { Mutation, PagedQuery, Query } from '../types';

interface Marking {
  id: string;
  favourite: boolean;
}

export const favouriteIdsQuery = (api: ShopApi): Query<string[]> => ({
  queryKey: keys.favourites,
  queryFn: async () => (await api.listFavouriteIds()).items,
  // Every tile reads this, and a tile scrolling into view is no reason to ask again.
  staleTime: 300_000,
  meta: { partition: 'account' },
});

export const favouritesQuery = (api: ShopApi): PagedQuery<Page<Tile>> => ({
  queryKey: [...keys.favourites, 'tiles'],
  queryFn: ({ pageParam: cursor }) => api.listFavourites({ query: { cursor } }),
  ...byCursor,
  meta: { partition: 'account' },
});

export const markFavourite = (api: ShopApi): Mutation<Marking> => ({
  ...atOnce(keys.favourites, (ids: string[], { id, favourite }: Marking) =>
    favourite ? [...ids, id] : ids.filter((other) => other !== id),
  ),
  mutationFn: ({ id, favourite }) => (favourite ? api.addFavourite : api.removeFavourite)({ params: { id } }),
});
