import { followRoom, type Transcript } from '@lukoshko/client';
import type { ChatMessage, ChatRoom } from '@lukoshko/core';
import { focusManager, useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { loadOlder, markRoomRead, transcriptIn, transcriptQuery } from '@/api/modules/chat';
import type { Action } from '@/api/types';
import { useApi, useServices } from '@/providers/services';
import { addressKey, useOutbox, type QueuedMessage, type RoomAddress } from '@/stores/outbox';
import { useMyQuery } from './queries';

/** A room's messages, kept up to date, and the way to load earlier ones. */
export function useTranscript(room: ChatRoom | undefined): { transcript: UseQueryResult<Transcript>; older: Action } {
  const roomId = room?.id;
  const api = useApi();
  const { socket } = useServices();
  const cache = useQueryClient();
  const holder = useMemo(() => transcriptIn(cache, roomId), [cache, roomId]);
  const transcript = useMyQuery(transcriptQuery(api, room));
  const settled = transcript.data !== undefined && !transcript.isFetching;
  useEffect(() => (settled ? followRoom(api, socket, holder) : undefined), [api, socket, holder, settled]);
  return { transcript, older: useMutation(loadOlder(api, holder)) };
}

/** Her messages to a room that aren't among its `stored` ones yet, newest first. */
export function useUnsent(to: RoomAddress, stored: ChatMessage[]): QueuedMessage[] {
  const { socket } = useServices();
  const queue = useOutbox((outbox) => outbox.queue);
  // The acknowledgement comes a moment before the message itself, and the bubble mustn't blink in between.
  const [acknowledged, setAcknowledged] = useState<QueuedMessage[]>([]);
  useEffect(
    () =>
      socket.subscribe((event) => {
        const sent =
          event.type === 'ack' && useOutbox.getState().queue.find(({ clientId }) => clientId === event.clientId);
        if (sent) setAcknowledged((before) => [...before, sent]);
      }),
    [socket],
  );
  const isAwaited = (message: QueuedMessage): boolean =>
    addressKey(message.to) === addressKey(to) && !stored.some(({ clientId }) => clientId === message.clientId);
  if (!acknowledged.every(isAwaited)) setAcknowledged(acknowledged.filter(isAwaited));
  return [...new Set([...acknowledged, ...queue])].filter(isAwaited).reverse();
}

/** Tells the server how far she has read: at once in her own rooms, and on entering and leaving a busy public one. */
export function useReadMark(room: ChatRoom | undefined, revision: number | undefined): void {
  const { mutate } = useMutation(markRoomRead(useApi()));
  const cache = useQueryClient();
  const marked = useRef<number>(undefined);
  const id = room?.id;
  const occasion = revision !== undefined && room?.kind === 'community' ? 'visit' : revision;
  useFocusEffect(
    useCallback(() => {
      if (!id || occasion === undefined) return;
      const mark = (): void => {
        const seq = transcriptIn(cache, id).get()?.revision;
        if (seq === undefined || seq === marked.current || !focusManager.isFocused()) return;
        marked.current = seq;
        mutate({ id, seq }, { onError: () => (marked.current = undefined) });
      };
      mark();
      const stopWatching = focusManager.subscribe(mark);
      return () => {
        stopWatching();
        mark();
      };
    }, [cache, mutate, id, occasion]),
  );
}
