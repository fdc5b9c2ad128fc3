import { storeForm } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { FieldRow } from '../../kit/FieldRow';
import { CheckField, NumberField, TextField } from '../../kit/fields';
import { Page } from '../../kit/Page';
import { RecordEditor } from '../../kit/RecordEditor';

export default function StoresPage(): ReactNode {
  return (
    <Page title="Магазины" hint="Открытые магазины видны на карте, и в них можно забрать заказ">
      <RecordEditor
        queryKey={['stores']}
        icon="store"
        titles={{ add: 'Новый магазин', edit: 'Магазин' }}
        list={api.findStores}
        create={api.createStore}
        update={api.updateStore}
        schema={storeForm}
        blank={{ title: '', city: '', address: '', hours: '', closed: false }}
        columns={[
          { title: 'Название', cell: (store) => store.title },
          { title: 'Город', cell: (store) => store.city },
          { title: 'Адрес', cell: (store) => store.address },
          { title: 'Часы работы', cell: (store) => store.hours },
          {
            title: 'Статус',
            cell: ({ closed }) => (closed ? <Badge color="neutral">Закрыт</Badge> : <Badge>Открыт</Badge>),
          },
        ]}
      >
        <TextField name="title" label="Название" data-autofocus />
        <TextField name="city" label="Город" />
        <TextField name="address" label="Адрес" />
        <TextField name="hours" label="Часы работы" description="Например: ежедневно, 10:00–21:00" />
        <FieldRow>
          <NumberField name="lat" label="Широта" description="Например: 55,7887" />
          <NumberField name="lng" label="Долгота" description="Например: 49,1221" />
        </FieldRow>
        <CheckField
          name="closed"
          label="Магазин закрыт"
          description="Пропадёт из приложения, а его остатки — из продажи"
        />
      </RecordEditor>
    </Page>
  );
}
