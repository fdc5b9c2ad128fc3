import { EARN_PERCENT, SPEND_PERCENT } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStatement } from '@/hooks/card';
import { Note, RowGroup, Section } from '../common';
import { StatementRow } from './StatementRow';

const SHOWN = 4;

export function RecentEntries(): ReactNode {
  const entries = useStatement().data?.pages[0]?.items;
  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <Note
        text={`Возвращаем ${EARN_PERCENT}% с покупок. Один бонус — один рубль; ими можно оплатить до ${SPEND_PERCENT}% заказа.`}
      />
    );
  }
  return (
    <Section glyph="history" title="История бонусов" onLink={() => router.push('/statement')}>
      <RowGroup>
        {entries.slice(0, SHOWN).map((entry) => (
          <StatementRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}
