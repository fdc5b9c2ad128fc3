import { palette, type IconName, type Tone } from '@lukoshko/core';
import { Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Art } from './Art';

/** What a figure is made of. A part with no text is left out. */
export type TallyParts = Record<string, string | 0 | false | null>;

interface Props {
  label: string;
  figure: string;
  /** Tints the card; without it the card is white. */
  tone?: Tone;
  icon?: IconName;
  parts?: TallyParts;
  children?: ReactNode;
}

/** A card around one large figure. */
export function Tally({ label, figure, tone, icon, parts = {}, children }: Props): ReactNode {
  return (
    <Paper p="md" role="group" aria-label={label} withBorder={!tone} bg={tone && palette[tone].tint}>
      <Stack gap={4}>
        <Group justify="space-between" wrap="nowrap" gap="xs">
          <div>
            <Text size="sm" c="neutral">
              {label}
            </Text>
            <Text fz={26} fw={700} lh={1.3}>
              {figure}
            </Text>
          </div>
          {icon && <Art name={icon} size={44} />}
        </Group>
        {Object.entries(parts)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Group key={name} justify="space-between" wrap="nowrap" gap="xs">
              <Text size="sm" c="neutral">
                {name}
              </Text>
              <Text size="sm" fw={500}>
                {value}
              </Text>
            </Group>
          ))}
        {children}
      </Stack>
    </Paper>
  );
}
