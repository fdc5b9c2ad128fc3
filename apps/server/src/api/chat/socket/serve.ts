import websocket from '@fastify/websocket';
import { Refusal, SOCKET_PATH } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { rows } from '../../../db/database';
import type { Shop } from '../../../shop';
import { identify } from '../../auth/callers';
import { chatLimit } from '../limits';
import { answerFrames } from './frames';
import { CLOSE_CODES, Peers, type Peer } from './peers';
import { relayEvents } from './relay';

const HEARTBEAT_MS = 30_000;
const MAX_FRAME_BYTES = 32 * 1024;

const handshake = z.object({ token: z.string() });

/** A session may end during the handshake, when there is no socket to close yet. */
async function confirmSession({ db }: Shop, { caller, wire }: Peer): Promise<void> {
  try {
    const sessions = await rows(db, sql`select from sessions where id = ${caller.sessionId}`);
    if (sessions.length === 0) wire.close(CLOSE_CODES.sessionEnded);
  } catch {
    wire.close(CLOSE_CODES.catchUp);
  }
}

function ping(peer: Peer): void {
  if (!peer.answeredPing) return peer.wire.terminate();
  peer.answeredPing = false;
  peer.wire.ping();
}

export async function serveSockets(shop: Shop, http: FastifyInstance): Promise<void> {
  const peers = new Peers();
  const stopRelay = relayEvents(shop, peers);
  const heartbeat = setInterval(() => peers.all.forEach(ping), HEARTBEAT_MS).unref();

  await http.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A broken or oversized frame is the client's fault, and ws has already begun to close with the right code.
    errorHandler: (err) => shop.log.info({ err }, 'socket fault'),
    async preClose() {
      clearInterval(heartbeat);
      stopRelay();
      // A polite close would wait half a minute for each phone that has lost its signal.
      for (const { wire } of peers.all) wire.terminate();
    },
  });
  // The plugin would accept an upgrade on any route, and log its whole address, token and all.
  http.addHook('onRequest', (request, _reply, done) =>
    done(request.ws && request.routeOptions.url !== SOCKET_PATH ? new Refusal('not_found') : undefined),
  );

  async function admit(request: FastifyRequest): Promise<void> {
    const token = handshake.safeParse(request.query).data?.token;
    request.caller = token ? await identify(shop, token) : null;
    if (!request.caller) throw new Refusal('unauthorized');
    if (!('sessionId' in request.caller)) throw new Refusal('forbidden');
    if (peers.of(request.caller.id).length >= chatLimit(shop, 'sockets')) throw new Refusal('too_many_requests');
  }

  http.get(SOCKET_PATH, { websocket: true, onRequest: admit }, (wire, request) => {
    const peer: Peer = { wire, caller: request.caller as Peer['caller'], answeredPing: true };
    peers.add(peer);
    wire.on('pong', () => (peer.answeredPing = true));
    wire.on('close', () => peers.remove(peer));
    answerFrames(shop, peer, confirmSession(shop, peer));
  });
}
