import type { ReceiptKey } from '@lukoshko/core/staff';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Counter {
  /** The store that a manager chose. */
  storeId: string | null;
  nextKey: ReceiptKey;
}

/** Where this browser stands, kept between visits so that a cashier doesn't retype it. */
export const useCounter = create<Counter>()(
  persist((): Counter => ({ storeId: null, nextKey: { register: '1', shift: 1, number: 1 } }), { name: 'office.till' }),
);

export function countPast({ register, shift, number }: ReceiptKey): void {
  useCounter.setState({ nextKey: { register, shift, number: number + 1 } });
}
