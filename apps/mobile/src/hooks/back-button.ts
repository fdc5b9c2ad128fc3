import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled`, Android's back button calls `onBack` instead of closing the screen. */
export function useAndroidBackButton(enabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [enabled, onBack]);
}
