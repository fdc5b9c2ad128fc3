import { synonymInput } from '@lukoshko/core/staff';
import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Page } from '../../kit/Page';
import { RecordEditor } from '../../kit/RecordEditor';
import { MissedSearches } from './MissedSearches';
import { SynonymFields } from './SynonymFields';

export default function SearchPage(): ReactNode {
  return (
    <Page
      title="Поиск"
      hint="Формы слов, опечатки и раскладку поиск понимает сам. Синоним нужен, когда товар называют другим словом"
    >
      <Tabs defaultValue="missed" keepMounted={false}>
        <Tabs.List mb="md">
          <Tabs.Tab value="missed">Искали и не нашли</Tabs.Tab>
          <Tabs.Tab value="synonyms">Синонимы</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="missed">
          <MissedSearches />
        </Tabs.Panel>
        <Tabs.Panel value="synonyms">
          <RecordEditor
            queryKey={['synonyms']}
            icon="search"
            titles={{ add: 'Новый синоним', edit: 'Синоним' }}
            columns={[
              { title: 'Когда ищут', cell: ({ phrase }) => phrase },
              { title: 'Показываем также', cell: ({ meaning }) => meaning },
            ]}
            list={api.listSynonyms}
            schema={synonymInput}
            blank={{ phrase: '', meaning: '' }}
            create={api.createSynonym}
            update={api.updateSynonym}
            remove={api.deleteSynonym}
          >
            <SynonymFields />
          </RecordEditor>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
