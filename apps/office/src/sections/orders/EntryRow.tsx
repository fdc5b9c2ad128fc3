import { palette, thumbnailOf } from '@lukoshko/core';
import { Badge, Box, Center, Group, Image } from '@mantine/core';
import type { ReactNode } from 'react';
import { Art } from '../../kit/Art';
import { Captioned } from '../../kit/Captioned';
import type { Entry } from './contents';

export function EntryRow({ entry, children }: { entry: Entry; children: ReactNode }): ReactNode {
  const { photo, title, details, losses, isGiftCard } = entry;
  return (
    <Group wrap="nowrap" gap="sm" fz="sm">
      <Center w={48} h={48} flex="none" bdrs="md" bg={palette.neutral.tint}>
        {photo ? (
          <Image src={thumbnailOf(photo)} alt="" w={48} h={48} radius="md" />
        ) : (
          <Art name={isGiftCard ? 'gift' : 'parcel'} size={30} />
        )}
      </Center>
      <Box flex={1} miw={0}>
        <Captioned caption={details}>{title}</Captioned>
        {losses.map((loss) => (
          <Badge key={loss} color="error" mr={4}>
            {loss}
          </Badge>
        ))}
      </Box>
      {children}
    </Group>
  );
}
