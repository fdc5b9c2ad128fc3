import type { Child } from '@lukoshko/core';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { childrenQuery, removeChild } from '@/api/modules/children';
import { getCachedFeedChildren } from '@/api/modules/feed';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { useSession } from '@/stores/session';
import { useMyQuery } from './queries';

export const useChildren = (): UseQueryResult<Child[]> => useMyQuery(childrenQuery(useApi()));
export const useRemoveChild = (): Action<string> => useMutation(removeChild(useApi()));

/**
 * Like `useChildren`, but falls back to the persisted feed after an offline cold start. That copy lacks `healthNotes`,
 * so a form must not use it: saving would erase them.
 */
export function useChildrenWithFallback(): UseQueryResult<Child[]> {
  const queryClient = useQueryClient();
  return useMyQuery({ ...childrenQuery(useApi()), placeholderData: () => getCachedFeedChildren(queryClient) });
}

/** The child chosen on Home; until one is, the first. */
export function useChosenChild(): Child | undefined {
  const { data: children = [] } = useChildrenWithFallback();
  const childId = useSession((session) => session.childId);
  return children.find(({ id }) => id === childId) ?? children[0];
}
