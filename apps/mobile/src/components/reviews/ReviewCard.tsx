import type { PublicReview } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/utils/dates';
import { Panel, Txt } from '../common';
import { Stars } from './Stars';

export function ReviewCard({ review }: { review: PublicReview }): ReactNode {
  return (
    <Panel className="gap-1">
      <View className="flex-row items-center gap-2">
        <Txt kind="strong" className="flex-1">
          {review.authorName}
        </Txt>
        <Stars rating={review.rating} />
      </View>
      {review.text ? <Txt>{review.text}</Txt> : null}
      <Txt kind="caption">{formatDay(review.createdAt)}</Txt>
    </Panel>
  );
}
