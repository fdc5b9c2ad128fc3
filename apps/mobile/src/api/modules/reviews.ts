import { allPages, byCursor, type ShopApi } from '@lukoshko/client';
import type { Page, PublicReview, Review } from '@lukoshko/core';
import { keys } from '../keys';
import type { Mutation, PagedQuery, Query } from '../types';

export type ReviewDraft = Pick<Review, 'orderId' | 'productId' | 'rating' | 'text'> & { id?: string };

export const reviewsQuery = (api: ShopApi, productId: string): PagedQuery<Page<PublicReview>> => ({
  queryKey: [...keys.products, productId, 'reviews'],
  queryFn: ({ pageParam: cursor }) => api.listReviews({ query: { productId, cursor } }),
  ...byCursor,
  meta: { partition: 'catalogue' },
});

export const ownReviewsQuery = (api: ShopApi, orderId: string): Query<Review[]> => ({
  queryKey: [...keys.ownReviews, orderId],
  queryFn: () => allPages(({ query }) => api.listOwnReviews({ query: { ...query, orderId } })),
});

export const saveReview = (api: ShopApi): Mutation<ReviewDraft, Review> => ({
  mutationFn: ({ id, ...body }) => (id ? api.updateReview({ params: { id }, body }) : api.addReview({ body })),
  meta: { refreshes: [keys.ownReviews] },
});
