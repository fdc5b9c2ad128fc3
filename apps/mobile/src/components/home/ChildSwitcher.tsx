import { formatAge, type Child } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/stores/session';
import { Chip, Rail, RoundButton } from '../common';

export function ChildSwitcher({ all, shown }: { all: Child[]; shown: Child }): ReactNode {
  const chosenId = useSession((session) => session.childId) ?? shown.id;
  return (
    <Rail>
      {all.map(({ id, name, ageMonths }) => (
        <Chip
          key={id}
          title={`${name} · ${formatAge(ageMonths)}`}
          chosen={id === chosenId}
          onPress={() => useSession.setState({ childId: id })}
        />
      ))}
      <RoundButton glyph="add" label="Добавить ребёнка" onPress={() => router.push('/children/new')} />
    </Rail>
  );
}
