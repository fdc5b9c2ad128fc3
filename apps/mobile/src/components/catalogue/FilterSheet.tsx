import { AGE_BANDS, attrFilter, formatGoods, type AgeBandId, type ProductFilter } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCounts } from '@/hooks/catalogue';
import { Button, Sheet, SwitchRow } from '../common';
import { FacetChips } from './FacetChips';
import { PriceRange } from './PriceRange';

export interface Refinements {
  priceMin?: number;
  priceMax?: number;
  inStock?: true;
  ageBand?: AgeBandId[];
  brand?: string[];
  /** Such as `Размер:80`. */
  attr?: string[];
}

export function countRefinements(refinements: Refinements): number {
  return Object.values(refinements)
    .flat()
    .filter((value) => value !== undefined).length;
}

interface Props {
  open: boolean;
  scope: ProductFilter;
  chosen: Refinements;
  onChange(chosen: Refinements): void;
  onClose(): void;
}

export function FilterSheet({ open, scope, chosen, onChange, onClose }: Props): ReactNode {
  const { facets, total } = useCounts({ ...scope, ...chosen }) ?? {};
  const change = (part: Refinements): void => onChange({ ...chosen, ...part });
  const ages = AGE_BANDS.map(({ id, title }) => ({
    value: id,
    title,
    count: facets?.ageBands.find(({ value }) => value === id)?.count ?? 0,
  }));
  const reset = (): void => {
    onChange({});
    onClose();
  };
  const footer = (
    <View className="flex-row gap-2">
      {countRefinements(chosen) > 0 && <Button look="soft" title="Сбросить" onPress={reset} />}
      <Button className="flex-1" title={total ? `Показать ${formatGoods(total)}` : 'Готово'} onPress={onClose} />
    </View>
  );
  return (
    <Sheet open={open} title="Фильтры" onClose={onClose} footer={footer}>
      <SwitchRow
        title="Только в наличии"
        caption={facets && formatGoods(facets.inStock)}
        on={chosen.inStock ?? false}
        onChange={(on) => change({ inStock: on || undefined })}
      />
      <PriceRange bounds={facets?.price} chosen={chosen} onChange={change} />
      <FacetChips title="Возраст" options={ages} chosen={chosen.ageBand} onChange={(ageBand) => change({ ageBand })} />
      {facets?.attributes.map(({ name, values }) => (
        <FacetChips
          key={name}
          title={name}
          options={values.map(({ value, count }) => ({ value: attrFilter(name, value), title: value, count }))}
          chosen={chosen.attr}
          onChange={(attr) => change({ attr })}
        />
      ))}
      <FacetChips
        title="Бренд"
        options={facets?.brands ?? []}
        chosen={chosen.brand}
        onChange={(brand) => change({ brand })}
      />
    </Sheet>
  );
}
