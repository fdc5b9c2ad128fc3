import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChildEditor } from '@/components/children/ChildEditor';
import { FormSkeleton, Loaded, NotFoundState, Screen } from '@/components/common';
import { useChildren } from '@/hooks/children';

export default function ChildPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="О ребёнке" guest={{ icon: 'baby', text: 'Подберём товары и акции по возрасту.' }}>
      <Loaded query={useChildren()} skeleton={<FormSkeleton />}>
        {(children) => {
          const child = children.find((candidate) => candidate.id === id);
          return child || id === 'new' ? <ChildEditor child={child} /> : <NotFoundState />;
        }}
      </Loaded>
    </Screen>
  );
}
