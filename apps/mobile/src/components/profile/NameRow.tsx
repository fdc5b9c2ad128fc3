import { useState, type ReactNode } from 'react';
import { useNameForm } from '@/hooks/profile';
import { Button, Field, Row, Sheet } from '../common';

export function NameRow({ name }: { name: string }): ReactNode {
  const [editing, setEditing] = useState(false);
  const { control, saving, save } = useNameForm(name);
  const close = (): void => setEditing(false);
  return (
    <>
      <Row glyph="person" tone="family" title="Имя" caption={name || 'Не указано'} onPress={() => setEditing(true)} />
      <Sheet open={editing} title="Как вас зовут?" onClose={close}>
        <Field
          control={control}
          name="name"
          label="Ваше имя"
          autoCapitalize="words"
          onSubmitEditing={() => save(close)}
        />
        <Button title="Сохранить" busy={saving} onPress={() => save(close)} />
      </Sheet>
    </>
  );
}
