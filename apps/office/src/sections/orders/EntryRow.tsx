import { Badge, Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Pictured } from '../../kit/Pictured';
import type { Entry } from './contents';

export function EntryRow({ entry, children }: { entry: Entry; children: ReactNode }): ReactNode {
  const { photo, title, details, losses, isGiftCard } = entry;
  return (
    <Group wrap="nowrap" gap="sm" fz="sm">
      <Box flex={1} miw={0}>
        <Pictured photo={photo} icon={isGiftCard ? 'gift' : 'parcel'} title={title} caption={details} />
        {losses.length > 0 && (
          <Badge color="error" ml={52}>
            {losses.join(' · ')}
          </Badge>
        )}
      </Box>
      {children}
    </Group>
  );
}
