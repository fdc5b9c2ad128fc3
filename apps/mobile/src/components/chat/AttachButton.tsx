import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { palette } from '@/constants/theme';
import { usePickPhoto } from '@/hooks/chat-photos';
import { RoundButton, Row, RowGroup, Sheet } from '../common';

export function AttachButton({ draftKey }: { draftKey: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const pickPhoto = usePickPhoto(draftKey);
  const takePhoto = (): void => router.push(`/camera?draft=${draftKey}`);
  const choose = (source: () => unknown): void => {
    setOpen(false);
    source();
  };
  return (
    <>
      <RoundButton
        glyph="photo-camera"
        label="Приложить фото"
        ground="none"
        color={palette.caption}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title="Фото в чат" onClose={() => setOpen(false)}>
        <RowGroup>
          <Row glyph="photo-camera" title="Сделать снимок" onPress={() => choose(takePhoto)} />
          <Row glyph="photo-library" tone="gift" title="Выбрать из галереи" onPress={() => choose(pickPhoto)} />
        </RowGroup>
      </Sheet>
    </>
  );
}
