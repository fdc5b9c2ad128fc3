import type { Headline } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/utils/dates';
import { Picture, Tap, Txt } from '../common';

export function NewsCard({ item }: { item: Headline & { body?: string } }): ReactNode {
  return (
    <Tap
      role="link"
      className="grow flex-row items-center gap-3 rounded-2xl border border-line p-3"
      onPress={() => router.push(`/news/${item.id}`)}
    >
      <Picture photo={item.image} icon="news" className={`rounded-xl ${item.body ? 'h-20 w-20' : 'h-14 w-14'}`} />
      <View className="flex-1 gap-0.5">
        <Txt kind="strong" numberOfLines={item.body ? undefined : 2}>
          {item.title}
        </Txt>
        {item.body ? (
          <Txt kind="caption" tone="neutral" numberOfLines={2}>
            {item.body}
          </Txt>
        ) : null}
        <Txt kind="caption">{formatDay(item.publishedAt)}</Txt>
      </View>
    </Tap>
  );
}
