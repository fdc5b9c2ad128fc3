import type { Profile } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { meQuery, updateMe, type ProfileChange } from '@/api/modules/profile';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyQuery } from './queries';

export const useMe = (): UseQueryResult<Profile> => useMyQuery(meQuery(useApi()));
export const useUpdateMe = (): Action<ProfileChange, Profile> => useMutation(updateMe(useApi()));
