import { allPages, type ShopApi } from '@lukoshko/client';
import type { GiftCard } from '@lukoshko/core';
import { keys } from '../keys';
import type { Query } from '../types';

/** Not persisted: anyone who reads `code` can spend the gift card. */
export const giftCardsQuery = (api: ShopApi): Query<GiftCard[]> => ({
  queryKey: keys.giftCards,
  queryFn: () => allPages(api.listGiftCards),
});
