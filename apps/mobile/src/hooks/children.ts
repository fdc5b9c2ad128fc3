import type { Child } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { childrenQuery, removeChild } from '@/api/modules/children';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { useSession } from '@/stores/session';
import { useMyQuery } from './queries';

export const useChildren = (): UseQueryResult<Child[]> => useMyQuery(childrenQuery(useApi()));
export const useRemoveChild = (): Action<string> => useMutation(removeChild(useApi()));

/** The child chosen on Home; until one is, the first. */
export function useChosenChild(): Child | undefined {
  const { data: children = [] } = useChildren();
  const childId = useSession((session) => session.childId);
  return children.find(({ id }) => id === childId) ?? children[0];
}
