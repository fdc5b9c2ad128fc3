import type { Deal, FaqEntry, NewsItem, Page } from '@lukoshko/core';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  dealQuery,
  dealsQuery,
  faqQuery,
  legalTextQuery,
  newsItemQuery,
  newsQuery,
  type LegalSlug,
} from '@/api/modules/content';
import type { Paged } from '@/api/types';
import { useApi } from '@/providers/services';

export const useDeals = (): Paged<Page<Deal>> => useInfiniteQuery(dealsQuery(useApi()));
export const useDeal = (id: string): UseQueryResult<Deal> => useQuery(dealQuery(useApi(), id));
export const useNews = (): Paged<Page<NewsItem>> => useInfiniteQuery(newsQuery(useApi()));
export const useNewsItem = (id: string): UseQueryResult<NewsItem> => useQuery(newsItemQuery(useApi(), id));
export const useFaq = (): UseQueryResult<FaqEntry[]> => useQuery(faqQuery(useApi()));
export const useLegalText = (slug: LegalSlug): UseQueryResult<{ body: string }> =>
  useQuery(legalTextQuery(useApi(), slug));
