import { byCursor, type ShopApi } from '@lukoshko/client';
import type { InboxPage } from '@lukoshko/core';
import { keys } from '../keys';
import type { Mutation, PagedQuery } from '../types';

export const inboxQuery = (api: ShopApi): PagedQuery<InboxPage> => ({
  queryKey: keys.notices,
  queryFn: ({ pageParam: cursor }) => api.listNotices({ query: { cursor } }),
  ...byCursor,
  meta: { partition: 'account' },
});

export const markNoticesRead = (api: ShopApi): Mutation<number> => ({
  mutationFn: (upTo) => api.markNoticesRead({ body: { upTo } }),
  meta: { refreshes: [keys.notices], inlineError: true },
});
