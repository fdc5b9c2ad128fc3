import { byCursor, type ShopApi } from '@lukoshko/client';
import type { BonusTxn, Card, Page } from '@lukoshko/core';
import { keys } from '../keys';
import type { Mutation, PagedQuery, Query } from '../types';

export const cardQuery = (api: ShopApi): Query<Card> => ({
  queryKey: keys.card,
  queryFn: () => api.getCard(),
  gcTime: Infinity,
  meta: { partition: 'card' },
});

export const statementQuery = (api: ShopApi): PagedQuery<Page<BonusTxn>> => ({
  queryKey: [...keys.card, 'statement'],
  queryFn: ({ pageParam: cursor }) => api.getCardHistory({ query: { cursor } }),
  ...byCursor,
  meta: { partition: 'account' },
});

export const createSpendCode = (api: ShopApi): Mutation<void, { code: string; expiresAt: string }> => ({
  mutationFn: () => api.createSpendCode(),
});
