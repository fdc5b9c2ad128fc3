import { isRefusal, type OwnRoomRequest } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { addressOf, useRoom } from '@/hooks/rooms';
import { addressKey } from '@/stores/outbox';
import { Body, NotYet, Screen } from '../common';
import { Conversation } from './Conversation';

interface Props {
  /** A room's id, or the kind of one of her own. */
  wanted: string | OwnRoomRequest;
  /** Shown until the room has loaded. */
  title: string;
}

export function RoomScreen({ wanted, title }: Props): ReactNode {
  const room = useRoom(wanted);
  const to = typeof wanted === 'string' ? room.data && addressOf(room.data) : wanted;
  return (
    <Screen
      title={room.data?.title ?? title}
      guest={{ icon: 'chats', text: 'Чаты открыты тем, кто вошёл в приложение.' }}
      offlineText="Нет сети. Отправим, когда она появится."
    >
      {to && !isRefusal(room.error, 'not_found', 'forbidden', 'invalid_input') ? (
        <Conversation key={addressKey(to)} to={to} room={room} />
      ) : (
        <Body>
          <NotYet query={room} />
        </Body>
      )}
    </Screen>
  );
}
