import { formatMoney, GIFT_CARD_STATUS_TITLES, groupCode, type GiftCard } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/utils/dates';
import { copyCode } from '@/utils/sharing';
import { Art, Panel, Pill, RoundButton, RowGroup, Txt } from '../common';
import { BoughtGiftCard } from './BoughtGiftCard';

export function GiftCardFace({ card }: { card: GiftCard }): ReactNode {
  const { code, nominal, balance, status, validTo, orderId } = card;
  const tone = status === 'active' ? 'gift' : 'neutral';
  if (code === null || balance === null) {
    return (
      <RowGroup>
        <BoughtGiftCard
          card={card}
          below={<Pill tone={tone} text={GIFT_CARD_STATUS_TITLES[status]} />}
          onPress={orderId ? () => router.push(`/orders/${orderId}`) : undefined}
        />
      </RowGroup>
    );
  }
  return (
    <Panel tone={tone} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start">
          <Pill tone={tone} ground="white" text={GIFT_CARD_STATUS_TITLES[status]} />
          <Txt kind="display" className="mt-1">
            {formatMoney(balance)}
          </Txt>
          <Txt
            kind="caption"
            tone="neutral"
          >{`из ${formatMoney(nominal)}${validTo ? ` · до ${formatDay(validTo)}` : ''}`}</Txt>
        </View>
        <Art name="gift" size={64} />
      </View>
      {status === 'active' && (
        <View className="flex-row items-center rounded-xl bg-white pl-3">
          <Txt kind="label" selectable className="flex-1">
            {groupCode(code)}
          </Txt>
          <RoundButton
            glyph="content-copy"
            ground="none"
            label="Копировать код"
            onPress={() => copyCode(groupCode(code))}
          />
        </View>
      )}
    </Panel>
  );
}
