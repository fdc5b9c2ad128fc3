import { MINUTE, Refusal } from '@lukoshko/core';
import type { Shop } from '../../shop';
import { countAttempts } from '../auth/attempts';

const USUAL_REQUESTS_PER_MINUTE = 3000;
/** For one person: messages and uploads a minute, frames a minute on one socket, and sockets on one process. */
const USUAL_LIMITS = { messages: 60, uploads: 20, frames: 300, sockets: 20 };

/** These limits rise and fall with the shop's one setting for request rate. */
export function chatLimit({ settings }: Shop, kind: keyof typeof USUAL_LIMITS): number {
  return Math.ceil((USUAL_LIMITS[kind] * settings.REQUESTS_PER_MINUTE) / USUAL_REQUESTS_PER_MINUTE);
}

export async function limitRate(shop: Shop, kind: 'messages' | 'uploads', personId: string): Promise<void> {
  if ((await countAttempts(shop, `${kind}:${personId}`, MINUTE)) > chatLimit(shop, kind))
    throw new Refusal('too_many_requests');
}
