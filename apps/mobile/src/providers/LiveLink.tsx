import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { applyLiveEvent } from '@/api/modules/live';
import { usePush } from '@/hooks/push';
import { useOnline } from '@/hooks/queries';
import { useSession } from '@/stores/session';
import { startCourier, watchKeptPhotos } from './courier';
import { useApi, useServices } from './services';

/** For whoever is signed in, on any screen: keeps the socket open, the outbox moving and notices coming. */
export function LiveLink(): ReactNode {
  const services = useServices();
  const { socket } = services;
  const api = useApi();
  const cache = useQueryClient();
  const profileId = useSession((session) => session.profileId);
  const online = useOnline();

  useEffect(() => socket.subscribe((event) => applyLiveEvent(cache, event, profileId)), [socket, cache, profileId]);
  useEffect(() => watchKeptPhotos(services), [services]);

  useEffect(() => {
    if (profileId) return startCourier(api, services);
  }, [api, services, profileId]);

  useEffect(() => {
    if (!profileId || !online) return;
    socket.start();
    const stopWatching = focusManager.subscribe((inFront) => inFront && socket.start());
    return () => {
      stopWatching();
      socket.stop();
    };
  }, [socket, profileId, online]);

  usePush(profileId);
  return null;
}
