import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, Loaded, Picture, Screen, TextSkeleton, Txt } from '@/components/common';
import { Paragraphs } from '@/components/content/Paragraphs';
import { useNewsItem } from '@/hooks/content';
import { formatDay } from '@/utils/dates';

export default function NewsPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Новости">
      <Loaded query={useNewsItem(id)} skeleton={<TextSkeleton />}>
        {({ image, title, publishedAt, body }) => (
          <Body>
            {image ? (
              <Picture full photo={image} icon="news" iconSize={96} className="aspect-[4/3] w-full rounded-2xl" />
            ) : null}
            <Txt kind="display" role="heading">
              {title}
            </Txt>
            <Txt kind="caption" className="-mt-3">
              {formatDay(publishedAt)}
            </Txt>
            <Paragraphs text={body} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
