import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, Loaded, Screen, TextSkeleton, Txt } from '@/components/common';
import { Paragraphs } from '@/components/content/Paragraphs';
import { SupportPrompt } from '@/components/content/SupportPrompt';
import { useFaq } from '@/hooks/content';

const REMOVED = { question: 'Этого вопроса больше нет', answer: 'Посмотрите другие или напишите нам.' };

export default function AnswerPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Вопросы и ответы">
      <Loaded query={useFaq()} skeleton={<TextSkeleton />}>
        {(entries) => {
          const { question, answer } = entries.find((entry) => entry.id === id) ?? REMOVED;
          return (
            <Body>
              <Txt kind="display" role="heading">
                {question}
              </Txt>
              <Paragraphs text={answer} />
              <SupportPrompt />
            </Body>
          );
        }}
      </Loaded>
    </Screen>
  );
}
