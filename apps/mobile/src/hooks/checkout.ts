import {
  isRefusal,
  priceOrder,
  sumOf,
  type Address,
  type Cart,
  type Fulfilment,
  type OrderDraft,
  type OrderRequest,
  type Pricing,
  type Store,
} from '@lukoshko/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { quoteQuery } from '@/api/modules/orders';
import { useApi } from '@/providers/services';
import { useDeliveryAddress } from './addresses';
import { useCard } from './card';
import { usePlaceOrder, useQuote } from './orders';
import { useOnline } from './queries';
import { useChosenStore } from './stores';

export type CodeKind = 'promoCode' | 'giftCardCode';

interface Choices extends Partial<Record<CodeKind, string>> {
  fulfilment: Fulfilment;
  addressId?: string;
  bonusWanted: number;
  giftCards: OrderRequest['giftCards'];
}

export interface Checkout {
  choices: Choices;
  choose(change: Partial<Choices>): void;
  /** Rejects with the reason if the code doesn't apply, and then nothing changes. */
  applyCode(kind: CodeKind, code: string): Promise<void>;
  /** Where the order goes: at most one of the two is set. */
  address?: Address;
  store?: Store;
  balance: number;
  pricing: Pricing;
  /** What is left of the lines that the destination can't supply, by variant. */
  shortages: Map<string, number>;
  /** Why the order can't be placed now. */
  obstacle?: string;
  placing: boolean;
  place(): void;
}

/** The server quotes prices, codes and stock; the slider is previewed here, by the same rule. */
export function useCheckout(cart: Cart): Checkout {
  const api = useApi();
  const cache = useQueryClient();
  const [choices, setChoices] = useState<Choices>({ fulfilment: 'delivery', bonusWanted: 0, giftCards: [] });
  const choose = (change: Partial<Choices>): void => setChoices((chosen) => ({ ...chosen, ...change }));
  const { fulfilment, promoCode, giftCardCode, giftCards, bonusWanted } = choices;

  const destinations = {
    delivery: { address: useDeliveryAddress(choices.addressId) },
    pickup: { store: useChosenStore() },
  };
  const { address, store }: Pick<Checkout, 'address' | 'store'> = destinations[fulfilment];
  const items = cart.items.map(({ variantId, qty }) => ({ variantId, qty }));
  const draft: OrderDraft = { items, fulfilment, storeId: store?.id, promoCode, giftCardCode };

  const { data: quote, error } = useQuote(draft);
  const cardBalance = useCard().data?.balance ?? 0;
  const balance = quote?.balance ?? cardBalance;
  const lines = cart.items.map((line) => ({
    ...line,
    available: Infinity,
    ...quote?.items.find(({ variantId }) => variantId === line.variantId),
    qty: line.qty,
  }));
  const pricing = priceOrder({
    goods: sumOf(lines, (line) => line.price * line.qty),
    giftCardsBought: sumOf(giftCards, (card) => card.nominal),
    promo: promoCode ? quote?.promo : null,
    giftCardBalance: giftCardCode ? quote?.giftCardBalance : 0,
    balance,
    bonusWanted,
  });
  const shortages = new Map(
    lines.filter((line) => line.available < line.qty).map((line) => [line.variantId, line.available]),
  );
  const obstacles = [
    !useOnline() && 'Без связи заказ не оформить. Корзина вас дождётся.',
    isRefusal(error) && error.message,
    shortages.size > 0 && 'Не всё есть в наличии. Измените корзину или способ получения.',
  ];

  const placing = usePlaceOrder('replace');
  return {
    choices,
    choose,
    address,
    store,
    balance,
    pricing,
    shortages,
    obstacle: obstacles.find((obstacle) => obstacle !== false),
    async applyCode(kind, code) {
      await cache.fetchQuery({ ...quoteQuery(api, { ...draft, [kind]: code }), retry: false });
      choose({ [kind]: code });
    },
    placing: placing.isPending,
    place: () =>
      placing.mutate({
        ...draft,
        giftCards,
        addressId: address?.id,
        bonusSpent: pricing.bonusSpent,
        expectedTotal: pricing.total,
        fromCart: true,
      }),
  };
}
