import { counted } from '@lukoshko/core';
import type { ReportedMessage } from '@lukoshko/core/staff';
import { Badge, Button, Group, Stack, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { useLive } from '../../api/live';
import { ConfirmButton } from '../../kit/Confirm';
import { formatMoment } from '../../kit/formats';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { PrivatePhoto } from '../chats/PrivatePhoto';
import { MuteMenu } from './MuteMenu';

const queryKey = ['reported-messages'];

function Verdicts({ message: { id, hidden } }: { message: ReportedMessage }): ReactNode {
  const restoring = useMutation({
    mutationFn: () => api.judgeMessage({ params: { id }, body: { verdict: 'restored' } }),
    meta: { done: 'Сообщение видно всем' },
  });
  return (
    <Group gap="xs" justify="end" wrap="nowrap" miw="max-content">
      <Button variant="light" loading={restoring.isPending} onClick={() => restoring.mutate()}>
        {hidden ? 'Вернуть' : 'Оставить'}
      </Button>
      <ConfirmButton
        action="Удалить"
        question="Текст и фото будут стёрты, вернуть их будет нельзя."
        done="Сообщение удалено"
        run={() => api.judgeMessage({ params: { id }, body: { verdict: 'removed' } })}
      />
    </Group>
  );
}

const COLUMNS: Column<ReportedMessage>[] = [
  {
    title: 'Сообщение',
    cell: ({ text, photoUrl, roomTitle, createdAt }) => (
      <>
        {photoUrl && <PrivatePhoto photoUrl={photoUrl} />}
        <Text size="sm" miw={200} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
          {text}
        </Text>
        <Text size="xs" c="dimmed">
          {roomTitle} · {formatMoment(createdAt)}
        </Text>
      </>
    ),
  },
  {
    title: 'Автор',
    cell: ({ senderId, senderName, mutedUntil }) => (
      <Stack gap={4} align="start">
        {senderName}
        {mutedUntil ? (
          <Badge color="neutral">Запрет до {formatMoment(mutedUntil)}</Badge>
        ) : (
          <MuteMenu personId={senderId} />
        )}
      </Stack>
    ),
  },
  {
    title: 'Жалобы',
    cell: ({ reports, hidden }) => (
      <Badge color={hidden ? 'error' : 'bonus'}>
        {counted(reports, ['жалоба', 'жалобы', 'жалоб'])}
        {hidden && ', скрыто'}
      </Badge>
    ),
  },
  { title: 'Решение', align: 'right', cell: (message) => <Verdicts message={message} /> },
];

export function ReportedMessages(): ReactNode {
  const cache = useQueryClient();
  useLive(({ type }) => ['open', 'report', 'room'].includes(type) && cache.invalidateQueries({ queryKey }));
  return (
    <PagedTable
      queryKey={queryKey}
      load={(cursor) => api.listReportedMessages({ query: { cursor } })}
      columns={COLUMNS}
      empty={{ icon: 'done', text: 'Все жалобы разобраны' }}
    />
  );
}
