import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormSkeleton, Loaded, Screen } from '@/components/common';
import { ReviewEditor } from '@/components/reviews/ReviewEditor';
import { REVIEW_PITCH } from '@/components/reviews/ReviewsPreview';
import { useOwnReviews } from '@/hooks/reviews';

export default function WriteReview(): ReactNode {
  const { orderId, productId } = useLocalSearchParams<{ orderId: string; productId: string }>();
  return (
    <Screen title="Ваш отзыв" guest={{ icon: 'star', text: REVIEW_PITCH }}>
      <Loaded query={useOwnReviews(orderId)} skeleton={<FormSkeleton />}>
        {(own) => (
          <ReviewEditor
            orderId={orderId}
            productId={productId}
            written={own.find((review) => review.productId === productId)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
