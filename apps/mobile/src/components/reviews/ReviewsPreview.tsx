import { formatBonuses, REVIEW_BONUS, type Product } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReviews } from '@/hooks/reviews';
import { Section, Txt } from '../common';
import { ReviewCard } from './ReviewCard';

const SHOWN = 2;

export const REVIEW_PITCH = `За отзыв о покупке дарим ${formatBonuses(REVIEW_BONUS)}.`;

export function ReviewsPreview({ product: { id, ratingCount } }: { product: Product }): ReactNode {
  const reviews = useReviews(id).data?.pages[0]?.items ?? [];
  return (
    <Section title="Отзывы" onLink={ratingCount > 0 ? () => router.push(`/reviews/${id}`) : undefined}>
      {reviews.slice(0, SHOWN).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      <Txt kind="caption">{REVIEW_PITCH}</Txt>
    </Section>
  );
}
