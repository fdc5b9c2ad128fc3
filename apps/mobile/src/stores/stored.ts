import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restorers: (() => unknown)[] = [];
const erasers: (() => void)[] = [];

/** A store persisted to AsyncStorage. With `owner: 'person'` it is reset on sign-out. `partialize` selects what is saved. */
export function storedState<State extends object>(
  name: string,
  owner: 'person' | 'phone',
  initial: State,
  partialize = (state: State): State => state,
): UseBoundStore<StoreApi<State>> {
  const store = create(persist(() => initial, { name, partialize, storage: createJSONStorage(() => AsyncStorage) }));
  restorers.push(store.persist.rehydrate);
  if (owner === 'person') erasers.push(() => store.setState(initial, true));
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restorers.map((restore) => restore()));
}

export function forgetPersonalStores(): void {
  for (const erase of erasers) erase();
}
