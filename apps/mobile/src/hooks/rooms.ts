import type { BlockedPerson, ChatRoom, OwnRoomRequest, RoomKind } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { blockedQuery, reportMessage, roomQuery, roomsQuery, setBlocked } from '@/api/modules/chat';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import { addressKey, type RoomAddress } from '@/stores/outbox';
import { useMyQuery } from './queries';

export function addressOf({ id, kind, childId }: ChatRoom): RoomAddress {
  if (kind === 'community') return { kind, roomId: id };
  return childId ? { kind: 'doctor', childId } : { kind: 'support' };
}

export function roomPath(to: RoomAddress): string {
  if (to.kind === 'support') return '/support';
  return to.kind === 'doctor' ? `/doctor/${to.childId}` : `/chat/${to.roomId}`;
}

export const useRooms = (): UseQueryResult<ChatRoom[]> => useMyQuery(roomsQuery(useApi()));

/** A room by its id, or one of her own by its kind. The list's copy stands in until it has loaded. */
export function useRoom(wanted: string | OwnRoomRequest): UseQueryResult<ChatRoom> {
  const listed = useRooms().data?.find((room) =>
    typeof wanted === 'string' ? room.id === wanted : addressKey(addressOf(room)) === addressKey(wanted),
  );
  return useMyQuery({ ...roomQuery(useApi(), wanted), placeholderData: listed });
}

export function useUnreadMessages(): Record<RoomKind | 'all', number> {
  const counts = { support: 0, doctor: 0, community: 0, all: 0 };
  for (const { kind, unread } of useRooms().data ?? []) {
    counts[kind] += unread;
    counts.all += unread;
  }
  return counts;
}

export const useReportMessage = (): Action<string> => useMutation(reportMessage(useApi()));
export const useBlocked = (): UseQueryResult<BlockedPerson[]> => useMyQuery(blockedQuery(useApi()));
export const useSetBlocked = (): Action<{ id: string; blocked: boolean }> => useMutation(setBlocked(useApi()));
