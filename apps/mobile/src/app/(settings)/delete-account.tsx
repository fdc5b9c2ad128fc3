import type { ReactNode } from 'react';
import { Question } from '@/components/auth/Question';
import { Body, Button, Loaded, Screen } from '@/components/common';
import { DeletionLosses } from '@/components/profile/DeletionLosses';
import { useDeleteMe, useDeletionPreview } from '@/hooks/profile';
import { askToConfirm } from '@/stores/overlays';

export default function DeleteAccount(): ReactNode {
  const deletion = useDeleteMe();
  const ask = (): void =>
    askToConfirm({
      title: 'Точно удалить?',
      text: 'Вернуть аккаунт будет нельзя.',
      action: 'Да, удалить',
      onConfirm: () => deletion.mutate(),
    });
  return (
    <Screen title="Удаление аккаунта" guest={{ icon: 'family', text: 'Удалить аккаунт может только его владелец.' }}>
      <Loaded query={useDeletionPreview()}>
        {(preview) => (
          <Body footer={<Button look="danger" title="Удалить навсегда" busy={deletion.isPending} onPress={ask} />}>
            <Question icon="cloud" title="Жаль расставаться" text="Вот что произойдёт сразу после удаления." />
            <DeletionLosses preview={preview} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
