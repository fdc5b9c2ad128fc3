import type { SocketEvent } from '@lukoshko/client';
import type { ChatMessage, ChatRoom } from '@lukoshko/core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { keys } from '../keys';
import { changeListedRoom, ROOMS } from './chat';

const AFTER_ORDER = [keys.orders, keys.card, keys.family, keys.giftCards, keys.wishes];
const AFTER_NOTICE = [...AFTER_ORDER, keys.notices, keys.children, keys.ownReviews, keys.me];

const OUTDATED_BY: Partial<Record<SocketEvent['type'], QueryKey[]>> = {
  order: AFTER_ORDER,
  notice: AFTER_NOTICE,
  open: [...AFTER_NOTICE, ROOMS],
};

/** A community message reaches everyone who is online, so it changes their lists in place, with no request. */
function outdatesRooms(
  cache: QueryClient,
  type: 'message' | 'report',
  message: ChatMessage,
  myId: string | null,
): boolean {
  const room = cache.getQueryData<ChatRoom[]>(ROOMS)?.find(({ id }) => id === message.roomId);
  if (room?.kind !== 'community') return true;
  const lastSeq = room.lastMessage?.seq ?? 0;
  if (type === 'report') return message.seq >= lastSeq || room.unread > 0;
  const unread = room.unread + Number(room.joined && message.senderId !== myId);
  if (message.seq > lastSeq) changeListedRoom(cache, room.id, { lastMessage: message, unread });
  return false;
}

/** Refreshes what an event on the socket has made out of date. */
export function applyLiveEvent(cache: QueryClient, event: SocketEvent, myId: string | null): void {
  const inRoom = event.type === 'message' || event.type === 'report';
  const outdated = inRoom && outdatesRooms(cache, event.type, event.message, myId) ? [ROOMS] : OUTDATED_BY[event.type];
  // At start-up the socket opens while the first screen is loading, and those requests needn't be made twice.
  const cancelRefetch = event.type !== 'open';
  for (const queryKey of outdated ?? []) void cache.invalidateQueries({ queryKey }, { cancelRefetch });
}
