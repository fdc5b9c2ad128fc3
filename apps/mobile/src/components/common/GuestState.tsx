import type { ReactNode } from 'react';
import { openSignIn } from '@/hooks/session';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export type GuestPitch = Pick<EmptyStateProps, 'icon' | 'text'>;

export function GuestState(pitch: GuestPitch): ReactNode {
  return (
    <EmptyState
      {...pitch}
      title="Войдите в Лукошко"
      action={{ title: 'Войти по телефону', onPress: () => openSignIn() }}
    />
  );
}
