import type { Family, JoinPreview } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { createInvite, familyQuery, joinFamily, previewJoin, removeMember } from '@/api/modules/family';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyQuery } from './queries';

export const useFamily = (): UseQueryResult<Family> => useMyQuery(familyQuery(useApi()));
export const useCreateInvite = (): Action => useMutation(createInvite(useApi()));
export const usePreviewJoin = (): Action<string, JoinPreview> => useMutation(previewJoin(useApi()));
export const useJoinFamily = (): Action<string> => useMutation(joinFamily(useApi()));
export const useRemoveMember = (): Action<string> => useMutation(removeMember(useApi()));
