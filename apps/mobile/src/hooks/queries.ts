import { onlineManager, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Paged, PagedQuery, Query } from '@/api/types';
import { useSignedIn } from '@/stores/session';

/** A query about the signed-in person. For a guest it waits. */
export function useMyQuery<Data>(query: Query<Data>): UseQueryResult<Data> {
  return useQuery({ ...query, enabled: useSignedIn() && query.enabled !== false });
}

export function useMyPages<Page>(query: PagedQuery<Page>): Paged<Page> {
  return useInfiniteQuery({ ...query, enabled: useSignedIn() && query.enabled !== false });
}

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

/** Whether our server is answering. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
