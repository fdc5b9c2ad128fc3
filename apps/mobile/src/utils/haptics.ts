import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A phone with no motor rejects these, and nothing depends on them.
const ignore = (): void => undefined;

export function feelTap(): void {
  // On Android an impact runs the vibrator, which is too much for a tap.
  if (Platform.OS === 'android') Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key).catch(ignore);
  else Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelOutcome(kind: 'success' | 'error'): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(kind === 'success' ? Success : Failure).catch(ignore);
}
