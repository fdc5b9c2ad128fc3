import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, EmptyState, Screen } from '@/components/common';

export default function UnknownLink(): ReactNode {
  return (
    <Screen title="Лукошко">
      <Body>
        <EmptyState
          icon="search"
          title="Такой страницы нет"
          text="Возможно, ссылка устарела."
          action={{ title: 'На главную', onPress: () => router.replace('/') }}
        />
      </Body>
    </Screen>
  );
}
