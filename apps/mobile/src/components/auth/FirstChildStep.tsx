import type { ReactNode } from 'react';
import { useChildForm } from '@/hooks/child-form';
import { ChildFields } from '../children/ChildFields';
import { Body, Button } from '../common';
import { Question } from './Question';

export function FirstChildStep({ onDone }: { onDone(): void }): ReactNode {
  const { control, setFocus, saving, save } = useChildForm();
  return (
    <Body
      footer={
        <>
          <Button title="Сохранить" busy={saving} onPress={() => save(onDone)} />
          <Button small look="link" title="Пропустить" onPress={onDone} />
        </>
      }
    >
      <Question icon="baby" title="Расскажите о ребёнке" text="Подберём товары и акции по возрасту." />
      <ChildFields control={control} setFocus={setFocus} />
    </Body>
  );
}
