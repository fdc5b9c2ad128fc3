import type { Tone } from '@lukoshko/core';
import type { ImportStatus } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

const LOOKS: Record<ImportStatus, [string, Tone]> = {
  draft: ['Не отправлена', 'neutral'],
  checking: ['Проверяем', 'info'],
  needs_price_type: ['Нужен тип цен', 'bonus'],
  ready: ['Ждёт решения', 'bonus'],
  applying: ['Загружаем', 'info'],
  done: ['Готово', 'primary'],
  refused: ['Не принята', 'error'],
  cancelled: ['Отменена', 'neutral'],
};

export function StatusBadge({ status }: { status: ImportStatus }): ReactNode {
  const [title, tone] = LOOKS[status];
  return <Badge color={tone}>{title}</Badge>;
}
