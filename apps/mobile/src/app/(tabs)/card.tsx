import { EARN_PERCENT } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CardFace } from '@/components/card/CardFace';
import { RecentEntries } from '@/components/card/RecentEntries';
import { SpendCode } from '@/components/card/SpendCode';
import { Body, Loaded, PanelSkeleton, Row, RowGroup, Screen, TabTitle } from '@/components/common';
import { useCard, useStatement } from '@/hooks/card';

export default function CardTab(): ReactNode {
  const card = useCard();
  const statement = useStatement();
  return (
    <Screen
      header={<TabTitle title="Карта" caption={card.data && 'Покажите штрихкод на кассе'} />}
      guest={{
        icon: 'card',
        text: `Одна карта на всю семью: ${EARN_PERCENT}% с каждой покупки возвращаются бонусами.`,
      }}
      offlineText="Нет сети. Штрихкод работает и без неё."
    >
      <Loaded query={card} skeleton={<PanelSkeleton />}>
        {(shown) => (
          <Body onRefresh={() => Promise.all([card.refetch(), statement.refetch()])}>
            <CardFace card={shown} />
            <SpendCode />
            <RecentEntries />
            <RowGroup>
              <Row
                glyph="group"
                tone="family"
                title="Семья"
                caption="Копите бонусы вместе с близкими"
                onPress={() => router.push('/family')}
              />
            </RowGroup>
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
