import { DAY, formatAgeRange, formatCount, later } from '@lukoshko/core';
import { dealForm } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { AgeFields } from '../../kit/AgeFields';
import { FieldRow } from '../../kit/FieldRow';
import { DateField } from '../../kit/DateField';
import { TextField } from '../../kit/fields';
import { formatMoment, isPast } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { Pictured } from '../../kit/Pictured';
import { PictureField } from '../../kit/PictureFields';
import { RecordEditor } from '../../kit/RecordEditor';
import { DealGoodsField, goodsValues } from './DealGoodsField';

function stateOf({ startsAt, endsAt }: { startsAt: string; endsAt: string }): ReactNode {
  if (isPast(endsAt)) return <Badge color="neutral">Закончилась</Badge>;
  return isPast(startsAt) ? <Badge>Идёт</Badge> : <Badge color="info">Запланирована</Badge>;
}

export default function DealsPage(): ReactNode {
  const now = new Date();
  return (
    <Page title="Акции" hint="Цены по акции включаются и выключаются сами, в указанное время">
      <RecordEditor
        queryKey={['deals']}
        icon="tag"
        titles={{ add: 'Новая акция', edit: 'Акция' }}
        width={720}
        list={api.findDeals}
        create={api.createDeal}
        update={api.updateDeal}
        remove={api.deleteDeal}
        schema={dealForm}
        blank={{
          title: '',
          subtitle: '',
          startsAt: now.toISOString(),
          endsAt: later(now, 7 * DAY).toISOString(),
          ...goodsValues([]),
        }}
        load={async (deal) => ({
          ...deal,
          ...goodsValues((await api.findDealGoods({ params: { id: deal.id } })).items),
        })}
        columns={[
          {
            title: 'Акция',
            cell: ({ image, title, subtitle }) => (
              <Pictured photo={image} icon="tag" title={title} caption={subtitle} />
            ),
          },
          { title: 'Возраст', cell: (deal) => formatAgeRange(deal) ?? 'любой' },
          { title: 'Начало', cell: (deal) => formatMoment(deal.startsAt), nowrap: true },
          { title: 'Конец', cell: (deal) => formatMoment(deal.endsAt), nowrap: true },
          { title: 'Товаров', cell: (deal) => formatCount(deal.productCount), align: 'right' },
          { title: 'Статус', cell: stateOf },
        ]}
      >
        <FieldRow>
          <TextField name="title" label="Название" data-autofocus />
          <TextField name="subtitle" label="Подзаголовок" />
        </FieldRow>
        <FieldRow>
          <DateField withTime name="startsAt" label="Начало" />
          <DateField withTime name="endsAt" label="Конец" />
        </FieldRow>
        <AgeFields hint="Без возраста акцию увидят все" />
        <PictureField name="image" label="Картинка" />
        <DealGoodsField />
      </RecordEditor>
    </Page>
  );
}
