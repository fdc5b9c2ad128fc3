import type { ReactNode } from 'react';
import { PagedList, Screen } from '@/components/common';
import { DealCard } from '@/components/content/DealCard';
import { useDeals } from '@/hooks/content';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function Deals(): ReactNode {
  return (
    <Screen title="Акции">
      <PagedList
        query={useDeals()}
        renderItem={(deal) => <DealCard deal={deal} />}
        empty={{
          icon: 'tag',
          title: 'Сейчас акций нет',
          text: 'Новые появятся здесь и на главной.',
          action: TO_CATALOGUE,
        }}
      />
    </Screen>
  );
}
