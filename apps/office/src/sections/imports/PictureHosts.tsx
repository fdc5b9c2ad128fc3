import { formatCount, mayCall, type RouteOutput } from '@lukoshko/core';
import { importRoutes } from '@lukoshko/core/staff';
import { Badge, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { TextField } from '../../kit/fields';
import { Form } from '../../kit/Form';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { useEmployee } from '../../shell/session';

type Host = RouteOutput<typeof importRoutes.listPictureHosts>['items'][number];

const FETCHING = 'Сайт разрешён, скачиваем фото';

function Actions({ id: host, allowed, failed }: Host): ReactNode {
  const allow = useMutation({ mutationFn: () => api.allowPictureHost({ body: { host } }), meta: { done: FETCHING } });
  const forbid = useMutation({
    mutationFn: () => api.forbidPictureHost({ query: { host } }),
    meta: { done: 'Сайт запрещён' },
  });
  return (
    <Group gap="xs" justify="flex-end">
      {(!allowed || failed > 0) && (
        <Button variant="light" loading={allow.isPending} onClick={() => allow.mutate()}>
          {allowed ? 'Повторить' : 'Разрешить'}
        </Button>
      )}
      {allowed && (
        <Button variant="subtle" color="error" loading={forbid.isPending} onClick={() => forbid.mutate()}>
          Запретить
        </Button>
      )}
    </Group>
  );
}

const COLUMNS: Column<Host>[] = [
  { title: 'Сайт', cell: ({ id }) => id },
  {
    title: 'Доступ',
    cell: ({ allowed }) => (
      <Badge color={allowed ? 'primary' : 'neutral'}>{allowed ? 'Разрешён' : 'Не разрешён'}</Badge>
    ),
  },
  { title: 'Фото ждут', align: 'right', cell: ({ waiting }) => formatCount(waiting) },
  { title: 'Не скачались', align: 'right', cell: ({ failed }) => formatCount(failed) },
];
const ACTIONS: Column<Host> = { title: 'Действия', align: 'right', cell: (host) => <Actions {...host} /> };

export function PictureHosts(): ReactNode {
  const mayChange = mayCall(importRoutes.allowPictureHost.access, useEmployee().role);
  const [added, setAdded] = useState(0);
  return (
    <Stack maw={860}>
      <Text size="sm">
        Если в файле вместо фото ссылки, мы скачаем их сами, но только с сайтов, которые разрешил администратор.
      </Text>
      <PagedTable
        queryKey={['picture-hosts']}
        load={(cursor) => api.listPictureHosts({ query: { cursor } })}
        columns={mayChange ? [...COLUMNS, ACTIONS] : COLUMNS}
        empty={{ icon: 'paints', text: 'Разрешённых сайтов нет, и ссылок на фото в файлах пока не было' }}
      />
      {mayChange && (
        <Paper p="md">
          <Form
            key={added}
            schema={importRoutes.allowPictureHost.body}
            initial={{ host: '' }}
            submit={(body) => api.allowPictureHost({ body }).then(() => setAdded(added + 1))}
            action="Добавить сайт"
            done={FETCHING}
          >
            <TextField name="host" label="Адрес сайта" description="Можно вставить ссылку на любое фото с него" />
          </Form>
        </Paper>
      )}
    </Stack>
  );
}
