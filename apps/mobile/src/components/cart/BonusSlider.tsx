import { formatCount, SPEND_PERCENT, type Pricing } from '@lukoshko/core';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import type { Checkout } from '@/hooks/checkout';
import { Panel, Txt } from '../common';

/** Why the slider stops where it does. */
function explainLimit({ maxBonus, bonusLimit, bonusSpent }: Pricing, balance: number): string {
  if (balance <= 0) return 'Списать пока нечего. Бонусы приходят через 14 дней после получения заказа.';
  const reach = bonusSpent === maxBonus ? 'Это максимум' : `Можно до ${formatCount(maxBonus)}`;
  return bonusLimit === 'share'
    ? `${reach}: ${SPEND_PERCENT}% стоимости товаров. На карте ${formatCount(balance)}.`
    : `${reach}: всё, что есть на карте.`;
}

export function BonusSlider({ checkout: { pricing, balance, choose } }: { checkout: Checkout }): ReactNode {
  const { maxBonus, bonusSpent } = pricing;
  return (
    <Panel tone="primary">
      <View className="flex-row items-center justify-between gap-2">
        <Txt kind="strong" className="shrink">
          Списать бонусы
        </Txt>
        <Txt kind="title" tone="primary">
          {formatCount(bonusSpent)}
        </Txt>
      </View>
      {maxBonus > 0 && (
        <View className="justify-center">
          <View className="absolute inset-x-1 h-2 rounded-full bg-white">
            <View className="h-2 rounded-full bg-primary-fill" style={{ width: `${(100 * bonusSpent) / maxBonus}%` }} />
          </View>
          <Slider
            aria-label="Списать бонусы"
            aria-valuemin={0}
            aria-valuemax={maxBonus}
            aria-valuenow={bonusSpent}
            maximumValue={maxBonus}
            step={1}
            tapToSeek
            value={bonusSpent}
            onValueChange={(bonuses) => choose({ bonusWanted: Math.round(bonuses) })}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor={palette.primary.text}
            style={{ height: 44 }}
          />
        </View>
      )}
      <Txt kind="caption" tone="neutral">
        {explainLimit(pricing, balance)}
      </Txt>
    </Panel>
  );
}
