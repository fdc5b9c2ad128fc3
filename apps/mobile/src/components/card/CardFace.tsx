import { counted, formatCount, formatSigned, type Card } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER, type Tone } from '@/constants/theme';
import { useBrightScreen } from '@/hooks/brightness';
import { formatDay } from '@/utils/dates';
import { Art, Pill, Tap, Txt } from '../common';
import { CardBarcode } from './CardBarcode';

const WIDEST_BARCODE = 420;

export function cardTitle({ memberCount }: Card): string {
  return memberCount > 1 ? 'Семейная карта' : 'Бонусная карта';
}

function Figure({ title, value, tone, note }: { title: string; value: string; tone: Tone; note?: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${title}: ${value}`} className="flex-1">
      <Txt kind="caption">{title}</Txt>
      <Txt kind="display" tone={tone}>
        {value}
      </Txt>
      {note ? <Txt kind="caption">{note}</Txt> : null}
    </View>
  );
}

function arrival({ pending, nextArrival }: Card): string | undefined {
  if (!nextArrival) return pending > 0 ? 'через 14 дней после получения' : undefined;
  return `${nextArrival.amount === pending ? 'придут' : `${formatCount(nextArrival.amount)} из них —`} ${formatDay(nextArrival.at)}`;
}

export function CardFace({ card }: { card: Card }): ReactNode {
  const width = Math.min(WIDEST_BARCODE, useWindowDimensions().width - 2 * GUTTER - 4);
  useBrightScreen();
  const inDebt = card.balance < 0;
  return (
    <View className="overflow-hidden rounded-2xl border-2 border-art-leaf">
      <View className="flex-row flex-wrap items-center gap-2 bg-primary-tint px-4 py-2.5">
        <Art name="logo" size={28} />
        <Txt kind="strong" className="grow">
          {cardTitle(card)}
        </Txt>
        {card.memberCount > 1 && (
          <Pill ground="white" text={counted(card.memberCount, ['участник', 'участника', 'участников'])} />
        )}
      </View>
      <Tap
        aria-label="Открыть штрихкод на весь экран"
        className="items-center pb-3 pt-5"
        onPress={() => router.push('/barcode')}
      >
        <CardBarcode number={card.number} width={width} height={150} />
      </Tap>
      <View className="flex-row gap-3 border-t border-line px-4 py-3">
        <Figure
          title={inDebt ? 'После возврата' : 'Можно потратить'}
          value={formatCount(card.balance)}
          tone={inDebt ? 'error' : 'primary'}
          note={inDebt ? 'погасят новые покупки' : undefined}
        />
        <Figure title="Ожидают" value={formatSigned(card.pending)} tone="bonus" note={arrival(card)} />
      </View>
    </View>
  );
}
