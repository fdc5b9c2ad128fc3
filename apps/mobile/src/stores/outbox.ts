import type { OwnRoomRequest } from '@lukoshko/core';
import { randomUUID } from 'expo-crypto';
import { storedState } from './stored';

/** Her own rooms are named by kind, so that she can write to one offline, before it has an id. */
export type RoomAddress = OwnRoomRequest | { kind: 'community'; roomId: string };

const DOCTOR_KEY_PREFIX = 'doctor-';

export function addressKey(to: RoomAddress): string {
  if (to.kind === 'support') return to.kind;
  return to.kind === 'doctor' ? DOCTOR_KEY_PREFIX + to.childId : to.roomId;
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

type DraftsByRoom = Record<string, Draft | undefined>;

function removeDoctorDrafts(drafts: DraftsByRoom): DraftsByRoom {
  return Object.fromEntries(Object.entries(drafts).filter(([key]) => !key.startsWith(DOCTOR_KEY_PREFIX)));
}

/** Drafts by `addressKey`. A doctor room's draft stays in memory, because it may contain health data and never be sent. */
export const useDrafts = storedState<DraftsByRoom>('drafts', 'person', {}, removeDoctorDrafts);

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
