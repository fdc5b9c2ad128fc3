import type { Connection } from '@lukoshko/client';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useOfflineReserve } from '@/hooks/offline-reserve';
import { askToSignIn } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { restoreStores } from '@/stores/stored';
import { createCache } from './cache';
import { forgetPerson } from './forget-person';
import { watchReachability } from './reachability';
import { useServices } from './services';
import { clearPersonalPartitions, startQueryPersistence } from './query-persistence';

void SplashScreen.preventAutoHideAsync();

/** Reads all that the phone remembers, without touching the network. */
async function restore(connection: Connection, cache: QueryClient): Promise<() => void> {
  // A keychain that fails to answer is not an empty one.
  const [token] = await Promise.all([connection.accessToken().catch(() => undefined), restoreStores()]);
  const { profileId } = useSession.getState();
  // The iOS keychain outlives an uninstall.
  if (token && !profileId) void connection.signOut();
  if (!profileId) await clearPersonalPartitions();
  else if (token === null) await forgetPerson(cache);
  return startQueryPersistence(cache);
}

function Stocked({ children }: { children: ReactNode }): ReactNode {
  useOfflineReserve();
  return children;
}

/** Holds the splash screen until the first screen can be drawn from the cache. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const { connection } = useServices();
  const [cache] = useState(createCache);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const restoring = restore(connection, cache).finally(() => {
      setReady(true);
      SplashScreen.hide();
    });
    const stopWatching = watchReachability(connection);
    const stopListening = connection.subscribe((event) => {
      if (event !== 'session_refused') return;
      void forgetPerson(cache);
      askToSignIn({ why: 'Сеанс закончился. Войдите снова: карта и заказы на месте.' });
    });
    return () => {
      stopWatching();
      stopListening();
      void restoring.then((stopPersistence) => stopPersistence());
    };
  }, [connection, cache]);

  return <QueryClientProvider client={cache}>{ready && <Stocked>{children}</Stocked>}</QueryClientProvider>;
}
