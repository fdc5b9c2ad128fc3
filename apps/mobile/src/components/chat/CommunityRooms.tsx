import { formatAgeRange, type ChatRoom } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { addressOf, useBlocked, useRooms } from '@/hooks/rooms';
import { Button, EmptyState, NotYet, RowGroup, Section, type GlyphName } from '../common';
import { RoomRow } from './RoomRow';

const GROUPS: { title: string; glyph: GlyphName; holds(room: ChatRoom): boolean }[] = [
  { title: 'По возрасту ваших детей', glyph: 'child-care', holds: (room) => room.fits },
  { title: 'По интересам', glyph: 'forum', holds: (room) => formatAgeRange(room) === null },
  { title: 'Для разных возрастов', glyph: 'cake', holds: (room) => !room.fits && formatAgeRange(room) !== null },
];

export function CommunityRooms(): ReactNode {
  const query = useRooms();
  const blocked = useBlocked().data ?? [];
  const rooms = query.data?.filter(({ kind }) => kind === 'community');
  if (!rooms) return <NotYet query={query} />;
  if (rooms.length === 0)
    return (
      <EmptyState
        icon="chats"
        title="Комнат пока нет"
        text="Скоро здесь можно будет поговорить с другими родителями."
      />
    );
  return (
    <>
      {GROUPS.filter(({ holds }) => rooms.some(holds)).map(({ title, glyph, holds }) => (
        <Section key={title} title={title} glyph={glyph}>
          <RowGroup>
            {rooms.filter(holds).map((room) => (
              <RoomRow
                key={room.id}
                to={addressOf(room)}
                icon={room.icon}
                title={room.title}
                invitation={room.about || 'Начните разговор'}
                room={room}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {blocked.length > 0 && (
        <Button
          look="link"
          small
          title={`Заблокированные: ${blocked.length}`}
          onPress={() => router.push('/blocked')}
        />
      )}
    </>
  );
}
