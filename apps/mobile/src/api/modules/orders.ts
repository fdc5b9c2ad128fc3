import { byCursor, type ShopApi } from '@lukoshko/client';
import { isOpenOrder, isOutage, isRefusal, type Order, type OrderDraft, type Page, type Quote } from '@lukoshko/core';
import { randomUUID } from 'expo-crypto';
import { useSession } from '@/stores/session';
import { keys } from '../keys';
import type { Mutation, PagedQuery, Query } from '../types';

export type OrderState = 'open' | 'delivered' | 'cancelled';

const refreshes = [
  keys.orders,
  keys.card,
  keys.cart,
  keys.quote,
  keys.products,
  keys.giftCards,
  keys.wishes,
  keys.feed,
];

export const orderListsKey = [...keys.orders, 'list'];

export const ordersQuery = (api: ShopApi, state?: OrderState): PagedQuery<Page<Order>> => ({
  queryKey: [...orderListsKey, state],
  queryFn: ({ pageParam: cursor }) => api.listOrders({ query: { cursor, state } }),
  ...byCursor,
  meta: { partition: 'account' },
});

export const orderQuery = (api: ShopApi, id: string): Query<Order> => ({
  queryKey: [...keys.orders, id],
  queryFn: () => api.getOrder({ params: { id } }),
  meta: { partition: 'account' },
});

export const quoteQuery = (api: ShopApi, body: OrderDraft): Query<Quote> => ({
  queryKey: [...keys.quote, body],
  queryFn: () => api.quoteOrder({ body }),
  gcTime: 60_000,
});

async function rememberKey(goods: string, key: string | undefined): Promise<void> {
  // A stored state's setState settles once it has been written.
  await useSession.setState(({ unansweredOrders }) => ({ unansweredOrders: { ...unansweredOrders, [goods]: key } }));
}

/** Stores the order's key before sending and keeps it until a verdict comes, so that no retry orders twice. */
async function placeOnce(api: ShopApi, body: OrderDraft): Promise<Order> {
  const goods = JSON.stringify([body.items, body.giftCards?.map(({ nominal }) => nominal)]);
  const key = useSession.getState().unansweredOrders[goods] ?? randomUUID();
  await rememberKey(goods, key);
  const order = await api.placeOrder({ headers: { 'idempotency-key': key }, body }).catch(async (error: unknown) => {
    // A rate limit turns a request away before its key is looked at.
    if (!isOutage(error) && !isRefusal(error, 'too_many_requests')) await rememberKey(goods, undefined);
    throw error;
  });
  await rememberKey(goods, undefined);
  // The key was left from an order that has since closed, so this is a new purchase of the same goods.
  return isOpenOrder(order.status) ? order : placeOnce(api, body);
}

function changingOrder<Input>(api: ShopApi, mutationFn: (input: Input) => Promise<Order>): Mutation<Input, Order> {
  return {
    mutationFn,
    onSuccess: (order, _input, _context, { client }) => client.setQueryData(orderQuery(api, order.id).queryKey, order),
    meta: { refreshes },
  };
}

export const placeOrder = (api: ShopApi): Mutation<OrderDraft, Order> =>
  changingOrder(api, (draft) => placeOnce(api, draft));

export const cancelOrder = (api: ShopApi): Mutation<string, Order> =>
  changingOrder(api, (id) => api.cancelOrder({ params: { id } }));
