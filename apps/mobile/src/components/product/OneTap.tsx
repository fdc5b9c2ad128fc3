import { formatMoney, priceOrder, type CartLine, type Store } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useAddresses, useDeliveryAddress } from '@/hooks/addresses';
import { usePlaceOrder } from '@/hooks/orders';
import { useOnline } from '@/hooks/queries';
import { QuickAddress } from '../addresses/QuickAddress';
import { Button, Note, NotYet, Row } from '../common';
import { describeDestination } from '../orders/destination';
import { LineItem } from '../orders/LineItem';
import { Totals } from '../orders/Totals';

interface Props {
  line: CartLine;
  /** Set when only the chosen store has the item. */
  store: Store | undefined;
  onDone(): void;
}

/** One unit, to the default address, paid on receipt, with no bonuses spent. */
export function OneTap({ line, store, onDone }: Props): ReactNode {
  const online = useOnline();
  const addresses = useAddresses();
  const address = useDeliveryAddress();
  const placing = usePlaceOrder('push');
  if (!online)
    return <Note tone="bonus" glyph="wifi-off" text="Без связи заказ не оформить. Продолжим, когда она появится." />;
  if (!store && !address) return addresses.data ? <QuickAddress /> : <NotYet query={addresses} />;

  const pricing = priceOrder({ goods: line.price });
  const destination = store
    ? ({ fulfilment: 'pickup', storeId: store.id } as const)
    : ({ fulfilment: 'delivery', addressId: address?.id } as const);
  const place = (): void =>
    placing.mutate(
      { ...destination, items: [{ variantId: line.variantId, qty: 1 }], expectedTotal: pricing.total },
      { onSuccess: onDone },
    );
  return (
    <>
      <LineItem line={line} />
      <Row {...describeDestination({ store, address })} />
      <Totals sums={pricing} />
      <Button
        title={`Заказать за ${formatMoney(pricing.total)}`}
        busy={placing.isPending || placing.isSuccess}
        onPress={place}
      />
    </>
  );
}
