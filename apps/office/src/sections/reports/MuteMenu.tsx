import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';

const TERMS = { 'На сутки': 1, 'На неделю': 7, 'На месяц': 30, 'На год': 365 };

export function MuteMenu({ personId }: { personId: string }): ReactNode {
  const muting = useMutation({
    mutationFn: (days: number) => api.mutePerson({ params: { id: personId }, body: { days } }),
    meta: { done: 'Автор пока не сможет писать в сообществе' },
  });
  return (
    <Menu position="bottom-start">
      <Menu.Target>
        <Button size="compact-xs" variant="default" loading={muting.isPending}>
          Запретить писать
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {Object.entries(TERMS).map(([label, days]) => (
          <Menu.Item key={days} onClick={() => muting.mutate(days)}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
