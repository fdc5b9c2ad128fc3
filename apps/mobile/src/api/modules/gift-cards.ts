import { allPages, type ShopApi } from '@lukoshko/client';
import type { GiftCard } from '@lukoshko/core';
import { keys } from '../keys';
import type { Query } from '../types';

/** On no shelf, because a code is money. */
export const giftCardsQuery = (api: ShopApi): Query<GiftCard[]> => ({
  queryKey: keys.giftCards,
  queryFn: () => allPages(api.listGiftCards),
});
