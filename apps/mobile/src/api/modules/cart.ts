import type { ShopApi } from '@lukoshko/client';
import type { Cart, CartLine } from '@lukoshko/core';
import { atOnce } from '../at-once';
import { keys } from '../keys';
import type { Mutation, Query } from '../types';

export const cartQuery = (api: ShopApi): Query<Cart> => ({
  queryKey: keys.cart,
  queryFn: () => api.getCart(),
  meta: { partition: 'account' },
});

function withLine(cart: Cart, line: CartLine): Cart {
  const lines = new Map(cart.items.map((item) => [item.variantId, item])).set(line.variantId, line);
  return { ...cart, items: [...lines.values()].filter(({ qty }) => qty > 0) };
}

export const setCartLine = (api: ShopApi): Mutation<CartLine> => ({
  ...atOnce(keys.cart, withLine),
  mutationFn: ({ variantId, qty }) => api.setCartLine({ params: { variantId }, body: { qty } }),
});

export const repeatOrder = (api: ShopApi): Mutation<string, Cart & { skipped: number }> => ({
  mutationFn: (id) => api.repeatOrder({ params: { id } }),
  onSuccess: (cart, _id, _context, { client }) => client.setQueryData(keys.cart, cart),
});
