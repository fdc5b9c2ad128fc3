import type { Wish } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChangeWish } from '@/hooks/wishes';
import { askToConfirm } from '@/stores/overlays';
import { Button, Panel, Pill, RoundButton } from '../common';
import { LineItem } from '../orders/LineItem';

function Progress({ wish: { status, takenByMe, takenByName, inStock } }: { wish: Wish }): ReactNode {
  if (status === 'given') return <Pill text="Подарено" />;
  if (takenByMe) return <Pill tone="gift" text="Дарите вы" />;
  if (status === 'taken')
    return <Pill tone="gift" className="shrink" text={takenByName ? `Дарит ${takenByName}` : 'Уже дарят'} />;
  return inStock ? null : <Pill tone="neutral" text="Нет в наличии" />;
}

export function WishCard({ wish }: { wish: Wish }): ReactNode {
  const { mutate: change, isPending } = useChangeWish(wish.id);
  const remove = (): void =>
    askToConfirm({
      title: 'Убрать желание?',
      text: wish.title,
      action: 'Убрать',
      onConfirm: () => change('removeWish'),
    });
  return (
    <Panel className="grow justify-between gap-3">
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap gap-1">
          <Pill tone="bonus" className="shrink" text={`${wish.childName} мечтает`} />
          <Progress wish={wish} />
        </View>
        {wish.canRemove && (
          <RoundButton
            glyph="close"
            ground="none"
            className="-m-2.5"
            label={`Убрать желание: ${wish.title}`}
            onPress={remove}
          />
        )}
      </View>
      <LineItem linked line={wish} />
      {wish.status === 'open' && <Button small title="Я подарю" busy={isPending} onPress={() => change('takeWish')} />}
      {wish.status === 'taken' && wish.takenByMe && (
        <View className="flex-row gap-2">
          <Button
            small
            look="soft"
            className="flex-1"
            title="Не подарю"
            busy={isPending}
            onPress={() => change('releaseWish')}
          />
          <Button
            small
            className="flex-1"
            title="Купить"
            onPress={() => router.push(`/product/${wish.productId}?variantId=${wish.variantId}`)}
          />
        </View>
      )}
    </Panel>
  );
}
