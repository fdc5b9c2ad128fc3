import { zodResolver } from '@hookform/resolvers/zod';
import { formatBonuses, REVIEW_BONUS, reviewForm, type Review } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks/navigation';
import { useOrder } from '@/hooks/orders';
import { useSaveReview } from '@/hooks/reviews';
import { celebrate } from '@/stores/overlays';
import { Body, Button, Field, Panel, Txt } from '../common';
import { LineItem } from '../orders/LineItem';
import { StarPicker } from './Stars';

const VERDICTS = ['Как вам покупка?', 'Плохо', 'Так себе', 'Нормально', 'Хорошо', 'Замечательно'];

export function ReviewEditor({
  orderId,
  productId,
  written,
}: {
  orderId: string;
  productId: string;
  written?: Review;
}): ReactNode {
  const line = useOrder(orderId).data?.items.find((item) => item.productId === productId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewForm),
    defaultValues: written ?? { rating: 0, text: '' },
  });
  const {
    field: rating,
    fieldState: { error },
  } = useController({ control, name: 'rating' });
  const leave = useLeaveGuard(formState.isDirty);
  const saving = useSaveReview();
  const thank = ({ bonusGranted }: Review): void => {
    leave();
    celebrate({
      icon: 'star',
      title: 'Спасибо за отзыв!',
      text: `Опубликуем его после проверки${bonusGranted ? '' : ` и начислим ${formatBonuses(REVIEW_BONUS)}`}.`,
    });
  };
  const send = handleSubmit((review) =>
    saving.mutate({ ...review, orderId, productId, id: written?.id }, { onSuccess: thank }),
  );
  return (
    <Body footer={<Button title="Отправить отзыв" busy={saving.isPending} onPress={send} />}>
      {line && <LineItem line={line} />}
      <Panel tone="bonus" className="items-center gap-1">
        <StarPicker rating={rating.value} onChange={rating.onChange} />
        <Txt kind="label" tone={error && 'error'}>
          {error?.message ?? VERDICTS[rating.value]}
        </Txt>
      </Panel>
      <Field
        control={control}
        name="text"
        label="Расскажите другим родителям"
        placeholder="Что понравилось, подошёл ли размер"
        multiline
      />
    </Body>
  );
}
