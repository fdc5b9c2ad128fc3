import type { ReactNode } from 'react';
import { useOverlays } from '@/stores/overlays';
import { Button, Sheet, Txt } from '../common';
import { useLast } from './useLast';

const close = (): void => useOverlays.setState({ confirmation: null });

export function ConfirmSheet(): ReactNode {
  const asked = useOverlays((overlays) => overlays.confirmation);
  const shown = useLast(asked);
  if (!shown) return null;
  return (
    <Sheet open={asked !== null} title={shown.title} onClose={close}>
      <Txt>{shown.text}</Txt>
      <Button
        look="danger"
        title={shown.action}
        onPress={() => {
          close();
          asked?.onConfirm();
        }}
      />
      <Button look="link" title="Не надо" onPress={close} />
    </Sheet>
  );
}
