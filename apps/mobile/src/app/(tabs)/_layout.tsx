import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import type { BottomTabBarProps } from '@/hooks/navigation';
import { useUnreadMessages } from '@/hooks/rooms';

function BadgedTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} badges={{ chats: useUnreadMessages().all }} />;
}

export default function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false, title: 'Лукошко' }} tabBar={(props) => <BadgedTabBar {...props} />} />
  );
}
