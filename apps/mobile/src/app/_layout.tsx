import '@/constants/tailwind.css';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GroupStack } from '@/components/shell/GroupStack';
import { palette } from '@/constants/theme';
import { DataProvider } from '@/providers/DataProvider';
import { LiveLink } from '@/providers/LiveLink';
import { OverlayHost } from '@/providers/OverlayHost';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A screen opened by a link has the tabs beneath it, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

void SystemUI.setBackgroundColorAsync(palette.white);

export default function AppFrame(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <DataProvider>
        <BottomSheetModalProvider>
          <GroupStack />
          <OverlayHost />
          <LiveLink />
        </BottomSheetModalProvider>
      </DataProvider>
    </GestureHandlerRootView>
  );
}
