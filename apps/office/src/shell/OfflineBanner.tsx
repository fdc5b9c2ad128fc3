import { Alert } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconWifiOff } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useLive } from '../api/live';

/** Longer than a routine reconnect, such as the one after the access token expires. */
const BANNER_DELAY_MS = 2000;

export function OfflineBanner(): ReactNode {
  const [isDisconnected, setIsDisconnected] = useState(false);
  useLive(({ type }) => setIsDisconnected(type === 'closed'));
  const [isVisible] = useDebouncedValue(isDisconnected, BANNER_DELAY_MS);
  if (!isVisible) return null;
  return (
    <Alert color="bonus" icon={<IconWifiOff />} mb="md" py="xs">
      Нет связи. Данные на странице могли устареть.
    </Alert>
  );
}
