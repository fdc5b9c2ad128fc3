import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/providers/services';

// The Card screen hands over to the full-screen barcode, and either may be told first.
let brightScreens = 0;

/** Keeps the screen bright for a scanner while this screen is in front. */
export function useBrightScreen(): void {
  const { brightness } = useServices();
  useFocusEffect(
    useCallback(() => {
      brightScreens += 1;
      brightness.raise();
      const foreground = AppState.addEventListener('change', (state) =>
        state === 'active' ? brightness.raise() : brightness.restore(),
      );
      return () => {
        foreground.remove();
        brightScreens -= 1;
        if (brightScreens === 0) brightness.restore();
      };
    }, [brightness]),
  );
}
