import * as Haptics from 'expo-haptics';

// A phone with no motor rejects these, and nothing depends on them.
const ignore = (): void => undefined;

export function feelTap(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelOutcome(kind: 'success' | 'error'): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(kind === 'success' ? Success : Failure).catch(ignore);
}
