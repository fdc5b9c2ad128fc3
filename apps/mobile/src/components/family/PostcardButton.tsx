import * as Sharing from 'expo-sharing';
import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { toast } from '@/stores/overlays';
import { Button } from '../common';

/** Shares a picture of the invite. */
export function PostcardButton({ postcard }: { postcard: RefObject<View | null> }): ReactNode {
  const share = (): Promise<void> =>
    captureRef(postcard, { format: 'png' })
      .then((uri) => Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }))
      .catch(() => toast('Не получилось отправить открытку', 'error'));
  return <Button small look="link" glyph="image" title="Открыткой" onPress={share} />;
}
