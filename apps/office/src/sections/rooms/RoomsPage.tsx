import { formatAgeRange } from '@lukoshko/core';
import { communityRoomForm } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { AgeFields } from '../../kit/AgeFields';
import { CheckField, LongTextField, TextField } from '../../kit/fields';
import { formatMoment } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { Pictured } from '../../kit/Pictured';
import { RecordEditor } from '../../kit/RecordEditor';
import { IconField } from '../../kit/IconField';

export default function RoomsPage(): ReactNode {
  return (
    <Page title="Комнаты сообщества" hint="Здесь родители разговаривают друг с другом">
      <RecordEditor
        queryKey={['community-rooms']}
        icon="chats"
        titles={{ add: 'Новая комната', edit: 'Комната' }}
        list={api.listCommunityRooms}
        create={api.createCommunityRoom}
        update={api.updateCommunityRoom}
        remove={api.removeCommunityRoom}
        schema={communityRoomForm}
        blank={{ title: '' }}
        columns={[
          {
            title: 'Комната',
            cell: ({ icon, title, about }) => <Pictured icon={icon} title={title} caption={about} />,
          },
          { title: 'Возраст', cell: (room) => formatAgeRange(room) ?? 'Любой' },
          {
            title: 'Последнее сообщение',
            cell: ({ lastMessageAt }) => (lastMessageAt ? formatMoment(lastMessageAt) : '—'),
          },
          {
            title: 'Состояние',
            cell: ({ archived }) => (archived ? <Badge color="neutral">В архиве</Badge> : <Badge>Открыта</Badge>),
          },
        ]}
      >
        <TextField name="title" label="Название" data-autofocus />
        <LongTextField name="about" label="О чём комната" minRows={2} />
        <IconField />
        <AgeFields hint="Родители детей этого возраста увидят комнату первой" />
        <CheckField
          name="archived"
          label="В архиве"
          description="Родители не видят комнату, но её сообщения сохраняются"
        />
      </RecordEditor>
    </Page>
  );
}
