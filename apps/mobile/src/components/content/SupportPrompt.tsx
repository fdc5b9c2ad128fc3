import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Txt } from '../common';

export function SupportPrompt(): ReactNode {
  return (
    <Banner icon="chats" tone="primary" onPress={() => router.push('/support')}>
      <Txt kind="heading">Остались вопросы?</Txt>
      <Txt kind="caption" tone="neutral">
        Напишите в поддержку, мы поможем
      </Txt>
    </Banner>
  );
}
