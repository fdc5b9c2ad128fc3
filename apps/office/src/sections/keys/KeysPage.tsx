import { KEY_ROLE_TITLES } from '@lukoshko/core/staff';
import { Badge, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { useStoreTitle } from '../../api/locations';
import { AddButton } from '../../kit/AddButton';
import { ConfirmButton } from '../../kit/Confirm';
import { formatMoment } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { PagedTable } from '../../kit/PagedTable';
import { NOTHING_FOUND, SearchBox } from '../../kit/SearchBox';
import { NewKey } from './NewKey';

function revocation({ id, title, revokedAt }: { id: string; title: string; revokedAt: string | null }): ReactNode {
  if (revokedAt) return <Badge color="neutral">Отозван {formatMoment(revokedAt)}</Badge>;
  return (
    <ConfirmButton
      action="Отозвать"
      question={`Ключ «${title}» сразу перестанет работать. Вернуть его будет нельзя.`}
      done="Ключ отозван"
      run={() => api.revokeKey({ params: { id } })}
    />
  );
}

export default function KeysPage(): ReactNode {
  const storeTitle = useStoreTitle();
  const [q, setQ] = useState('');
  const [adding, { open, close }] = useDisclosure();
  return (
    <Page title="Ключи касс и 1С" hint="По ключу к магазину подключается программа: касса или обмен с 1С">
      <Group gap="sm">
        <SearchBox onSearch={setQ} />
        <AddButton onClick={open}>Новый ключ</AddButton>
      </Group>
      <PagedTable
        queryKey={['keys', q]}
        load={(cursor) => api.findKeys({ query: { q, cursor } })}
        empty={q ? NOTHING_FOUND : { icon: 'card', text: 'Ключей пока нет. Создайте свой для каждой программы' }}
        columns={[
          { title: 'Название', cell: (key) => key.title },
          { title: 'Для чего', cell: ({ role }) => <Badge color="family">{KEY_ROLE_TITLES[role]}</Badge> },
          { title: 'Магазин', cell: ({ storeId }) => storeTitle(storeId) ?? '—' },
          { title: 'Создан', cell: (key) => formatMoment(key.createdAt) },
          { title: 'Доступ', cell: (key) => revocation(key), align: 'right' },
        ]}
      />
      {adding && <NewKey onClose={close} />}
    </Page>
  );
}
