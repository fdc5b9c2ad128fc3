import type { ReactNode } from 'react';
import { PagedList, Screen } from '@/components/common';
import { NewsCard } from '@/components/content/NewsCard';
import { useNews } from '@/hooks/content';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function News(): ReactNode {
  return (
    <Screen title="Новости">
      <PagedList
        query={useNews()}
        renderItem={(item) => <NewsCard item={item} />}
        empty={{ icon: 'news', title: 'Новостей пока нет', text: 'Загляните позже.', action: TO_CATALOGUE }}
      />
    </Screen>
  );
}
