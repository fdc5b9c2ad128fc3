import { byCursor, type ShopApi } from '@lukoshko/client';
import type { Feed } from '@lukoshko/core';
import { keys } from '../keys';
import type { PagedQuery } from '../types';

export const feedQuery = (api: ShopApi, profileId: string | null, childId: string | undefined): PagedQuery<Feed> => ({
  queryKey: [...keys.feed, profileId, childId],
  queryFn: ({ pageParam: cursor }) => api.getFeed({ query: { childId, cursor } }),
  ...byCursor,
  meta: { shelf: profileId ? 'account' : 'catalogue' },
});
