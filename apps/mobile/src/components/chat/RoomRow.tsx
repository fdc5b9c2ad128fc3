import { counted, type ChatMessage, type ChatRoom, type IconName } from '@lukoshko/core';
import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';
import { roomPath } from '@/hooks/rooms';
import { addressKey, useOutbox, type RoomAddress } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { formatShortDay, formatTime } from '@/utils/dates';
import { Art, CountBadge, Tap, Txt } from '../common';

const TONES: Record<RoomAddress['kind'], Tone> = { support: 'primary', doctor: 'info', community: 'bonus' };

interface Props {
  to: RoomAddress;
  icon: IconName;
  title: string;
  /** Shown until the room has a message. */
  invitation: string;
  room: ChatRoom | undefined;
}

function preview({ senderId, senderName, text }: ChatMessage, myId: string | null): string {
  return `${senderId === myId ? 'Вы' : senderName}: ${text || 'фото'}`;
}

export function RoomRow({ to, icon, title, invitation, room }: Props): ReactNode {
  const myId = useSession((session) => session.profileId);
  const stuck = useOutbox(({ queue }) => queue.some((one) => one.failed && addressKey(one.to) === addressKey(to)));
  const { lastMessage, unread = 0 } = room ?? {};
  const latest = lastMessage ? preview(lastMessage, myId) : invitation;
  const caption = stuck ? 'Сообщение не отправлено' : latest;
  const news = unread > 0 ? `, ${counted(unread, ['новое', 'новых', 'новых'])}` : '';
  return (
    <Tap
      aria-label={`${title}${news}. ${caption}`}
      className="flex-row items-center gap-3 py-2.5"
      onPress={() => router.push(roomPath(to))}
    >
      <View
        className="h-12 w-12 items-center justify-center rounded-full"
        style={{ backgroundColor: palette[TONES[to.kind]].tint }}
      >
        <Art name={icon} size={30} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Txt kind="strong" numberOfLines={2} className="flex-1">
            {title}
          </Txt>
          {lastMessage && (
            <Txt kind="caption" maxFontSizeMultiplier={1.2}>
              {(isToday(lastMessage.createdAt) ? formatTime : formatShortDay)(lastMessage.createdAt)}
            </Txt>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Txt kind="caption" tone={stuck ? 'error' : undefined} numberOfLines={2} className="flex-1">
            {caption}
          </Txt>
          <CountBadge count={unread} />
        </View>
      </View>
    </Tap>
  );
}
