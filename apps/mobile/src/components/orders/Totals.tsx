import { formatBonuses, formatMoney, KOPECKS_PER_BONUS, type OrderStatus, type Pricing } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Pill, Txt } from '../common';

const TOTAL_TITLES: Partial<Record<OrderStatus, string>> = { delivered: 'Оплачено', cancelled: 'Сумма заказа' };

function Sum({
  title,
  kopecks,
  kind,
  tone,
}: {
  title: string;
  kopecks: number;
  kind?: 'heading';
  tone?: Tone;
}): ReactNode {
  return (
    <View className="flex-row justify-between gap-3">
      <Txt kind={kind} className="shrink">
        {title}
      </Txt>
      <Txt kind={kind} tone={tone} className="shrink-0">
        {formatMoney(kopecks)}
      </Txt>
    </View>
  );
}

export function Totals({
  sums,
}: {
  sums: Omit<Pricing, 'maxBonus' | 'bonusLimit'> & { status?: OrderStatus; refunded?: number };
}): ReactNode {
  const { status = 'placed', refunded = 0 } = sums;
  const discounts = {
    'Скидка по промокоду': sums.promoDiscount,
    Бонусы: sums.bonusSpent * KOPECKS_PER_BONUS,
    'С подарочной карты': sums.giftCardUsed,
  };
  return (
    <View className="gap-1">
      <Sum title="Товары" kopecks={sums.subtotal} />
      {Object.entries(discounts).map(
        ([title, kopecks]) => kopecks > 0 && <Sum key={title} title={title} kopecks={-kopecks} tone="primary" />,
      )}
      <Sum kind="heading" title={TOTAL_TITLES[status] ?? 'При получении'} kopecks={sums.total} />
      {refunded > 0 && <Sum title="Вернули вам" kopecks={refunded} />}
      {sums.earned > 0 && status !== 'cancelled' && (
        <Pill tone="bonus" className="mt-1 self-start" text={`+${formatBonuses(sums.earned)} за заказ`} />
      )}
    </View>
  );
}
