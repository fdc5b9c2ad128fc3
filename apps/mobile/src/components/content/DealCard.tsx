import type { Deal } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { formatSpan } from '@/utils/dates';
import { Panel, Picture, Pill, Tap, Txt } from '../common';

interface Props {
  deal: Deal;
  tone?: Tone;
}

export function DealPanel({ deal, tone = 'bonus' }: Props): ReactNode {
  return (
    <Panel tone={tone} className="grow flex-row items-center gap-3">
      <View className="flex-1 items-start gap-1">
        <Txt kind="strong">{deal.title}</Txt>
        {deal.subtitle ? (
          <Txt kind="caption" tone="neutral">
            {deal.subtitle}
          </Txt>
        ) : null}
        <Pill tone="bonus" ground="fill" text={`ещё ${formatSpan(Date.parse(deal.endsAt) - Date.now())}`} />
      </View>
      <Picture photo={deal.image} icon="tag" iconSize={48} className="h-20 w-20 rounded-2xl" />
    </Panel>
  );
}

export function DealCard(props: Props): ReactNode {
  return (
    <Tap role="link" className="grow" onPress={() => router.push(`/deals/${props.deal.id}`)}>
      <DealPanel {...props} />
    </Tap>
  );
}
