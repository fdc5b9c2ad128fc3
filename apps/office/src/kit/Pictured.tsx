import { palette, thumbnailOf, type IconName } from '@lukoshko/core';
import { Center, Group, Image, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Art } from './Art';

interface Props {
  photo?: string | null;
  /** Stands in for a missing photo. */
  icon?: IconName;
  title: string;
  caption?: string | null;
}

/** A record's name in a table, with its picture and a line beneath. */
export function Pictured({ photo, icon = 'parcel', title, caption }: Props): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Center w={40} h={40} flex="none" bdrs="md" bg={palette.neutral.tint}>
        {photo ? <Image src={thumbnailOf(photo)} w={40} h={40} radius="md" alt="" /> : <Art name={icon} size={26} />}
      </Center>
      <div style={{ overflowWrap: 'anywhere' }}>
        <Text inherit lineClamp={2}>
          {title}
        </Text>
        {caption && (
          <Text size="xs" c="dimmed" fw={400} lineClamp={1}>
            {caption}
          </Text>
        )}
      </div>
    </Group>
  );
}
