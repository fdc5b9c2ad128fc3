import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Chip, PagedList, Rail, Screen } from '@/components/common';
import { WishCard } from '@/components/wishes/WishCard';
import { useChildrenWithFallback } from '@/hooks/children';
import { TO_CATALOGUE } from '@/hooks/navigation';
import { useWishes } from '@/hooks/wishes';

export default function Wishes(): ReactNode {
  const [childId, setChildId] = useState(useLocalSearchParams<{ childId?: string }>().childId);
  const { data: children = [] } = useChildrenWithFallback();
  const choices = [{ id: undefined, name: 'Все дети' }, ...children];
  return (
    <Screen title="Списки желаний" guest={{ icon: 'star', text: 'Близкие увидят, что подарить ребёнку.' }}>
      <PagedList
        query={useWishes(childId)}
        header={
          children.length > 1 && (
            <Rail>
              {choices.map(({ id, name }) => (
                <Chip key={id ?? name} title={name} chosen={id === childId} onPress={() => setChildId(id)} />
              ))}
            </Rail>
          )
        }
        renderItem={(wish) => <WishCard key={wish.id} wish={wish} />}
        empty={{
          icon: 'star',
          title: 'Желаний пока нет',
          text: 'Нажмите «В список желаний» на странице товара, и близкие увидят, что подарить.',
          action: TO_CATALOGUE,
        }}
      />
    </Screen>
  );
}
