import { formatBonuses, REVIEW_BONUS, type ReviewStatus } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOwnReviews } from '@/hooks/reviews';
import { Button } from '../common';

const TITLES: Record<ReviewStatus, string> = {
  pending: 'Отзыв на проверке',
  approved: 'Отзыв опубликован',
  rejected: 'Отзыв отклонён · исправить',
};

export function ReviewButton({ orderId, productId }: { orderId: string; productId: string }): ReactNode {
  const written = useOwnReviews(orderId).data?.find((review) => review.productId === productId);
  return (
    <Button
      small
      look="soft"
      glyph={written ? 'edit' : 'star'}
      title={written ? TITLES[written.status] : `Отзыв · +${formatBonuses(REVIEW_BONUS)}`}
      onPress={() => router.push(`/reviews/new?orderId=${orderId}&productId=${productId}`)}
    />
  );
}
