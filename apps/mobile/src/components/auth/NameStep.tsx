import { zodResolver } from '@hookform/resolvers/zod';
import { nameForm } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateMe } from '@/hooks/profile';
import { Body, Button, Field } from '../common';
import { Question } from './Question';

export function NameStep({ onDone }: { onDone(): void }): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(nameForm), defaultValues: { name: '' } });
  const update = useUpdateMe();
  const submit = handleSubmit((change) => update.mutate(change, { onSuccess: onDone }));
  return (
    <Body footer={<Button title="Дальше" busy={update.isPending} onPress={submit} />}>
      <Question
        icon="card"
        title="Как вас зовут?"
        text="Бонусная карта уже ваша. Имя увидят близкие, собеседники в чатах и читатели отзывов."
      />
      <Field
        control={control}
        name="name"
        label="Ваше имя"
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </Body>
  );
}
