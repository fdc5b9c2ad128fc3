import { AGE_BANDS, formatCount } from '@lukoshko/core';
import { Badge, Group } from '@mantine/core';
import { useDisclosure, useInterval } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { AddButton } from '../../kit/AddButton';
import { formatMoment } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { PagedTable } from '../../kit/PagedTable';
import { Pictured } from '../../kit/Pictured';
import { NOTHING_FOUND, SearchBox } from '../../kit/SearchBox';
import { NewCampaign } from './NewCampaign';

/** Rereads the list for as long as it is shown. */
function Sending(): ReactNode {
  const cache = useQueryClient();
  useInterval(() => void cache.invalidateQueries({ queryKey: ['campaigns'] }), 2000, { autoInvoke: true });
  return <Badge color="info">Отправляется</Badge>;
}

export default function CampaignsPage(): ReactNode {
  const [q, setQ] = useState('');
  const [writing, { open, close }] = useDisclosure();
  return (
    <Page title="Рассылки" hint="Их получают только те, кто включил уведомления об акциях">
      <Group gap="sm">
        <SearchBox onSearch={setQ} />
        <AddButton onClick={open}>Новая рассылка</AddButton>
      </Group>
      <PagedTable
        queryKey={['campaigns', q]}
        load={(cursor) => api.findCampaigns({ query: { q, cursor } })}
        empty={q ? NOTHING_FOUND : { icon: 'notices', text: 'Рассылок ещё не было. Расскажите покупателям об акции' }}
        columns={[
          { title: 'Сообщение', cell: ({ title, body }) => <Pictured icon="notices" title={title} caption={body} /> },
          {
            title: 'Возраст детей',
            cell: ({ ageBand }) => AGE_BANDS.find(({ id }) => id === ageBand)?.title ?? 'Любой',
            nowrap: true,
          },
          { title: 'Когда', cell: (campaign) => formatMoment(campaign.createdAt), nowrap: true },
          {
            title: 'Получателей',
            cell: ({ recipients }) => (recipients === null ? <Sending /> : formatCount(recipients)),
            align: 'right',
          },
        ]}
      />
      {writing && <NewCampaign onClose={close} />}
    </Page>
  );
}
