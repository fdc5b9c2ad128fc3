import type { ReactNode } from 'react';
import { useNameForm } from '@/hooks/profile';
import { Body, Button, Field } from '../common';
import { Question } from './Question';

export function NameStep({ onDone }: { onDone(): void }): ReactNode {
  const { control, saving, save } = useNameForm('');
  return (
    <Body footer={<Button title="Дальше" busy={saving} onPress={() => save(onDone)} />}>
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
        onSubmitEditing={() => save(onDone)}
      />
    </Body>
  );
}
