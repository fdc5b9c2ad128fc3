import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { Shelf } from '@/api/types';

// Only a query that names a shelf is kept on the phone. Each shelf has its own key, so that nothing can crowd out the card.

const PERSONAL: Shelf[] = ['card', 'account'];
const SHELVES: Shelf[] = [...PERSONAL, 'catalogue'];
/** Android's storage fails on values of about 2 MB, and a Cyrillic letter takes two bytes. */
const MAX_CHARACTERS = 600_000;
const KEPT_PAGES = 3;
/** Raise it when a kept answer changes shape. */
const FORMAT = '1';

const keyOf = (shelf: Shelf): string => `cache.${shelf}`;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : data;
}

/** The freshest answers that fit. One whose last refetch failed is still the last good answer. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

/** Fills the cache from the phone's storage and keeps that up to date, until the returned function is called. */
export async function openShelves(queryClient: QueryClient): Promise<() => void> {
  const stops = await Promise.all(
    SHELVES.map(async (shelf) => {
      const persister = createAsyncStoragePersister({
        storage: AsyncStorage,
        key: keyOf(shelf),
        serialize,
        throttleTime: shelf === 'card' ? 0 : 1000,
      });
      const options = { queryClient, persister, buster: FORMAT };
      // A damaged shelf is discarded and filled again.
      await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
      return persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) => meta?.shelf === shelf && state.data !== undefined,
        },
      });
    }),
  );
  return () => stops.forEach((stop) => stop());
}

export function clearPersonalShelves(): Promise<void> {
  return AsyncStorage.multiRemove(PERSONAL.map(keyOf));
}
