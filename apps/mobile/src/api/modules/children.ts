import { allPages, type ShopApi } from '@lukoshko/client';
import type { Child, childForm } from '@lukoshko/core';
import type { z } from 'zod';
import { keys } from '../keys';
import type { Mutation, Query } from '../types';

export type ChildDraft = z.input<typeof childForm> & { id?: string };

const refreshes = [keys.children, keys.feed, keys.wishes, keys.chat];

/** Not persisted: the response contains `healthNotes`. */
export const childrenQuery = (api: ShopApi): Query<Child[]> => ({
  queryKey: keys.children,
  queryFn: () => allPages(api.listChildren),
});

export const saveChild = (api: ShopApi): Mutation<ChildDraft, Child> => ({
  mutationFn: ({ id, ...body }) => (id ? api.updateChild({ params: { id }, body }) : api.addChild({ body })),
  meta: { refreshes, inlineError: true },
});

export const removeChild = (api: ShopApi): Mutation<string> => ({
  mutationFn: (id) => api.removeChild({ params: { id } }),
  meta: { refreshes },
});
