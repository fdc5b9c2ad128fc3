import { allPages } from '@lukoshko/client';
import { AUDIT_ACTIONS, type AuditAction, type AuditEntry } from '@lukoshko/core/staff';
import { Group, Select, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { optionsOf } from '../../kit/fields';
import { formatMoment } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { describeDeed } from './describe';

const COLUMNS: Column<AuditEntry>[] = [
  { title: 'Когда', cell: (entry) => formatMoment(entry.createdAt), nowrap: true },
  { title: 'Кто', cell: (entry) => entry.actor ?? 'Система' },
  { title: 'Действие', cell: (entry) => AUDIT_ACTIONS[entry.action as AuditAction] },
  {
    title: 'Подробности',
    cell: (entry) => (
      <>
        <Text inherit fw={500}>
          {entry.subject}
        </Text>
        <Text inherit c="dimmed">
          {describeDeed(entry)}
        </Text>
      </>
    ),
  },
];

async function actorOptions(): Promise<{ value: string; label: string }[]> {
  const [employees, keys] = await Promise.all([allPages(api.findEmployees), allPages(api.findKeys)]);
  return [
    ...employees.map(({ id, name }) => ({ value: id, label: name })),
    ...keys.map(({ id, title }) => ({ value: id, label: `Ключ «${title}»` })),
  ];
}

export default function AuditPage(): ReactNode {
  const actors = useQuery({ queryKey: ['audit-actors'], queryFn: actorOptions });
  const [action, setAction] = useState<string>();
  const [actorId, setActorId] = useState<string>();
  const filter = { w: 300, searchable: true, clearable: true };
  return (
    <Page title="Журнал действий" hint="Деньги, статусы заказов, права сотрудников и каждое чтение заметок о здоровье">
      <Group gap="sm">
        <Select
          {...filter}
          aria-label="Действие"
          placeholder="Все действия"
          data={optionsOf(AUDIT_ACTIONS)}
          onChange={(value) => setAction(value ?? undefined)}
        />
        <Select
          {...filter}
          aria-label="Кто"
          placeholder="Все сотрудники и ключи"
          data={actors.data}
          onChange={(value) => setActorId(value ?? undefined)}
        />
      </Group>
      <PagedTable
        queryKey={['audit', action, actorId]}
        load={(cursor) => api.readAuditLog({ query: { action, actorId, cursor, limit: 50 } })}
        columns={COLUMNS}
        empty={{ icon: 'search', text: 'Таких записей пока нет' }}
      />
    </Page>
  );
}
