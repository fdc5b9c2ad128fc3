import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { Page } from '../../kit/Page';
import { MutedPeople } from './MutedPeople';
import { ReportedMessages } from './ReportedMessages';

export default function ReportsPage(): ReactNode {
  return (
    <Page
      title="Жалобы"
      hint="После трёх жалоб сообщение скрыто до вашего решения. Если вы его оставите, новые жалобы его не скроют."
    >
      <Tabs defaultValue="messages" keepMounted={false}>
        <Tabs.List mb="sm">
          <Tabs.Tab value="messages">Сообщения</Tabs.Tab>
          <Tabs.Tab value="mutes">Кому запрещено писать</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="messages">
          <ReportedMessages />
        </Tabs.Panel>
        <Tabs.Panel value="mutes">
          <MutedPeople />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
