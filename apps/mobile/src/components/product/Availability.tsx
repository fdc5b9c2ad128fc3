import { counted, ONLINE, unitsAt, type Variant } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useChosenStore, useStores } from '@/hooks/stores';
import { describeUnits } from '@/utils/stock-words';
import { Row, RowGroup } from '../common';
import { AddWishRow } from '../wishes/AddWishRow';

export function Availability({ variant }: { variant: Variant }): ReactNode {
  const { data: stores = [] } = useStores();
  const chosen = useChosenStore();
  const stocked = stores.filter(({ id }) => unitsAt(variant, id) > 0).length;
  const overall =
    stocked > 0
      ? `Есть в ${counted(stocked, ['магазине', 'магазинах', 'магазинах'])} из ${stores.length}`
      : 'В магазинах нет';
  const mine =
    chosen && stocked > 0 ? `\n${chosen.title}: ${describeUnits(unitsAt(variant, chosen.id)).toLowerCase()}` : '';
  return (
    <RowGroup>
      <Row glyph="local-shipping" title="Доставка" caption={describeUnits(unitsAt(variant, ONLINE))} />
      {stores.length > 0 && (
        <Row
          glyph="storefront"
          tone="info"
          title="Самовывоз"
          caption={overall + mine}
          onPress={() => router.push(`/stores?productId=${variant.productId}&variantId=${variant.id}`)}
        />
      )}
      <AddWishRow variantId={variant.id} />
    </RowGroup>
  );
}
