import { formatExactAge } from '@lukoshko/core';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Art } from '../../kit/Art';
import { formatDate } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';

const SEX_TITLES = { m: 'Мальчик', f: 'Девочка', unset: 'Пол не указан' };

export function AboutChild({ roomId }: { roomId: string }): ReactNode {
  // Each reading is audited, so there is one for each opening of the room and none in the background.
  const query = useQuery({
    queryKey: ['chat-child', roomId],
    queryFn: () => api.getConversationChild({ params: { id: roomId } }),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <Loaded query={query}>
      {({ name, ageMonths, birthDate, sex, healthNotes }) => (
        <Stack gap="xs">
          <Group gap="sm" wrap="nowrap">
            <Art name="baby" size={40} />
            <div>
              <Title order={3} size="h5">
                {name}
              </Title>
              <Text size="sm">{formatExactAge(ageMonths)}</Text>
            </div>
          </Group>
          <Text size="sm" c="dimmed">
            {SEX_TITLES[sex]}. Дата рождения: {formatDate(birthDate)}
          </Text>
          <Title order={3} size="h6" mt="xs">
            Заметки о здоровье
          </Title>
          <Text size="sm" c={healthNotes ? undefined : 'dimmed'} style={{ whiteSpace: 'pre-wrap' }}>
            {healthNotes ?? 'Родитель ничего не записал'}
          </Text>
          <Button size="xs" variant="light" loading={query.isFetching} onClick={() => query.refetch()}>
            Обновить заметки
          </Button>
          <Text size="xs" c="dimmed">
            Каждое чтение заметок записывается в журнал.
          </Text>
        </Stack>
      )}
    </Loaded>
  );
}
