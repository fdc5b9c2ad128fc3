import { EARN_PERCENT, formatPhone } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '@/hooks/profile';
import { openSignIn } from '@/hooks/session';
import { useSignedIn } from '@/stores/session';
import { Art, Button, Panel, Txt } from '../common';

export function AccountPanel(): ReactNode {
  const signedIn = useSignedIn();
  const me = useMe().data;
  return (
    <Panel tone="primary" className="gap-4">
      <View className="flex-row items-center gap-4">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-white">
          <Art name="family" size={42} />
        </View>
        <View className="flex-1">
          <Txt kind="title">{me?.name || 'Здравствуйте!'}</Txt>
          <Txt kind="caption" tone="neutral">
            {signedIn ? formatPhone(me?.phone ?? '') : `Войдите, и ${EARN_PERCENT}% каждой покупки вернутся бонусами`}
          </Txt>
        </View>
      </View>
      {!signedIn && <Button title="Войти по телефону" onPress={() => openSignIn()} />}
    </Panel>
  );
}
