import type { Receipt } from '@lukoshko/core/staff';
import { Kbd, Select, Tabs } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useStoreOptions } from '../../api/stores';
import { Empty } from '../../kit/Empty';
import { Page } from '../../kit/Page';
import { useEmployee } from '../../shell/session';
import { useCounter } from './counter';
import { Receipts } from './Receipts';
import { SaleForm } from './SaleForm';

/** Runs each time a tab is shown, and leaves it ready for a scanner. */
const focusFirstField = (panel: HTMLElement | null): void => panel?.querySelector('input')?.focus();

function Till({ storeId }: { storeId: string }): ReactNode {
  const [tab, setTab] = useState<string | null>('sale');
  const [last, setLast] = useState<Receipt>();
  // The empty list keeps the keys working while a field has the focus.
  useHotkeys(
    [
      ['F2', () => setTab('sale')],
      ['F4', () => setTab('receipts')],
    ],
    [],
  );
  return (
    <Tabs value={tab} onChange={setTab}>
      <Tabs.List mb="md">
        <Tabs.Tab value="sale" rightSection={<Kbd>F2</Kbd>}>
          Продажа
        </Tabs.Tab>
        <Tabs.Tab value="receipts" rightSection={<Kbd>F4</Kbd>}>
          Чеки и возвраты
        </Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value="sale">
        <div key={last?.id} ref={focusFirstField}>
          <SaleForm storeId={storeId} last={last} onSold={setLast} />
        </div>
      </Tabs.Panel>
      <Tabs.Panel value="receipts">
        <div ref={focusFirstField}>
          <Receipts storeId={storeId} />
        </div>
      </Tabs.Panel>
    </Tabs>
  );
}

export default function TillPage(): ReactNode {
  const own = useEmployee().storeId;
  const chosen = useCounter((counter) => counter.storeId);
  const stores = useStoreOptions();
  const store = stores.find(({ value }) => value === (own ?? chosen));
  const storeId = own ?? store?.value;
  return (
    <Page
      title="Касса"
      hint={store?.label}
      actions={
        !own && (
          <Select
            w={300}
            aria-label="Магазин"
            placeholder="Выберите магазин"
            allowDeselect={false}
            data={stores}
            value={storeId ?? null}
            onChange={(next) => useCounter.setState({ storeId: next })}
          />
        )
      }
    >
      {storeId ? (
        <Till key={storeId} storeId={storeId} />
      ) : (
        <Empty icon="store" text="Выберите магазин, в котором стоит эта касса" />
      )}
    </Page>
  );
}
