import { isOutage, messageOf } from '@lukoshko/core';
import { Button, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Empty } from './Empty';

export function Placeholder(): ReactNode {
  return (
    <Stack gap="xs" role="progressbar" aria-label="Загрузка">
      {[0, 1, 2, 3].map((row) => (
        <Skeleton key={row} height={40} />
      ))}
    </Stack>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Draws a query's data, or its loading or error state. What is already on screen stays through an outage. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>): ReactNode {
  if (data !== undefined && (!error || isOutage(error))) return children(data);
  if (!error) return <Placeholder />;
  return (
    <Empty icon="cloud" text={messageOf(error)}>
      <Button variant="light" onClick={() => refetch()}>
        Повторить
      </Button>
    </Empty>
  );
}
