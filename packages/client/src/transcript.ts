import { isOutage, type ChatMessage } from '@lukoshko/core';
import type { ShopApi } from './api';
import { backoff, type LiveSocket } from './socket';

const PAGE_SIZE = 40;

type RoomApi = Pick<ShopApi, 'listMessages' | 'listRoomChanges'>;

/** The latest part of a room's history, with no gap in it. */
export interface Transcript {
  roomId: string;
  /** Newest first. */
  messages: ChatMessage[];
  revision: number;
  olderCursor: string | null;
}

/** Where a screen keeps its transcript. */
export interface TranscriptHolder {
  get(): Transcript | undefined;
  set(transcript: Transcript): void;
}

function merge(holder: TranscriptHolder, arrived: ChatMessage[], progress: Partial<Transcript>): void {
  const held = holder.get();
  if (!held) return;
  const next = { ...held, ...progress };
  const byId = new Map(held.messages.map((message) => [message.id, message]));
  for (const message of arrived) {
    // A change to a message on a page that isn't loaded yet will come with that page.
    const isLoaded = message.seq >= Number(next.olderCursor ?? 0);
    if (isLoaded && message.revision > (byId.get(message.id)?.revision ?? 0)) byId.set(message.id, message);
  }
  holder.set({ ...next, messages: [...byId.values()].sort((a, b) => b.seq - a.seq) });
}

export async function readTranscript(api: RoomApi, roomId: string): Promise<Transcript> {
  const page = await api.listMessages({ params: { id: roomId }, query: { limit: PAGE_SIZE } });
  return { roomId, messages: page.items, revision: page.revision, olderCursor: page.nextCursor };
}

export async function readOlder(api: RoomApi, holder: TranscriptHolder): Promise<void> {
  const { roomId, olderCursor: cursor } = holder.get() ?? {};
  if (!roomId || !cursor) return;
  const page = await api.listMessages({ params: { id: roomId }, query: { limit: PAGE_SIZE, cursor } });
  if (holder.get()?.olderCursor === cursor) merge(holder, page.items, { olderCursor: page.nextCursor });
}

/** Keeps a transcript up to date until the returned function is called. What the socket missed is read over HTTP. */
export function followRoom(api: RoomApi, socket: LiveSocket, holder: TranscriptHolder): () => void {
  let stopped = false;
  let reading = false;
  let behind = false;

  async function readChanges({ roomId, revision }: Transcript): Promise<void> {
    const page = await api.listRoomChanges({ params: { id: roomId }, query: { limit: 100, cursor: String(revision) } });
    if (!stopped) merge(holder, page.items, { revision: page.revision });
    behind ||= page.nextCursor !== null;
  }

  async function catchUp(): Promise<void> {
    behind = true;
    if (reading) return;
    reading = true;
    let failures = 0;
    for (let held = holder.get(); held && behind && !stopped; held = holder.get()) {
      behind = false;
      await readChanges(held).catch(async (error: unknown) => {
        // With the socket down, its next opening brings us back here.
        if (!isOutage(error) || !socket.isOpen()) return;
        behind = true;
        await new Promise((resume) => setTimeout(resume, backoff(failures++)));
      });
    }
    reading = false;
  }

  const unsubscribe = socket.subscribe((event) => {
    if (event.type === 'open') return void catchUp();
    const held = holder.get();
    if ((event.type !== 'message' && event.type !== 'report') || event.message.roomId !== held?.roomId) return;
    const { revision } = event.message;
    if (!reading && revision === held.revision + 1) merge(holder, [event.message], { revision });
    else if (revision > held.revision) void catchUp();
  });
  void catchUp();
  return () => {
    stopped = true;
    unsubscribe();
  };
}
