import type { Connection } from '@lukoshko/client';
import { healthRoutes } from '@lukoshko/core';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const PROBE_MS = 3000;

/** "Online" means that our server answers. While it doesn't, it is asked again until it does. */
export function watchReachability(connection: Connection): () => void {
  let probing = false;
  async function probe(): Promise<void> {
    if (probing || onlineManager.isOnline() || !focusManager.isFocused()) return;
    probing = true;
    // The connection reports the outcome to its subscribers.
    await connection.send(healthRoutes.checkHealth, {}).catch(() => undefined);
    probing = false;
  }

  // Left alone, NetInfo would poll an outside host.
  NetInfo.configure({ reachabilityUrl: `${connection.baseUrl}/health`, reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onlineManager.setOnline(false) : void probe(),
  );
  const stopAnswers = connection.subscribe((event) => onlineManager.setOnline(event !== 'unreachable'));
  const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const timer = setInterval(probe, PROBE_MS);
  return () => {
    stopNetwork();
    stopAnswers();
    foreground.remove();
    clearInterval(timer);
  };
}
