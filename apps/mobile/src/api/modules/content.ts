import { allPages, byCursor, type ShopApi } from '@lukoshko/client';
import type { Deal, FaqEntry, NewsItem, Page } from '@lukoshko/core';
import { keys } from '../keys';
import type { PagedQuery, Query } from '../types';

export type LegalSlug = Parameters<ShopApi['getLegalText']>[0]['params']['slug'];

const meta = { partition: 'catalogue' } as const;

export const dealsQuery = (api: ShopApi): PagedQuery<Page<Deal>> => ({
  queryKey: [...keys.content, 'deals'],
  queryFn: ({ pageParam: cursor }) => api.listDeals({ query: { cursor } }),
  ...byCursor,
  meta,
});

export const dealQuery = (api: ShopApi, id: string): Query<Deal> => ({
  queryKey: [...keys.content, 'deal', id],
  queryFn: () => api.getDeal({ params: { id } }),
  meta,
});

export const newsQuery = (api: ShopApi): PagedQuery<Page<NewsItem>> => ({
  queryKey: [...keys.content, 'news'],
  queryFn: ({ pageParam: cursor }) => api.listNews({ query: { cursor } }),
  ...byCursor,
  meta,
});

export const newsItemQuery = (api: ShopApi, id: string): Query<NewsItem> => ({
  queryKey: [...keys.content, 'news', id],
  queryFn: () => api.getNews({ params: { id } }),
  meta,
});

export const faqQuery = (api: ShopApi): Query<FaqEntry[]> => ({
  queryKey: [...keys.content, 'faq'],
  queryFn: () => allPages(api.listFaq),
  meta,
});

export const legalTextQuery = (api: ShopApi, slug: LegalSlug): Query<{ body: string }> => ({
  queryKey: [...keys.content, 'legal', slug],
  queryFn: () => api.getLegalText({ params: { slug } }),
});
