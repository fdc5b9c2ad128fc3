import type { OwnRoomRequest } from '@lukoshko/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { storedState } from './stored';

/** Her own rooms are named by kind, so that she can write to one offline, before it has an id. */
export type RoomAddress = OwnRoomRequest | { kind: 'community'; roomId: string };

export function addressKey(to: RoomAddress): string {
  if (to.kind === 'support') return to.kind;
  return to.kind === 'doctor' ? to.childId : to.roomId;
}

interface Draft {
  text: string;
  /** `name` is its name in the PhotoFolder. */
  photo?: { name: string; ratio: number };
}

export interface QueuedMessage extends Draft {
  clientId: string;
  to: RoomAddress;
  /** Set once the photo has been uploaded. */
  photoUrl?: string;
  failures: number;
  /** Why it was given up on. It then waits for a tap. */
  failed?: string;
}

/** Messages that the server hasn't acknowledged yet, oldest first. */
export const useOutbox = storedState<{ queue: QueuedMessage[] }>('outbox', 'person', { queue: [] });

/** What is being written in each room. It stays in memory, since it may tell of a child's health and never be sent. */
export const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));

export function changeDraft(key: string, change: Partial<Draft>): void {
  useDrafts.setState((drafts) => ({ [key]: { text: '', ...drafts[key], ...change } }));
}

export function queueDraft(to: RoomAddress): void {
  const draft = useDrafts.getState()[addressKey(to)];
  if (!draft) return;
  const message = { ...draft, text: draft.text.trim(), to, clientId: randomUUID(), failures: 0 };
  useOutbox.setState(({ queue }) => ({ queue: [...queue, message] }));
  useDrafts.setState({ [addressKey(to)]: undefined });
}

export function changeQueued(clientId: string, change: Partial<QueuedMessage>): void {
  useOutbox.setState(({ queue }) => ({
    queue: queue.map((message) => (message.clientId === clientId ? { ...message, ...change } : message)),
  }));
}

export function retryQueued(clientId: string): void {
  changeQueued(clientId, { failures: 0, failed: undefined });
}

export function dropQueued(clientId: string): void {
  useOutbox.setState(({ queue }) => ({ queue: queue.filter((message) => message.clientId !== clientId) }));
}
