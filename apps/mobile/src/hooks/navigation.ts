// The only imports of React Navigation: from Expo SDK 56 on, expo-router carries its own fork of it.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { use, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { askToConfirm } from '@/stores/overlays';

export type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
export { useScrollToTop } from '@react-navigation/native';

/** Back, or Home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the screens above the tabs, and shows one of these. */
export function goToTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

const TAB_PATHS = ['/', '/catalogue', '/card', '/chats', '/profile'];

/** Follows a notice's link. Pushing a tab would stack a second set of tabs. */
export function openLink(href: string): void {
  if (TAB_PATHS.includes(href)) goToTab(href);
  else router.push(href);
}

/** The way on from most empty screens. */
export const TO_CATALOGUE = { title: 'Открыть каталог', onPress: (): void => goToTab('/catalogue') };

/** How much of the screen's bottom the home bar, and on a tab the tab bar, covers. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + (use(BottomTabBarHeightContext) === undefined ? 0 : TAB_BAR_HEIGHT);
}

/** Asks before leaving a form with unsaved text. It returns the way out for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) leave();
    else
      askToConfirm({
        title: 'Выйти без сохранения?',
        text: 'То, что вы ввели, пропадёт.',
        action: 'Выйти',
        onConfirm: leave,
      });
  });
  return () => {
    saved.current = true;
    goBack();
  };
}
