import { zodResolver } from '@hookform/resolvers/zod';
import { nameForm, type DeletionPreview, type Profile } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { deleteMe, deletionQuery, meQuery, updateMe, type ProfileChange } from '@/api/modules/profile';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { toast } from '@/stores/overlays';
import type { RecordForm } from './forms';
import { useMyQuery } from './queries';
import { useSignOut } from './session';

export const useMe = (): UseQueryResult<Profile> => useMyQuery(meQuery(useApi()));
export const useUpdateMe = (): Action<ProfileChange> => useMutation(updateMe(useApi()));
export const useDeletionPreview = (): UseQueryResult<DeletionPreview> => useMyQuery(deletionQuery(useApi()));

export function useDeleteMe(): Action {
  const signOut = useSignOut();
  return useMutation({
    ...deleteMe(useApi()),
    onSuccess() {
      signOut();
      toast('Аккаунт удалён');
    },
  });
}

export function useNameForm(name: string): RecordForm<typeof nameForm, unknown> {
  const { control, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name },
  });
  const { mutate, isPending } = useUpdateMe();
  return {
    control,
    setFocus,
    unsaved: formState.isDirty,
    saving: isPending,
    save: (onSuccess) => handleSubmit((change) => mutate(change, { onSuccess }))(),
  };
}
