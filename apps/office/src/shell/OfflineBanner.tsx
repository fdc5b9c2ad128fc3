import { Alert } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconWifiOff } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useIsDisconnected } from '../api/live';

/** Longer than a routine reconnect, such as the one after the access token expires. */
const BANNER_DELAY_MS = 2000;

export function OfflineBanner(): ReactNode {
  const [isVisible] = useDebouncedValue(useIsDisconnected(), BANNER_DELAY_MS);
  if (!isVisible) return null;
  return (
    <Alert color="bonus" icon={<IconWifiOff />} mb="md" py="xs">
      Нет связи. Данные на странице могли устареть.
    </Alert>
  );
}
