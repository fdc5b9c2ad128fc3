import { zodResolver } from '@hookform/resolvers/zod';
import { childForm, isRefusal, messageOf, type Child } from '@lukoshko/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { saveChild } from '@/api/modules/children';
import { useApi } from '@/providers/services';
import { toast } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { dateMask, unmaskDate } from '@/utils/masks';
import type { RecordForm } from './forms';

const typedChild = childForm.extend({
  birthDate: z.string().length(10, 'Введите день, месяц и год').transform(unmaskDate).pipe(childForm.shape.birthDate),
});

export type ChildForm = RecordForm<typeof typedChild, Child>;

/** The form for a new child or an existing one. A new child becomes the chosen one. */
export function useChildForm(child?: Child): ChildForm {
  const { name = '', birthDate = '', sex = 'unset', clothingSize, healthNotes } = child ?? {};
  const { control, setFocus, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(typedChild),
    defaultValues: {
      name,
      sex,
      birthDate: dateMask(birthDate),
      clothingSize: clothingSize ?? '',
      healthNotes: healthNotes ?? '',
    },
  });
  const saving = useMutation({
    ...saveChild(useApi()),
    onSuccess({ id }) {
      if (!child) useSession.setState({ childId: id });
    },
    onError(error) {
      if (isRefusal(error, 'birth_date_future', 'birth_date_too_old'))
        setError('birthDate', { message: error.message });
      else toast(messageOf(error), 'error');
    },
  });
  return {
    control,
    setFocus,
    unsaved: formState.isDirty,
    saving: saving.isPending,
    save: (onSuccess) => handleSubmit((draft) => saving.mutate({ ...draft, id: child?.id }, { onSuccess }))(),
  };
}
