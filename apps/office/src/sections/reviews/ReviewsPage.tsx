import { formatBonuses, palette, REVIEW_BONUS, REVIEW_STATUSES, type ReviewStatus } from '@lukoshko/core';
import type { ModeratedReview } from '@lukoshko/core/staff';
import { Badge, Rating, SegmentedControl, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { formatMoment } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { Verdict } from './Verdict';

const TABS: Record<ReviewStatus, { label: string; empty: string }> = {
  pending: { label: 'Ждут проверки', empty: 'Все отзывы проверены' },
  approved: { label: 'Опубликованы', empty: 'Опубликованных отзывов пока нет' },
  rejected: { label: 'Отклонены', empty: 'Отклонённых отзывов нет' },
};

const COLUMNS: Column<ModeratedReview>[] = [
  {
    title: 'Товар',
    cell: ({ productTitle }) => (
      <Text size="sm" fw={500} miw={140}>
        {productTitle}
      </Text>
    ),
  },
  {
    title: 'Отзыв',
    cell: ({ rating, text }) => (
      <Stack gap={4} miw={200}>
        <Rating value={rating} readOnly color={palette.bonus.fill} role="img" aria-label={`Оценка ${rating} из 5`} />
        <Text size="sm" c={text ? undefined : 'dimmed'} style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
          {text || 'Только оценка'}
        </Text>
      </Stack>
    ),
  },
  {
    title: 'Покупатель',
    cell: ({ authorName, createdAt, bonusGranted }) => (
      <Stack gap={2} align="flex-start">
        {authorName}
        <Text size="xs" c="dimmed" textWrap="nowrap">
          {formatMoment(createdAt)}
        </Text>
        {bonusGranted && <Badge color="bonus">+{formatBonuses(REVIEW_BONUS)}</Badge>}
      </Stack>
    ),
  },
  { title: 'Решение', align: 'right', cell: (review) => <Verdict review={review} /> },
];

export default function ReviewsPage(): ReactNode {
  const [status, setStatus] = useState<ReviewStatus>('pending');
  return (
    <Page title="Отзывы" hint={`За опубликованный отзыв покупатель один раз получает ${formatBonuses(REVIEW_BONUS)}`}>
      <SegmentedControl
        aria-label="Какие отзывы показать"
        w="fit-content"
        value={status}
        onChange={setStatus}
        data={REVIEW_STATUSES.map((value) => ({ value, label: TABS[value].label }))}
      />
      <PagedTable
        queryKey={['reviews', status]}
        load={(cursor) => api.listStaffReviews({ query: { status, cursor } })}
        columns={COLUMNS}
        empty={{ icon: 'star', text: TABS[status].empty }}
      />
    </Page>
  );
}
