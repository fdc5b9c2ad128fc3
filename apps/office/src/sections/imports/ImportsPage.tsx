import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { Route, Routes, useSearchParams } from 'react-router';
import { Page } from '../../kit/Page';
import { ExchangeGuide } from './ExchangeGuide';
import { PictureHosts } from './PictureHosts';
import { RunPage } from './RunPage';
import { Uploads } from './Uploads';
import { Warehouses } from './Warehouses';

const TABS = [
  { value: 'files', title: 'Файлы', Content: Uploads },
  { value: 'warehouses', title: 'Склады', Content: Warehouses },
  { value: 'pictures', title: 'Фото по ссылкам', Content: PictureHosts },
  { value: 'exchange', title: 'Обмен с 1С', Content: ExchangeGuide },
] as const;

function Overview(): ReactNode {
  const [search, setSearch] = useSearchParams();
  const { value, Content } = TABS.find((tab) => tab.value === search.get('tab')) ?? TABS[0];
  return (
    <Page title="Загрузка товаров" hint="Из 1С, фидов и таблиц поставщиков. Ваши правки и резервы останутся как есть.">
      <Tabs value={value} onChange={(tab) => setSearch(tab ? { tab } : {})}>
        <Tabs.List>
          {TABS.map((tab) => (
            <Tabs.Tab key={tab.value} value={tab.value}>
              {tab.title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={value} pt="md">
          <Content />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}

export default function ImportsPage(): ReactNode {
  return (
    <Routes>
      <Route index element={<Overview />} />
      <Route path=":id" element={<RunPage />} />
    </Routes>
  );
}
