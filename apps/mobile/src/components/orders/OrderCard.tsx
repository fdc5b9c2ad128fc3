import { formatMoney, ORDER_STATUS_TITLES, ORDER_STATUS_TONES, type Order } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/utils/dates';
import { Picture, Pill, Tap, Txt } from '../common';

const SHOWN_PICTURES = 3;

export function OrderCard({ order }: { order: Order }): ReactNode {
  const pictures = [
    ...order.items.map(({ photo }) => ({ photo })),
    ...order.giftCards.map(() => ({ photo: null, icon: 'gift' as const })),
  ];
  return (
    <Tap
      role="link"
      className="gap-3 rounded-2xl border border-line p-4"
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Txt kind="strong">{`Заказ № ${order.number}`}</Txt>
          <Pill tone={ORDER_STATUS_TONES[order.status]} text={ORDER_STATUS_TITLES[order.status]} />
        </View>
        <Txt kind="caption">{`${formatDay(order.createdAt)} · ${order.store ? 'самовывоз' : 'доставка'}`}</Txt>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {pictures.slice(0, SHOWN_PICTURES).map((picture, index) => (
          <Picture key={index} {...picture} className="h-12 w-12 rounded-xl" />
        ))}
        {pictures.length > SHOWN_PICTURES && <Txt kind="label">{`+${pictures.length - SHOWN_PICTURES}`}</Txt>}
        <Txt kind="heading" className="grow text-right">
          {formatMoney(order.total)}
        </Txt>
      </View>
    </Tap>
  );
}
