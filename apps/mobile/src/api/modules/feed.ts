import { byCursor, type ShopApi } from '@lukoshko/client';
import type { Feed } from '@lukoshko/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { keys } from '../keys';
import type { PagedQuery } from '../types';

export const feedQuery = (api: ShopApi, profileId: string | null, childId: string | undefined): PagedQuery<Feed> => ({
  queryKey: [...keys.feed, profileId, childId],
  queryFn: ({ pageParam: cursor }) => api.getFeed({ query: { childId, cursor } }),
  ...byCursor,
  meta: { partition: profileId ? 'account' : 'catalogue' },
});

/** The children in the most recently fetched feed. */
export function getCachedFeedChildren(queryClient: QueryClient): Feed['children'] | undefined {
  const feeds = queryClient.getQueryCache().findAll({ queryKey: keys.feed });
  const [latestFeed] = feeds.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return latestFeed && queryClient.getQueryData<InfiniteData<Feed>>(latestFeed.queryKey)?.pages[0]?.children;
}
