import { MINE } from './types';

/** The root of each domain's query keys, in one place because a change in one domain refreshes others. */
export const keys = {
  addresses: [MINE, 'addresses'],
  card: [MINE, 'card'],
  cart: [MINE, 'cart'],
  chat: [MINE, 'chat'],
  children: [MINE, 'children'],
  family: [MINE, 'family'],
  favourites: [MINE, 'favourites'],
  feed: [MINE, 'feed'],
  giftCards: [MINE, 'gift-cards'],
  me: [MINE, 'profile'],
  notices: [MINE, 'notices'],
  orders: [MINE, 'orders'],
  quote: [MINE, 'quote'],
  ownReviews: [MINE, 'reviews'],
  wishes: [MINE, 'wishes'],
  categories: ['categories'],
  content: ['content'],
  products: ['products'],
  stores: ['stores'],
} as const;
