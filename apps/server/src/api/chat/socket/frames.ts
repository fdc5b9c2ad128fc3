import { clientFrame, MINUTE, Refusal, type ServerFrame } from '@lukoshko/core';
import { z } from 'zod';
import { asRefusal } from '../../../http/refusals';
import type { Shop } from '../../../shop';
import { chatLimit, limitRate } from '../limits';
import { sendMessage } from '../send';
import { CLOSE_CODES, tell, type Peer } from './peers';

const withClientId = z.object({ clientId: z.string().max(100) });

function fromJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function answer(shop: Shop, { caller }: Peer, text: string): Promise<ServerFrame> {
  const input = fromJson(text);
  try {
    const { data: frame, error } = clientFrame.safeParse(input);
    if (error)
      throw new Refusal('invalid_input', { message: error.issues.find(({ path }) => path[0] === 'text')?.message });
    if (frame.type === 'ping') return { type: 'pong' };
    await limitRate(shop, 'messages', caller.id);
    return { type: 'ack', clientId: frame.clientId, id: await sendMessage(shop, caller, frame) };
  } catch (err) {
    const { reason, message, status } = asRefusal(err);
    if (status >= 500) shop.log.error({ err }, 'a message was not stored');
    return { type: 'error', clientId: withClientId.safeParse(input).data?.clientId, reason, message };
  }
}

/** Once `admitted` has settled, answers a socket's frames one at a time, so that its messages keep their order. */
export function answerFrames(shop: Shop, peer: Peer, admitted: Promise<void>): void {
  const { wire } = peer;
  let answered = admitted;
  let tally = { minute: 0, frames: 0 };

  wire.on('message', (data: Buffer) => {
    if (wire.readyState !== wire.OPEN) return;
    const minute = Math.floor(shop.clock.now().getTime() / MINUTE);
    tally = { minute, frames: minute === tally.minute ? tally.frames + 1 : 1 };
    if (tally.frames > chatLimit(shop, 'frames')) return wire.close(CLOSE_CODES.overLimit);
    answered = answered.then(async () => {
      // What a closed socket left unanswered is sent again on the next one, if its session still stands.
      if (wire.readyState === wire.OPEN) tell([peer], await answer(shop, peer, data.toString()));
    });
  });
}
