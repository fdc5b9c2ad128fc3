import { formatMoney } from '@lukoshko/core';
import type { DealGoods } from '@lukoshko/core/staff';
import { Button, CloseButton, Divider, Group, NumberInput, Paper, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { api } from '../../api/connection';
import { MoneyField, useField } from '../../kit/fields';
import { Loaded } from '../../kit/Loaded';
import { Pictured } from '../../kit/Pictured';
import { variantTitle } from '../products/variant-title';
import { ProductPicker } from './ProductPicker';

/** The form's values for these goods. */
export function goodsValues(goods: DealGoods[]): { productIds: string[]; salePrices: Record<string, number | null> } {
  const variants = goods.flatMap((product) => product.variants);
  return {
    productIds: goods.map(({ id }) => id),
    salePrices: Object.fromEntries(variants.map(({ id, salePrice = null }) => [id, salePrice])),
  };
}

/** Rounded down to a whole rouble, so that the discount is never less than promised. */
function reducedBy(percent: number, price: number | null): number | null {
  return Math.floor(((price ?? 0) * (100 - percent)) / 100_00) * 100 || null;
}

function SalePrices({ product, onRemove }: { product: DealGoods; onRemove(): void }): ReactNode {
  return (
    <Stack gap={4}>
      <Divider mb={4} />
      <Group justify="space-between" wrap="nowrap" fz="sm" fw={500}>
        <Pictured photo={product.photos[0]} title={product.title} />
        <CloseButton aria-label={`Убрать из акции: ${product.title}`} onClick={onRemove} />
      </Group>
      {product.variants.map((variant) => (
        <Group key={variant.id} pl={52} gap="sm" wrap="nowrap" align="baseline">
          <Text size="sm" c="dimmed" flex={1}>
            {variantTitle(variant)}
          </Text>
          <Text size="sm">{variant.price ? formatMoney(variant.price) : 'Нет цены'}</Text>
          <MoneyField
            name={`salePrices.${variant.id}`}
            w={160}
            placeholder="Без скидки"
            aria-label={`Цена по акции: ${product.title} ${variantTitle(variant)}`}
          />
        </Group>
      ))}
    </Stack>
  );
}

export function DealGoodsField(): ReactNode {
  const { getValues, setValue, clearErrors } = useFormContext();
  const id: string | undefined = getValues('id');
  const saved = useQuery({
    queryKey: ['deal-goods', id],
    queryFn: async () => (id ? (await api.findDealGoods({ params: { id } })).items : []),
  });
  const [picked, setPicked] = useState<DealGoods[]>([]);
  const [percent, setPercent] = useState<string | number>('');
  const field = useField('productIds');
  const productIds: string[] = field.value;
  const known = new Map([...(saved.data ?? []), ...picked].map((product) => [product.id, product]));
  const goods = productIds.flatMap((productId) => known.get(productId) ?? []);

  function reduceAll(): void {
    clearErrors('salePrices');
    for (const variant of goods.flatMap((product) => product.variants))
      setValue(`salePrices.${variant.id}`, reducedBy(Number(percent), variant.price), { shouldDirty: true });
  }

  return (
    <Paper p="sm">
      <Stack gap="xs">
        <Text fw={700}>Товары и цены по акции</Text>
        <Group gap="xs" align="flex-end">
          <ProductPicker
            takenIds={productIds}
            onPick={(product) => {
              setPicked([...picked, product]);
              field.onChange([product.id, ...productIds]);
            }}
          />
          <NumberInput
            w={120}
            label="Скидка на всё"
            rightSection="%"
            maxLength={2}
            allowDecimal={false}
            allowNegative={false}
            value={percent}
            onChange={setPercent}
            onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
          />
          <Button variant="light" disabled={!Number(percent) || goods.length === 0} onClick={reduceAll}>
            Пересчитать
          </Button>
        </Group>
        {field.error && (
          <Text size="sm" c="error">
            {field.error}
          </Text>
        )}
        <Loaded query={saved}>
          {() =>
            goods.map((product) => (
              <SalePrices
                key={product.id}
                product={product}
                onRemove={() => field.onChange(productIds.filter((other) => other !== product.id))}
              />
            ))
          }
        </Loaded>
      </Stack>
    </Paper>
  );
}
