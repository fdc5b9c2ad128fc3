import type { Page, PublicReview, Review } from '@lukoshko/core';
import { useInfiniteQuery, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { ownReviewsQuery, reviewsQuery, saveReview, type ReviewDraft } from '@/api/modules/reviews';
import type { Action, Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyQuery } from './queries';

export const useReviews = (productId: string): Paged<Page<PublicReview>> =>
  useInfiniteQuery(reviewsQuery(useApi(), productId));
export const useOwnReviews = (orderId: string): UseQueryResult<Review[]> =>
  useMyQuery(ownReviewsQuery(useApi(), orderId));
export const useSaveReview = (): Action<ReviewDraft, Review> => useMutation(saveReview(useApi()));
