import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, Loaded, Row, RowGroup, Screen } from '@/components/common';
import { SupportPrompt } from '@/components/content/SupportPrompt';
import { useFaq } from '@/hooks/content';

export default function Questions(): ReactNode {
  const faq = useFaq();
  return (
    <Screen title="Вопросы и ответы">
      <Body onRefresh={faq.refetch}>
        <Loaded query={faq}>
          {(entries) =>
            entries.length > 0 && (
              <RowGroup>
                {entries.map(({ id, question }) => (
                  <Row key={id} title={question} onPress={() => router.push(`/faq/${id}`)} />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
        <SupportPrompt />
      </Body>
    </Screen>
  );
}
