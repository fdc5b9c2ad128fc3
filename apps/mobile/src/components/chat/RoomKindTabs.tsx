import { ROOM_KINDS, type RoomKind } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { useUnreadMessages } from '@/hooks/rooms';
import { CountBadge, Tap, Txt } from '../common';

const TITLES: Record<RoomKind, string> = { support: 'Поддержка', doctor: 'Врачи', community: 'Сообщество' };

export function RoomKindTabs({ chosen, onChoose }: { chosen: RoomKind; onChoose(kind: RoomKind): void }): ReactNode {
  const unread = useUnreadMessages();
  return (
    <View role="tablist" className="flex-row rounded-full bg-neutral-tint">
      {ROOM_KINDS.map((kind) => (
        <Tap
          key={kind}
          role="tab"
          aria-selected={kind === chosen}
          aria-label={unread[kind] > 0 ? `${TITLES[kind]}: ${unread[kind]}` : TITLES[kind]}
          className={`shrink grow items-center justify-center rounded-full px-2 ${kind === chosen ? 'bg-primary-fill' : 'bg-transparent'}`}
          onPress={() => onChoose(kind)}
        >
          <Txt
            kind="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={kind === chosen && { color: palette.primary.label }}
          >
            {TITLES[kind]}
          </Txt>
          <CountBadge count={unread[kind]} className="absolute -top-1.5 right-0" />
        </Tap>
      ))}
    </View>
  );
}
