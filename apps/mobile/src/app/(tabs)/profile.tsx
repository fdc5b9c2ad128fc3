import type { ReactNode } from 'react';
import { Body, Screen, TabTitle } from '@/components/common';
import { AccountPanel } from '@/components/profile/AccountPanel';
import { ProfileMenu } from '@/components/profile/ProfileMenu';

export default function ProfileTab(): ReactNode {
  return (
    <Screen header={<TabTitle title="Профиль" />}>
      <Body>
        <AccountPanel />
        <ProfileMenu />
      </Body>
    </Screen>
  );
}
