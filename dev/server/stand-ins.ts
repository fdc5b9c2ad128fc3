import type { Services } from '@lukoshko/server/services';

const KEPT_MESSAGES = 5000;

export interface Outbox extends Pick<Services, 'sms' | 'mail'> {
  /** Newest first. */
  texts: { phone: string; text: string }[];
  letters: { to: string; subject: string; text: string }[];
}

/** Keeps SMS and mail instead of sending them. */
export function createOutbox(): Outbox {
  const keep = async <Message>(list: Message[], message: Message): Promise<void> => {
    list.unshift(message);
    list.splice(KEPT_MESSAGES);
  };
  const outbox: Outbox = {
    texts: [],
    letters: [],
    sms: { send: (phone, text) => keep(outbox.texts, { phone, text }) },
    mail: { send: (letter) => keep(outbox.letters, letter) },
  };
  return outbox;
}

export interface MovableClock {
  now(): Date;
  advance(milliseconds: number): void;
  /** How far it is ahead of the real time, in milliseconds. */
  offset(): number;
}

export function movableClock(offset = 0): MovableClock {
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds) => void (offset += milliseconds),
    offset: () => offset,
  };
}
