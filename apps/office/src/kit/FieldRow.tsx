import { Group } from '@mantine/core';
import type { ReactNode } from 'react';

/** Fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group grow gap="sm" align="flex-start">
      {children}
    </Group>
  );
}
