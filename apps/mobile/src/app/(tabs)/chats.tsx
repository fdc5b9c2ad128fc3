import type { RoomKind } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { CommunityRooms } from '@/components/chat/CommunityRooms';
import { DoctorRooms } from '@/components/chat/DoctorRooms';
import { RoomKindTabs } from '@/components/chat/RoomKindTabs';
import { SupportRooms } from '@/components/chat/SupportRooms';
import { Body, Screen, TabTitle } from '@/components/common';
import { BellButton } from '@/components/notices/BellButton';
import { useRooms } from '@/hooks/rooms';

const LISTS = { support: SupportRooms, doctor: DoctorRooms, community: CommunityRooms };

export default function ChatsTab(): ReactNode {
  const [kind, setKind] = useState<RoomKind>('support');
  const List = LISTS[kind];
  return (
    <Screen
      header={
        <TabTitle title="Чаты">
          <BellButton />
        </TabTitle>
      }
      guest={{
        icon: 'chats',
        text: 'Здесь можно написать в поддержку, спросить педиатра и поговорить с другими родителями.',
      }}
    >
      <Body onRefresh={useRooms().refetch}>
        <RoomKindTabs chosen={kind} onChoose={setKind} />
        <List />
      </Body>
    </Screen>
  );
}
