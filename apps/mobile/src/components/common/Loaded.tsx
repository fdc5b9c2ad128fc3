import { isRefusal, messageOf } from '@lukoshko/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { goBack } from '@/hooks/navigation';
import { EmptyState } from './EmptyState';
import { Body } from './Screen';
import { RowsSkeleton } from './Skeleton';

interface AwaitedProps {
  query: Pick<UseQueryResult, 'error' | 'failureReason' | 'isPaused'> & { refetch(): unknown };
  skeleton?: ReactNode;
}

export function NotFoundState(): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="Здесь ничего нет"
      text="Возможно, ссылка устарела."
      action={{ title: 'Вернуться', onPress: goBack }}
    />
  );
}

/** What stands in for data that hasn't come: a skeleton, or why it failed. */
export function NotYet({ query, skeleton = <RowsSkeleton /> }: AwaitedProps): ReactNode {
  const error = query.isPaused ? query.failureReason : query.error;
  if (!error) return skeleton;
  if (isRefusal(error, 'not_found', 'invalid_input', 'forbidden')) return <NotFoundState />;
  return (
    <EmptyState
      icon="cloud"
      title="Не получилось загрузить"
      text={messageOf(error)}
      action={{ title: 'Повторить', onPress: () => query.refetch() }}
    />
  );
}

/** Draws a query's data, from the cache if need be, or else its loading or error state. */
export function Loaded<Data>({
  query,
  skeleton,
  children,
}: {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.data !== undefined && !isRefusal(query.error, 'not_found')) return children(query.data);
  return (
    <Body>
      <NotYet query={query} skeleton={skeleton} />
    </Body>
  );
}
