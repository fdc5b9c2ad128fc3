import { counted, DAY, HOUR, MINUTE } from '@lukoshko/core';
import { Badge } from '@mantine/core';
import { useForceUpdate, useInterval } from '@mantine/hooks';
import type { ReactNode } from 'react';

const TOO_LONG = 15 * MINUTE;

function formatWait(wait: number): string {
  if (wait >= DAY) return counted(Math.floor(wait / DAY), ['день', 'дня', 'дней']);
  return wait >= HOUR ? `${Math.floor(wait / HOUR)} ч` : `${Math.max(1, Math.floor(wait / MINUTE))} мин`;
}

export function WaitBadge({ since }: { since: string }): ReactNode {
  useInterval(useForceUpdate(), MINUTE / 4, { autoInvoke: true });
  const wait = Date.now() - Date.parse(since);
  return <Badge color={wait < TOO_LONG ? 'bonus' : 'error'}>ждёт {formatWait(wait)}</Badge>;
}
