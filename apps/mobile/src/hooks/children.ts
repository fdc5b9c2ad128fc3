import type { Child } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { childrenQuery, removeChild, saveChild, type ChildDraft } from '@/api/modules/children';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyQuery } from './queries';

export const useChildren = (): UseQueryResult<Child[]> => useMyQuery(childrenQuery(useApi()));
export const useSaveChild = (): Action<ChildDraft, Child> => useMutation(saveChild(useApi()));
export const useRemoveChild = (): Action<string> => useMutation(removeChild(useApi()));
