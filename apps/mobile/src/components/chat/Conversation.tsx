import type { ChatMessage, ChatRoom, RoomKind } from '@lukoshko/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useReadMark, useTranscript, useUnsent } from '@/hooks/conversation';
import type { RoomAddress } from '@/stores/outbox';
import { Body, Bone, EmptyState, NotYet, Skeleton, type EmptyStateProps } from '../common';
import { Composer } from './Composer';
import { EmergencyNote } from './EmergencyNote';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

const GREETINGS: Record<RoomKind, EmptyStateProps> = {
  support: { icon: 'logo', title: 'Чем помочь?', text: 'Спросите о заказе, карте или бонусах. Ответ придёт сюда.' },
  doctor: { icon: 'doctor', title: 'Что беспокоит?', text: 'Опишите, что случилось и когда. Можно приложить фото.' },
  community: { icon: 'chats', title: 'Начните разговор', text: 'Здесь ещё никто не писал.' },
};

const BUBBLE_BONES = (
  <Skeleton>
    <Bone className="h-16 w-2/3" />
    <Bone className="h-12 w-1/2 self-end" />
    <Bone className="h-20 w-3/4" />
  </Skeleton>
);

export function Conversation({ to, room }: { to: RoomAddress; room: UseQueryResult<ChatRoom> }): ReactNode {
  const { transcript, older } = useTranscript(room.data);
  const { messages = [], olderCursor, revision } = transcript.data ?? {};
  const unsent = useUnsent(to, messages);
  const [inMenu, setInMenu] = useState<ChatMessage | null>(null);
  useReadMark(room.data, revision);

  function placeholder(): ReactNode {
    const awaited = room.data ? transcript : room;
    if (transcript.data)
      return <EmptyState {...GREETINGS[to.kind]} text={room.data?.about || GREETINGS[to.kind].text} />;
    if (awaited.isPaused)
      return <EmptyState icon="cloud" title="Можно писать" text="Переписка появится, когда вернётся связь." />;
    return <NotYet query={awaited} skeleton={BUBBLE_BONES} />;
  }

  return (
    <>
      {to.kind === 'doctor' && <EmergencyNote className="mx-4 mb-1 mt-2" />}
      {messages.length + unsent.length > 0 ? (
        <MessageList
          messages={messages}
          unsent={unsent}
          older={olderCursor ? older : undefined}
          onMenu={to.kind === 'community' ? setInMenu : undefined}
        />
      ) : (
        <Body>{placeholder()}</Body>
      )}
      <Composer to={to} mutedUntil={room.data?.mutedUntil} />
      <MessageMenu message={inMenu} onClose={() => setInMenu(null)} />
    </>
  );
}
