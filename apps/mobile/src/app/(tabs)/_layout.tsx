import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/TabBar';

export default function MainTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false, title: 'Лукошко' }}
      tabBar={(props) => <TabBar {...props} badges={{}} />}
    />
  );
}
