import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { formatMoment } from '../../kit/formats';
import { PagedTable } from '../../kit/PagedTable';

export function MutedPeople(): ReactNode {
  const lifting = useMutation({
    mutationFn: (id: string) => api.unmutePerson({ params: { id } }),
    meta: { done: 'Запрет снят' },
  });
  return (
    <PagedTable
      queryKey={['mutes']}
      load={(cursor) => api.listMutes({ query: { cursor } })}
      columns={[
        { title: 'Имя', cell: ({ name }) => name },
        { title: 'Запрет до', cell: ({ until }) => formatMoment(until) },
        {
          title: 'Решение',
          align: 'right',
          cell: ({ id }) => (
            <Button variant="light" onClick={() => lifting.mutate(id)}>
              Снять запрет
            </Button>
          ),
        },
      ]}
      empty={{ icon: 'chats', text: 'Писать в сообществе могут все' }}
    />
  );
}
