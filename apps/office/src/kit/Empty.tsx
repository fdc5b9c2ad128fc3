import type { IconName } from '@lukoshko/core';
import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Art } from './Art';

export function Empty({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }): ReactNode {
  return (
    <Stack align="center" gap="xs" p="xl">
      <Art name={icon} size={64} />
      <Text c="dimmed" ta="center">
        {text}
      </Text>
      {children}
    </Stack>
  );
}
