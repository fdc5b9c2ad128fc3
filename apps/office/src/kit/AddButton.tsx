import { Button } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';

/** A list's main button, at the end of its toolbar. */
export function AddButton({ onClick, children }: { onClick(): void; children: string }): ReactNode {
  return (
    <Button ml="auto" leftSection={<IconPlus size={16} />} onClick={onClick}>
      {children}
    </Button>
  );
}
