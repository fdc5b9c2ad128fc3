import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnreadNotices } from '@/hooks/notices';
import { BadgedButton } from '../common';

export function BellButton(): ReactNode {
  return (
    <BadgedButton
      icon="notices"
      label="Уведомления"
      count={useUnreadNotices()}
      onPress={() => router.push('/notices')}
    />
  );
}
