import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList, Panel, Screen, Txt } from '@/components/common';
import { RatingLine } from '@/components/reviews/RatingLine';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { REVIEW_PITCH } from '@/components/reviews/ReviewsPreview';
import { useProduct } from '@/hooks/catalogue';
import { goBack } from '@/hooks/navigation';
import { useReviews } from '@/hooks/reviews';

export default function Reviews(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useProduct(id).data;
  return (
    <Screen title="Отзывы">
      <PagedList
        query={useReviews(id)}
        header={
          product && (
            <Panel tone="bonus" className="gap-1">
              <Txt kind="heading">{product.title}</Txt>
              <RatingLine product={product} />
            </Panel>
          )
        }
        renderItem={(review) => <ReviewCard review={review} />}
        empty={{
          icon: 'star',
          title: 'Отзывов пока нет',
          text: REVIEW_PITCH,
          action: { title: 'Вернуться', onPress: goBack },
        }}
      />
    </Screen>
  );
}
