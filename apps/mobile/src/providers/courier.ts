import { backoff, type ShopApi } from '@lukoshko/client';
import { isOutage, isRefusal, messageOf } from '@lukoshko/core';
import type { Services } from '@/services';
import { changeQueued, dropQueued, useDrafts, useOutbox, type QueuedMessage } from '@/stores/outbox';

const MAX_FAILURES = 3;

function noteFailure({ clientId, failures }: QueuedMessage, error: unknown): void {
  // A long queue may run into the rate limit, which is no fault of this message.
  if (isRefusal(error, 'too_many_requests')) return;
  // The server sweeps an upload that has waited for a day, so the next try makes another.
  const swept = isRefusal(error, 'photo_unknown');
  const mayRetry = (swept || isOutage(error)) && failures + 1 < MAX_FAILURES;
  changeQueued(clientId, {
    failures: failures + 1,
    failed: mayRetry ? undefined : messageOf(error),
    ...(swept && { photoUrl: undefined }),
  });
}

/**
 * Sends the outbox in order, one message at a time, until the returned function is called. It tries only while the
 * socket is open, so no time offline can fail a message.
 */
export function startCourier(api: ShopApi, { socket, photoFolder }: Services): () => void {
  let stopped = false;
  let busy = false;

  async function deliver({ clientId, to, text, photo, photoUrl }: QueuedMessage): Promise<void> {
    const roomId = to.kind === 'community' ? to.roomId : (await api.openRoom({ body: to })).id;
    const file = photo && !photoUrl && (await photoFolder.fileOf(photo.name));
    // After each wait, someone else may be signed in.
    if (stopped) return;
    const uploaded = file ? await api.uploadChatPhoto({ file }) : { photoUrl };
    if (stopped) return;
    if (file) changeQueued(clientId, uploaded);
    await socket.send({ roomId, clientId, text, ...uploaded });
    dropQueued(clientId);
  }

  const nextDue = (): QueuedMessage | undefined =>
    stopped || !socket.isOpen() ? undefined : useOutbox.getState().queue.find(({ failed }) => !failed);

  async function work(): Promise<void> {
    if (busy) return;
    busy = true;
    let setbacks = 0;
    for (let message = nextDue(); message; message = nextDue()) {
      try {
        await deliver(message);
        setbacks = 0;
      } catch (error) {
        noteFailure(message, error);
        const triesAgain = nextDue()?.clientId === message.clientId;
        if (triesAgain) await new Promise((resume) => setTimeout(resume, backoff((setbacks += 1))));
      }
    }
    busy = false;
  }

  const stops = [useOutbox.subscribe(work), socket.subscribe(({ type }) => type === 'open' && void work())];
  void work();
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

/** Takes a photo off the phone once no draft or queued message holds it: it was sent, dropped, or she signed out. */
export function watchKeptPhotos({ photoFolder }: Services): () => void {
  let kept: string | undefined;
  function tidy(): void {
    const holders = [...useOutbox.getState().queue, ...Object.values(useDrafts.getState())];
    const names = holders.flatMap((holder) => holder?.photo?.name ?? []);
    if (names.join() !== kept) photoFolder.keepOnly(names);
    kept = names.join();
  }
  const stops = [useOutbox.subscribe(tidy), useDrafts.subscribe(tidy)];
  tidy();
  return () => stops.forEach((stop) => stop());
}
