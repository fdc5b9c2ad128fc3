import type { Cart } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSetCartLine } from '@/hooks/cart';
import { Note, Panel, Stepper } from '../common';
import { LineItem } from '../orders/LineItem';

export function CartLines({ cart, shortages }: { cart: Cart; shortages: Map<string, number> }): ReactNode {
  const { mutate } = useSetCartLine();
  return (
    <Panel className="gap-3">
      {cart.items.map((line) => {
        const left = shortages.get(line.variantId);
        // On a flagged line, one press of minus goes straight to what is left.
        const setQty = (qty: number): void => mutate({ ...line, qty: Math.min(qty, left ?? qty) });
        return (
          <View key={line.variantId} className="gap-2">
            <LineItem
              linked
              line={line}
              aside={<Stepper subject={line.title} value={line.qty} max={left ?? cart.maxUnits} onChange={setQty} />}
            />
            {left !== undefined && (
              <Note
                tone="error"
                glyph="error"
                text={left > 0 ? `Осталось только ${left} шт.` : 'Нет в наличии для этого способа получения'}
              />
            )}
          </View>
        );
      })}
    </Panel>
  );
}
