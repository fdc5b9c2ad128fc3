import { formatCardNumber, formatMoney } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, Loaded, PanelSkeleton, Row, RowGroup, Screen } from '@/components/common';
import { InvitePanel } from '@/components/family/InvitePanel';
import { Members } from '@/components/family/Members';
import { useFamily } from '@/hooks/family';
import { useSession } from '@/stores/session';

export default function FamilyPage(): ReactNode {
  const query = useFamily();
  const myId = useSession((session) => session.profileId);
  return (
    <Screen title="Семья" guest={{ icon: 'family', text: 'Копите бонусы на одной карте с близкими.' }}>
      <Loaded query={query} skeleton={<PanelSkeleton />}>
        {(family) => (
          <Body onRefresh={query.refetch}>
            <InvitePanel family={family} isOwner={family.ownerId === myId} />
            <RowGroup>
              <Row
                glyph="shopping-bag"
                title={`Покупки семьи: ${formatMoney(family.purchases)}`}
                caption={`Карта ${formatCardNumber(family.cardNumber)}`}
                onPress={() => router.push('/statement')}
              />
            </RowGroup>
            <Members members={family.members} me={family.members.find(({ profileId }) => profileId === myId)} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
