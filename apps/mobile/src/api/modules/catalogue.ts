import { byCursor, type ShopApi } from '@lukoshko/client';
import type { Category, Product, ProductFilter, ProductList, Suggestions } from '@lukoshko/core';
import { keys } from '../keys';
import type { PagedQuery, Query } from '../types';

const meta = { partition: 'catalogue' } as const;

export const categoriesQuery = (api: ShopApi): Query<Category[]> => ({
  queryKey: keys.categories,
  queryFn: async () => (await api.getCatalogue()).items,
  meta,
});

export const productsQuery = (api: ShopApi, filter: ProductFilter): PagedQuery<ProductList> => ({
  queryKey: [...keys.products, filter],
  queryFn: ({ pageParam: cursor }) => api.listProducts({ query: { ...filter, cursor } }),
  ...byCursor,
  // Or each return from a product would reload every page scrolled so far.
  staleTime: 60_000,
  meta,
});

export const productQuery = (api: ShopApi, id: string): Query<Product> => ({
  queryKey: [...keys.products, id],
  queryFn: () => api.getProduct({ params: { id } }),
  meta,
});

export const suggestionsQuery = (api: ShopApi, q: string): Query<Suggestions> => ({
  queryKey: [...keys.products, 'suggestions', q],
  queryFn: () => api.suggest({ query: { q } }),
  enabled: q.length > 1,
  gcTime: 60_000,
});
