import type { Category, Product, ProductFilter, ProductList, Suggestions } from '@lukoshko/core';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { categoriesQuery, productQuery, productsQuery, suggestionsQuery } from '@/api/modules/catalogue';
import type { Paged } from '@/api/types';
import { useApi } from '@/providers/services';

const TYPING_PAUSE_MS = 150;

const selectRootCategories = (categories: Category[]): Category[] =>
  categories.filter(({ parentId }) => parentId === null);

export const useCategories = (): UseQueryResult<Category[]> => useQuery(categoriesQuery(useApi()));
export const useRootCategories = (): UseQueryResult<Category[]> =>
  useQuery({ ...categoriesQuery(useApi()), select: selectRootCategories });
export const useProducts = (filter: ProductFilter): Paged<ProductList> =>
  useInfiniteQuery(productsQuery(useApi(), filter));
export const useProduct = (id = ''): UseQueryResult<Product> =>
  useQuery({ ...productQuery(useApi(), id), enabled: id !== '' });

/** A filter's counts. The last ones stay while new ones load, so that the filter sheet doesn't jump. */
export function useCounts(filter: ProductFilter): ProductList | undefined {
  return useInfiniteQuery({ ...productsQuery(useApi(), filter), placeholderData: keepPreviousData }).data?.pages[0];
}

export function useSuggestions(typed: string): Suggestions | undefined {
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return useQuery({ ...suggestionsQuery(useApi(), q), placeholderData: keepPreviousData }).data;
}
