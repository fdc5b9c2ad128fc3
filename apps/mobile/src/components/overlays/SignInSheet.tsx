import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openSignIn } from '@/hooks/session';
import { useOverlays } from '@/stores/overlays';
import { Art, Button, Sheet, Txt } from '../common';
import { useLast } from './useLast';

const close = (): void => useOverlays.setState({ signInRequest: null });

export function SignInSheet(): ReactNode {
  const asked = useOverlays((overlays) => overlays.signInRequest);
  const shown = useLast(asked);
  if (!shown) return null;
  return (
    <Sheet open={asked !== null} title="Войдите в Лукошко" onClose={close}>
      <View className="flex-row items-center gap-4 pb-2">
        <Art name="logo" size={56} />
        <Txt className="flex-1">{shown.why}</Txt>
      </View>
      <Button title="Войти по телефону" onPress={() => openSignIn(shown.resume)} />
    </Sheet>
  );
}
