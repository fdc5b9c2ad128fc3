import type { Child } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useChildForm } from '@/hooks/child-form';
import { useRemoveChild } from '@/hooks/children';
import { useLeaveGuard } from '@/hooks/navigation';
import { askToConfirm } from '@/stores/overlays';
import { Body, Button, Field } from '../common';
import { ChildFields } from './ChildFields';

export function ChildEditor({ child }: { child?: Child }): ReactNode {
  const { control, setFocus, unsaved, saving, save } = useChildForm(child);
  const leave = useLeaveGuard(unsaved);
  const removal = useRemoveChild();
  const remove = ({ id }: Child): void =>
    askToConfirm({
      title: 'Удалить запись?',
      text: 'Вместе с ней пропадут заметки, список желаний, чат с врачом и тексты ваших отзывов, где есть это имя.',
      action: 'Удалить',
      onConfirm: () => removal.mutate(id, { onSuccess: leave }),
    });
  return (
    <Body footer={<Button title="Сохранить" busy={saving} onPress={() => save(leave)} />}>
      <ChildFields control={control} setFocus={setFocus} />
      <Field
        control={control}
        name="healthNotes"
        label="Заметки о здоровье"
        placeholder="Аллергии, особенности"
        hint="Их видите только вы и врач в чате"
        multiline
      />
      {child && <Button look="danger" title="Удалить запись" busy={removal.isPending} onPress={() => remove(child)} />}
    </Body>
  );
}
