import { formatAge } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useChildrenWithFallback } from '@/hooks/children';
import { useRooms } from '@/hooks/rooms';
import { useSession } from '@/stores/session';
import { EmptyState, NotYet, RowGroup, Txt } from '../common';
import { EmergencyNote } from './EmergencyNote';
import { RoomRow } from './RoomRow';

export function DoctorRooms(): ReactNode {
  const myId = useSession((session) => session.profileId);
  const rooms = useRooms().data;
  const children = useChildrenWithFallback();
  const own = children.data?.filter(({ createdBy }) => createdBy === myId);
  if (!own) return <NotYet query={children} />;
  if (own.length === 0) {
    return (
      <EmptyState
        icon="doctor"
        title="Спросите педиатра"
        text="Чат с врачом открывается для каждого ребёнка, которого добавили вы."
        action={{ title: 'Добавить ребёнка', onPress: () => router.push('/children/new') }}
      />
    );
  }
  return (
    <>
      <EmergencyNote />
      <RowGroup>
        {own.map(({ id, name, ageMonths }) => (
          <RoomRow
            key={id}
            to={{ kind: 'doctor', childId: id }}
            icon="doctor"
            title={`${name} · ${formatAge(ageMonths)}`}
            invitation="Задайте вопрос педиатру"
            room={rooms?.find(({ childId }) => childId === id)}
          />
        ))}
      </RowGroup>
      <Txt kind="caption" className="text-center">
        Переписку и заметки о здоровье видите только вы и врачи.
      </Txt>
    </>
  );
}
