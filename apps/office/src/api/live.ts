import { liveSocket, type SocketEvent } from '@lukoshko/client';
import { useEffect, useRef } from 'react';
import { api, connection } from './connection';

export const socket = liveSocket(connection, () => api.getStaffMe());

/** Calls `onFrame` with each frame from the server, and with `{ type: 'open' }` on every connect and reconnect. */
export function useLive(onFrame: (frame: SocketEvent) => void): void {
  const latest = useRef(onFrame);
  useEffect(() => {
    latest.current = onFrame;
  });
  useEffect(() => {
    socket.start();
    return socket.subscribe((frame) => frame.type !== 'pong' && latest.current(frame));
  }, []);
}
