import type { Cart, CartLine } from '@lukoshko/core';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { cartQuery, repeatOrder, setCartLine } from '@/api/modules/cart';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyQuery } from './queries';
import { whenSignedIn } from './session';

export const useCart = (): UseQueryResult<Cart> => useMyQuery(cartQuery(useApi()));
export const useSetCartLine = (): Action<CartLine> => useMutation(setCartLine(useApi()));
export const useRepeatOrder = (): Action<string, Cart & { skipped: number }> => useMutation(repeatOrder(useApi()));

export function useUnitsInCart(variantId: string | null): number {
  const cart = useMyQuery({ ...cartQuery(useApi()), refetchOnMount: false }).data;
  return cart?.items.find((line) => line.variantId === variantId)?.qty ?? 0;
}

/** Adds one more unit, after signing in if need be. */
export function useAddToCart(): (line: Omit<CartLine, 'qty'>) => void {
  const api = useApi();
  const cache = useQueryClient();
  const { mutate } = useSetCartLine();
  return (line) =>
    whenSignedIn('Корзина сохранится, и её можно будет открыть с любого телефона.', async () => {
      // If the cart can't be read, the change below fails too, and says why.
      const cart = await cache.ensureQueryData({ ...cartQuery(api), retry: false }).catch(() => undefined);
      const known = cart?.items.find(({ variantId }) => variantId === line.variantId);
      mutate({ ...line, ...known, qty: (known?.qty ?? 0) + 1 });
    });
}
