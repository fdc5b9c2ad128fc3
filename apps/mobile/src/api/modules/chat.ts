import {
  allPages,
  readOlder,
  readTranscript,
  type ShopApi,
  type Transcript,
  type TranscriptHolder,
} from '@lukoshko/client';
import { MINUTE, photoIdOf, type BlockedPerson, type ChatRoom, type OwnRoomRequest } from '@lukoshko/core';
import { skipToken, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { keys } from '../keys';
import type { Mutation, Query } from '../types';

export const ROOMS = [...keys.chat, 'rooms'];
const transcriptKey = (roomId: string | undefined): QueryKey => [...keys.chat, 'transcript', roomId];

function removeDoctorMessages(rooms: ChatRoom[]): ChatRoom[] {
  return rooms.map((room) => (room.kind === 'doctor' ? { ...room, lastMessage: null } : room));
}

export const roomsQuery = (api: ShopApi): Query<ChatRoom[]> => ({
  queryKey: ROOMS,
  queryFn: () => allPages(api.listRooms),
  meta: { partition: 'chat', redactData: removeDoctorMessages },
});

export function changeListedRoom(cache: QueryClient, id: string, change: Partial<ChatRoom>): void {
  cache.setQueryData<ChatRoom[]>(ROOMS, (rooms) =>
    rooms?.map((room) => (room.id === id ? { ...room, ...change } : room)),
  );
}

export const roomQuery = (api: ShopApi, wanted: string | OwnRoomRequest): Query<ChatRoom> => ({
  queryKey: [...keys.chat, 'room', wanted],
  queryFn: () =>
    typeof wanted === 'string' ? api.getRoom({ params: { id: wanted } }) : api.openRoom({ body: wanted }),
});

/** Fetched once and then updated by `followRoom`. A doctor room's transcript is not persisted. */
export const transcriptQuery = (api: ShopApi, room: ChatRoom | undefined): Query<Transcript> => ({
  queryKey: transcriptKey(room?.id),
  queryFn: room ? () => readTranscript(api, room.id) : skipToken,
  staleTime: Infinity,
  refetchOnReconnect: true,
  structuralSharing: false,
  meta: room?.kind === 'doctor' ? undefined : { partition: 'chat' },
});

export const transcriptIn = (cache: QueryClient, roomId: string | undefined): TranscriptHolder => ({
  get: () => cache.getQueryData(transcriptKey(roomId)),
  set: (transcript) => void cache.setQueryData(transcriptKey(roomId), transcript),
});

export const loadOlder = (api: ShopApi, holder: TranscriptHolder): Mutation => ({
  mutationFn: () => readOlder(api, holder),
});

export const markRoomRead = (api: ShopApi): Mutation<{ id: string; seq: number }> => ({
  mutationFn: ({ id, seq }) => api.markRoomRead({ params: { id }, body: { seq } }),
  onMutate: ({ id }, { client }) => changeListedRoom(client, id, { unread: 0 }),
  meta: { refreshes: [ROOMS, keys.notices], inlineError: true },
});

function asDataUri(photo: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });
}

/** Fetched with the token and held in memory, so that it never reaches the phone's picture cache. */
export const photoQuery = (api: ShopApi, photoUrl: string | null): Query<string> => ({
  queryKey: [...keys.chat, 'photo', photoUrl],
  queryFn: photoUrl
    ? async () => asDataUri(await api.getChatPhoto({ params: { id: photoIdOf(photoUrl) } }))
    : skipToken,
  staleTime: 'static',
  gcTime: MINUTE,
});

export const reportMessage = (api: ShopApi): Mutation<string> => ({
  mutationFn: (id) => api.reportMessage({ params: { id } }),
});

export const blockedQuery = (api: ShopApi): Query<BlockedPerson[]> => ({
  queryKey: [...keys.chat, 'blocked'],
  queryFn: () => allPages(api.listBlocked),
});

export const setBlocked = (api: ShopApi): Mutation<{ id: string; blocked: boolean }> => ({
  mutationFn: ({ id, blocked }) => (blocked ? api.blockPerson : api.unblockPerson)({ params: { id } }),
  meta: { refreshes: [keys.chat] },
});
