import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChildCard } from '@/components/children/ChildCard';
import { Screen, ShortList } from '@/components/common';
import { useChildrenWithFallback } from '@/hooks/children';

export default function Children(): ReactNode {
  const pitch = { icon: 'baby', text: 'Подберём товары по возрасту и размеру, а врач ответит на вопросы.' } as const;
  return (
    <Screen title="Дети" guest={pitch}>
      <ShortList
        query={useChildrenWithFallback()}
        renderItem={(child) => <ChildCard child={child} />}
        empty={{ ...pitch, title: 'Расскажите о ребёнке' }}
        action={{ title: 'Добавить ребёнка', onPress: () => router.push('/children/new') }}
      />
    </Screen>
  );
}
