import type { IconName } from '@lukoshko/core';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import type { BottomTabBarProps } from '@/hooks/navigation';
import { Art, CountBadge, Tap, Txt } from '../common';

const TABS: { route: string; title: string; icon: IconName }[] = [
  { route: 'index', title: 'Главная', icon: 'home' },
  { route: 'catalogue', title: 'Каталог', icon: 'catalogue' },
  { route: 'card', title: 'Карта', icon: 'card' },
  { route: 'chats', title: 'Чаты', icon: 'chats' },
  { route: 'profile', title: 'Профиль', icon: 'family' },
];

export function TabBar({
  state,
  navigation,
  insets,
  badges,
}: BottomTabBarProps & { badges: Record<string, number> }): ReactNode {
  function selectTab(routeName: string): void {
    // useScrollToTop listens for this event, and scrolls the tab if it is already focused.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View className="absolute inset-x-0 bottom-0 overflow-hidden rounded-t-3xl border border-b-0 border-line">
      <BlurView intensity={40} tint="light" style={StyleSheet.absoluteFill} />
      <View
        role="tablist"
        className="flex-row bg-white/90"
        style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
      >
        {TABS.map(({ route, title, icon }) => {
          const current = state.routes[state.index]?.name === route;
          const count = badges[route] ?? 0;
          return (
            <Tap
              key={route}
              role="tab"
              aria-selected={current}
              aria-label={count > 0 ? `${title}: ${count}` : title}
              className="flex-1 items-center justify-center gap-0.5"
              onPress={() => selectTab(route)}
            >
              <View>
                <View className={current ? '' : 'opacity-60'}>
                  <Art name={icon} size={30} />
                </View>
                <CountBadge count={count} className="absolute -right-3 -top-1" />
              </View>
              <Txt kind="tiny" tone={current ? 'primary' : undefined} maxFontSizeMultiplier={1}>
                {title}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
