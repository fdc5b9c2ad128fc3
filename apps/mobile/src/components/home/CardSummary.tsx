import { EARN_PERCENT, formatBonuses, formatCount, type Card } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCard } from '@/hooks/card';
import { formatDay } from '@/utils/dates';
import { cardTitle } from '../card/CardFace';
import { Banner, Bone, Txt } from '../common';

function outlook({ pending, nextArrival }: Card): string {
  if (nextArrival) return `ещё +${formatCount(nextArrival.amount)} — ${formatDay(nextArrival.at)}`;
  return pending > 0 ? `ещё +${formatCount(pending)} за заказы в пути` : `возвращаем ${EARN_PERCENT}% с каждой покупки`;
}

export function CardSummary(): ReactNode {
  const { data: card, isFetching } = useCard();
  if (!card) return isFetching && <Bone className="h-24" />;
  return (
    <Banner icon="card" tone="primary" onPress={() => router.navigate('/card')}>
      <Txt kind="caption" tone="neutral">
        {cardTitle(card)}
      </Txt>
      <Txt kind="title">{formatBonuses(card.balance)}</Txt>
      <Txt kind="caption" tone="neutral">
        {outlook(card)}
      </Txt>
    </Banner>
  );
}
