import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, EmptyState, Loaded, Screen, TextSkeleton } from '@/components/common';
import { Paragraphs } from '@/components/content/Paragraphs';
import { useLegalText } from '@/hooks/content';
import { goBack } from '@/hooks/navigation';

const TITLES = { terms: 'Условия использования', privacy: 'Конфиденциальность' };

export default function LegalText(): ReactNode {
  const slug = useLocalSearchParams().slug === 'privacy' ? 'privacy' : 'terms';
  return (
    <Screen title={TITLES[slug]}>
      <Body>
        <Loaded query={useLegalText(slug)} skeleton={<TextSkeleton />}>
          {({ body }) =>
            body ? (
              <Paragraphs text={body} />
            ) : (
              <EmptyState
                icon="news"
                title="Документа пока нет"
                text="Магазин ещё не опубликовал его."
                action={{ title: 'Вернуться', onPress: goBack }}
              />
            )
          }
        </Loaded>
      </Body>
    </Screen>
  );
}
