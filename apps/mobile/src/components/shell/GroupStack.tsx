import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { palette } from '@/constants/theme';

/** The layout of every route group. Screens draw their own headers. */
export function GroupStack(): ReactNode {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        title: 'Лукошко',
        contentStyle: { backgroundColor: palette.white },
      }}
    />
  );
}
