import { formatCount, formatMoney } from '@lukoshko/core';
import { promoCodeForm } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { api } from '../../api/connection';
import { FieldRow } from '../../kit/FieldRow';
import { DateField } from '../../kit/DateField';
import { MoneyField, NumberField, optionsOf, SelectField, TextField } from '../../kit/fields';
import { formatDate, isPast } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { RecordEditor } from '../../kit/RecordEditor';

const KINDS = optionsOf({ percent: 'В процентах', fixed: 'В рублях' });

function DiscountFields(): ReactNode {
  const { setValue } = useFormContext();
  const kind = useWatch({ name: 'kind' });
  return (
    <FieldRow>
      {/* Kept across a change of kind, 10% would turn into 10 kopecks. */}
      <SelectField name="kind" label="Вид скидки" data={KINDS} onChange={() => setValue('value', null)} />
      {kind === 'fixed' ? (
        <MoneyField name="value" label="Скидка" />
      ) : (
        <NumberField name="value" label="Скидка" allowDecimal={false} rightSection="%" />
      )}
    </FieldRow>
  );
}

export default function PromoCodesPage(): ReactNode {
  return (
    <Page title="Промокоды" hint="На один заказ действует один промокод">
      <RecordEditor
        queryKey={['promo-codes']}
        icon="gift"
        titles={{ add: 'Новый промокод', edit: 'Промокод' }}
        list={api.findPromoCodes}
        create={api.createPromoCode}
        update={api.updatePromoCode}
        remove={api.deletePromoCode}
        schema={promoCodeForm}
        blank={{ code: '', kind: 'percent', minSubtotal: 0, validTo: '', perUserLimit: 1 }}
        columns={[
          { title: 'Код', cell: (promo) => promo.code },
          { title: 'Скидка', cell: ({ kind, value }) => (kind === 'fixed' ? formatMoney(value) : `${value}%`) },
          {
            title: 'Сумма товаров',
            cell: ({ minSubtotal }) => (minSubtotal ? `от ${formatMoney(minSubtotal)}` : 'любая'),
          },
          { title: 'Последний день', cell: (promo) => formatDate(promo.validTo) },
          { title: 'Заказов с кодом', cell: (promo) => formatCount(promo.timesUsed), align: 'right' },
          {
            title: 'Статус',
            cell: ({ validTo }) =>
              isPast(`${validTo}T24:00`) ? <Badge color="neutral">Истёк</Badge> : <Badge>Действует</Badge>,
          },
        ]}
      >
        <TextField
          name="code"
          label="Код"
          description="Покупатель может вводить его и строчными буквами"
          data-autofocus
        />
        <DiscountFields />
        <MoneyField name="minSubtotal" label="На товары от" />
        <FieldRow>
          <DateField name="validTo" label="Последний день" />
          <NumberField name="perUserLimit" label="Заказов на покупателя" allowDecimal={false} />
        </FieldRow>
      </RecordEditor>
    </Page>
  );
}
