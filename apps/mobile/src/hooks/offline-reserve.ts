import { useAddresses } from './addresses';
import { useCard, useStatement } from './card';
import { useCategories } from './catalogue';
import { useOrders } from './orders';
import { useStores } from './stores';

/** Loads what must open with no signal, before it is first looked at. */
export function useOfflineReserve(): void {
  useCard();
  useStatement();
  useOrders();
  useAddresses();
  useCategories();
  useStores();
}
