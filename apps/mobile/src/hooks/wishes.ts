import type { Page, Wish } from '@lukoshko/core';
import { useMutation } from '@tanstack/react-query';
import { addWish, changeWish, wishesQuery, type WishChange } from '@/api/modules/wishes';
import type { Action, Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyPages } from './queries';

export const useWishes = (childId?: string): Paged<Page<Wish>> => useMyPages(wishesQuery(useApi(), childId));
export const useAddWish = (): Action<{ childId: string; variantId: string }, Wish> => useMutation(addWish(useApi()));
export const useChangeWish = (id: string): Action<WishChange> => useMutation(changeWish(useApi(), id));
