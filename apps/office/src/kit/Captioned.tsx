import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A line of text over a grey caption, for table cells and lists. */
export function Captioned({ caption, children }: { caption: ReactNode; children: ReactNode }): ReactNode {
  return (
    <span style={{ overflowWrap: 'break-word', minWidth: 0 }}>
      <Text span inherit display="block">
        {children}
      </Text>
      <Text span display="block" size="xs" c="dimmed" fw={400}>
        {caption}
      </Text>
    </span>
  );
}
