import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { palette } from '@/constants/theme';

/** Refetches a screen's data on coming back to it, and on a pull. It returns the list's refresh control. */
export function useRefresh(
  refetch: (() => Promise<unknown>) | undefined,
  stale = true,
): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  const onReturn = useRef(refetch);
  const visited = useRef(false);
  useEffect(() => {
    onReturn.current = stale ? refetch : undefined;
  });
  useFocusEffect(
    useCallback(() => {
      if (visited.current) void onReturn.current?.();
      visited.current = true;
    }, []),
  );
  if (!refetch) return undefined;
  const pull = (): void => {
    setPulled(true);
    // Offline, a refetch waits for the connection, and the spinner must not.
    void Promise.race([refetch(), new Promise((done) => setTimeout(done, 3000))]).finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={pull}
      tintColor={palette.primary.text}
      colors={[palette.primary.text]}
    />
  );
}
