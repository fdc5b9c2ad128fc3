import { synonymInput } from '@lukoshko/core/staff';
import { Button, Group, Modal } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { Form } from '../../kit/Form';
import { formatMoment } from '../../kit/formats';
import { PagedTable } from '../../kit/PagedTable';
import { SynonymFields } from './SynonymFields';

export function MissedSearches(): ReactNode {
  const [mending, setMending] = useState<string>();
  const close = (): void => setMending(undefined);
  const dismissing = useMutation({ mutationFn: (id: string) => api.dismissMissedSearch({ params: { id } }) });
  return (
    <>
      <PagedTable
        queryKey={['missed-searches']}
        load={(cursor) => api.listMissedSearches({ query: { cursor } })}
        empty={{ icon: 'search', text: 'Покупатели находят всё, что ищут' }}
        columns={[
          { title: 'Что искали', cell: ({ phrase }) => phrase },
          { title: 'Сколько раз', align: 'right', cell: ({ times }) => times },
          { title: 'В последний раз', align: 'right', cell: ({ lastAt }) => formatMoment(lastAt) },
          {
            title: 'Действия',
            align: 'right',
            cell: ({ id, phrase }) => (
              <Group gap="xs" justify="flex-end" wrap="nowrap">
                <Button size="xs" variant="light" onClick={() => setMending(phrase)}>
                  Добавить синоним
                </Button>
                <Button
                  size="xs"
                  variant="default"
                  disabled={dismissing.isPending}
                  onClick={() => dismissing.mutate(id)}
                >
                  Убрать
                </Button>
              </Group>
            ),
          },
        ]}
      />
      {mending && (
        <Modal opened title="Новый синоним" closeOnClickOutside={false} onClose={close}>
          <Form
            schema={synonymInput}
            initial={{ phrase: mending, meaning: '' }}
            done="Синоним добавлен"
            submit={(body) => api.createSynonym({ body }).then(close)}
          >
            <SynonymFields />
          </Form>
        </Modal>
      )}
    </>
  );
}
