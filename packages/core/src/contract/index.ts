import { accountRoutes } from './account';
import { addressRoutes } from './addresses';
import { authRoutes } from './auth';
import { cardRoutes } from './card';
import { cartRoutes } from './cart';
import { catalogueRoutes } from './catalogue';
import { chatRoutes } from './chat';
import { childRoutes } from './children';
import { contentRoutes } from './content';
import { familyRoutes } from './family';
import { favouriteRoutes } from './favourites';
import { feedRoutes } from './feed';
import { giftCardRoutes } from './gift-cards';
import { healthRoutes } from './health';
import { listingRoutes } from './listing';
import { noticeRoutes } from './notices';
import { orderRoutes } from './orders';
import { profileRoutes } from './profile';
import { promoRoutes } from './promo';
import { reviewRoutes } from './reviews';
import { searchRoutes } from './search';
import { spendCodeRoutes } from './spend-code';
import { storeRoutes } from './stores';
import { wishRoutes } from './wishes';

export * from './account';
export * from './addresses';
export * from './auth';
export * from './card';
export * from './cart';
export * from './catalogue';
export * from './chat';
export * from './children';
export * from './content';
export * from './family';
export * from './favourites';
export * from './feed';
export * from './fields';
export * from './gift-cards';
export * from './health';
export * from './listing';
export * from './notices';
export * from './orders';
export * from './profile';
export * from './promo';
export * from './reviews';
export * from './route';
export * from './search';
export * from './spend-code';
export * from './stores';
export * from './wishes';

/** The routes that the app calls. */
export const shopRoutes = {
  ...accountRoutes,
  ...addressRoutes,
  ...authRoutes,
  ...cardRoutes,
  ...cartRoutes,
  ...catalogueRoutes,
  ...chatRoutes,
  ...childRoutes,
  ...contentRoutes,
  ...familyRoutes,
  ...favouriteRoutes,
  ...feedRoutes,
  ...giftCardRoutes,
  ...healthRoutes,
  ...listingRoutes,
  ...noticeRoutes,
  ...orderRoutes,
  ...profileRoutes,
  ...promoRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...spendCodeRoutes,
  ...storeRoutes,
  ...wishRoutes,
};
