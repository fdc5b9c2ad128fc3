import { EARN_PERCENT } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openSignIn } from '@/hooks/session';
import { useSignedIn } from '@/stores/session';
import { Banner, Txt } from '../common';

export function GuestPrompt(): ReactNode {
  return (
    <Banner icon="card" tone="primary" onPress={() => openSignIn()}>
      <Txt kind="heading">Войдите и получите карту</Txt>
      <Txt kind="caption" tone="neutral">{`${EARN_PERCENT}% с покупок всей семьи вернутся бонусами`}</Txt>
    </Banner>
  );
}

export function AddChildPrompt(): ReactNode {
  const signedIn = useSignedIn();
  return (
    // Signing in ends by offering to add a child.
    <Banner icon="baby" tone="bonus" onPress={() => (signedIn ? router.push('/children/new') : openSignIn())}>
      <Txt kind="heading">Добавьте ребёнка</Txt>
      <Txt kind="caption" tone="neutral">
        Подберём товары и акции по возрасту
      </Txt>
    </Banner>
  );
}
