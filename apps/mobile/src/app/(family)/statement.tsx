import type { ReactNode } from 'react';
import { StatementRow } from '@/components/card/StatementRow';
import { PagedList, RowGroup, Screen } from '@/components/common';
import { useStatement } from '@/hooks/card';
import { TO_CATALOGUE } from '@/hooks/navigation';

export default function Statement(): ReactNode {
  const pitch = { icon: 'card', text: 'Здесь будет видно, кто из семьи накопил и потратил бонусы.' } as const;
  return (
    <Screen title="История бонусов" guest={pitch}>
      <PagedList
        query={useStatement()}
        renderItem={(entry) => (
          <RowGroup>
            <StatementRow entry={entry} />
          </RowGroup>
        )}
        empty={{ ...pitch, title: 'Бонусов пока не было', action: TO_CATALOGUE }}
      />
    </Screen>
  );
}
