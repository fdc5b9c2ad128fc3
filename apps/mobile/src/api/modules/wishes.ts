import { byCursor, type ShopApi } from '@lukoshko/client';
import type { Page, Wish } from '@lukoshko/core';
import { keys } from '../keys';
import type { Mutation, PagedQuery } from '../types';

export type WishChange = 'takeWish' | 'releaseWish' | 'removeWish';

const meta = { refreshes: [keys.wishes, keys.feed] };

export const wishesQuery = (api: ShopApi, childId?: string): PagedQuery<Page<Wish>> => ({
  queryKey: [...keys.wishes, childId],
  queryFn: ({ pageParam: cursor }) => api.listWishes({ query: { childId, cursor } }),
  ...byCursor,
  meta: { partition: 'account' },
});

export const addWish = (api: ShopApi): Mutation<{ childId: string; variantId: string }, Wish> => ({
  mutationFn: (body) => api.addWish({ body }),
  meta,
});

export const changeWish = (api: ShopApi, id: string): Mutation<WishChange> => ({
  mutationFn: (change) => api[change]({ params: { id } }),
  meta,
});
