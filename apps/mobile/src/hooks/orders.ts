import { formatMoney, isRefusal, type Order, type OrderDraft, type Page, type Quote } from '@lukoshko/core';
import {
  keepPreviousData,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import {
  cancelOrder,
  orderListsKey,
  orderQuery,
  ordersQuery,
  placeOrder,
  quoteQuery,
  type OrderState,
} from '@/api/modules/orders';
import type { Action, Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { celebrate, toast } from '@/stores/overlays';
import { useMyPages, useMyQuery } from './queries';

export type { OrderState };

export const useOrders = (state?: OrderState): Paged<Page<Order>> => useMyPages(ordersQuery(useApi(), state));
export const useCancelOrder = (): Action<string, Order> => useMutation(cancelOrder(useApi()));

/** An order that is in a list opens from there at once, offline too. */
export function useOrder(id: string): UseQueryResult<Order> {
  const cache = useQueryClient();
  const listed = (): Order | undefined =>
    cache
      .getQueriesData<InfiniteData<Page<Order>>>({ queryKey: orderListsKey })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find((order) => order.id === id);
  return useMyQuery({ ...orderQuery(useApi(), id), initialData: listed, initialDataUpdatedAt: 0 });
}

export function useQuote(draft: OrderDraft): UseQueryResult<Quote> {
  return useMyQuery({ ...quoteQuery(useApi(), draft), placeholderData: keepPreviousData });
}

/** Places an order and opens it, on top of this screen or in its place. */
export function usePlaceOrder(open: 'push' | 'replace'): Action<OrderDraft, Order> {
  // If she has left before the answer, the screen that she is on now isn't ours to replace.
  const way = useRef(open);
  useEffect(() => {
    way.current = open;
    return () => void (way.current = 'push');
  }, [open]);
  return useMutation({
    ...placeOrder(useApi()),
    onSettled(order, error) {
      if (order) {
        router[way.current](`/orders/${order.id}`);
        const text =
          order.total > 0 ? `Оплата при получении: ${formatMoney(order.total)}.` : 'Доплачивать ничего не нужно.';
        celebrate({ icon: 'parcel', title: `Заказ № ${order.number} оформлен`, text });
      } else if (isRefusal(error, 'key_reused')) {
        // An earlier try, whose reply was lost, went through.
        router[way.current]('/orders');
        toast('Этот заказ уже оформлен');
      }
    },
  });
}
