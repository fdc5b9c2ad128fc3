import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChildEditor } from '@/components/children/ChildEditor';
import { Loaded, Screen } from '@/components/common';
import { useChildren } from '@/hooks/children';

export default function ChildPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="О ребёнке" guest={{ icon: 'baby', text: 'Подберём товары и акции по возрасту.' }}>
      <Loaded query={useChildren()}>{(all) => <ChildEditor child={all.find((child) => child.id === id)} />}</Loaded>
    </Screen>
  );
}
