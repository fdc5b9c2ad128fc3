import type { Notice, NoticeKind } from '@lukoshko/core';
import { openLink } from '@/hooks/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { formatMoment } from '@/utils/dates';
import { GlyphCircle, Pill, Tap, Txt, type GlyphName } from '../common';

const EMBLEMS: Record<NoticeKind, { name: GlyphName; tone: Tone }> = {
  order: { name: 'local-shipping', tone: 'primary' },
  chat: { name: 'chat-bubble', tone: 'info' },
  bonus: { name: 'stars', tone: 'bonus' },
  family: { name: 'group', tone: 'family' },
  gift_card: { name: 'card-giftcard', tone: 'gift' },
  promo: { name: 'sell', tone: 'bonus' },
};

export function NoticeTile({ notice, fresh }: { notice: Notice; fresh: boolean }): ReactNode {
  return (
    <Tap
      className={`flex-row gap-3 rounded-2xl border bg-white p-4 ${fresh ? 'border-primary-fill' : 'border-line'}`}
      onPress={() => openLink(notice.link)}
    >
      <GlyphCircle {...EMBLEMS[notice.kind]} />
      <View className="flex-1 gap-1">
        <Txt kind="strong">{notice.title}</Txt>
        <Txt kind="label">{notice.body}</Txt>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Txt kind="caption">{formatMoment(notice.createdAt)}</Txt>
          {fresh && <Pill text="Новое" />}
        </View>
      </View>
    </Tap>
  );
}
