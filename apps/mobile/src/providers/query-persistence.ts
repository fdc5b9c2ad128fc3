import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { CachePartition } from '@/api/types';

type DehydratedQuery = PersistedClient['clientState']['queries'][number];

// Each partition has its own storage key and size limit, so catalogue pages cannot evict the card.
const PERSONAL_PARTITIONS: CachePartition[] = ['card', 'account', 'chat'];
const ALL_PARTITIONS: CachePartition[] = [...PERSONAL_PARTITIONS, 'catalogue'];

/** AsyncStorage on Android fails on values of about 2 MB, and a Cyrillic character takes two bytes. */
const MAX_PARTITION_LENGTH = 600_000;
const MAX_PERSISTED_PAGES = 3;
/** Increment when a persisted response changes shape. */
const FORMAT_VERSION = '1';

const getStorageKey = (partition: CachePartition): string => `cache.${partition}`;

function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_PERSISTED_PAGES), pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES) };
}

/** Stores the last successful data even if a later refetch failed, marked stale so that it is refetched on mount. */
function prepareQuery(query: DehydratedQuery): DehydratedQuery {
  const { meta, state } = query;
  const data = truncatePages(meta?.redactData ? meta.redactData(state.data) : state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Keeps the most recently updated queries that fit in MAX_PARTITION_LENGTH. */
function serializePartition({ clientState, ...header }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst.map(prepareQuery)) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_PARTITION_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...header, clientState: { mutations: [], queries } });
}

async function persistPartition(queryClient: QueryClient, partition: CachePartition): Promise<() => void> {
  const options: PersistQueryClientOptions = {
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: getStorageKey(partition),
      serialize: serializePartition,
      throttleTime: partition === 'card' ? 0 : 1000,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.partition === partition && state.data !== undefined,
    },
  };
  // The library removes a corrupt value before it rejects, so the partition then starts empty.
  await persistQueryClientRestore(options).catch(() => undefined);

  // persistQueryClientSubscribe would serialize every partition on the JS thread after any query changes.
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isChange = type === 'updated' || type === 'removed';
    if (isChange && query.meta?.partition === partition) void persistQueryClientSave(options);
  });
}

/** Restores queries that set `meta.partition` and saves their changes until the returned function is called. */
export async function startQueryPersistence(queryClient: QueryClient): Promise<() => void> {
  const unsubscribers = await Promise.all(ALL_PARTITIONS.map((partition) => persistPartition(queryClient, partition)));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function clearPersonalPartitions(): Promise<void> {
  return AsyncStorage.multiRemove(PERSONAL_PARTITIONS.map(getStorageKey));
}
