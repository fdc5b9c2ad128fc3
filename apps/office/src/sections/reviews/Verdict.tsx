import type { ModeratedReview, ReviewVerdict } from '@lukoshko/core/staff';
import { Button, Group } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';

const VERDICTS = {
  approved: { action: 'Опубликовать', done: 'Отзыв опубликован', look: { variant: 'filled' } },
  rejected: { action: 'Отклонить', done: 'Отзыв отклонён', look: { variant: 'subtle', color: 'error' } },
};

function VerdictButton({ review, status }: { review: ModeratedReview; status: ReviewVerdict['status'] }): ReactNode {
  const { action, done, look } = VERDICTS[status];
  const { id, revision } = review;
  const verdict = useMutation({
    mutationFn: () => api.setReviewStatus({ params: { id }, body: { status, revision } }),
    meta: { done },
  });
  if (review.status === status) return null;
  return (
    <Button size="xs" {...look} loading={verdict.isPending} onClick={() => verdict.mutate()}>
      {action}
    </Button>
  );
}

export function Verdict({ review }: { review: ModeratedReview }): ReactNode {
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <VerdictButton review={review} status="approved" />
      <VerdictButton review={review} status="rejected" />
    </Group>
  );
}
