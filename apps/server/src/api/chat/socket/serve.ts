import websocket from '@fastify/websocket';
import { Refusal, SOCKET_PATH } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { array, rows } from '../../../db/database';
import type { Shop } from '../../../shop';
import { identify } from '../../auth/callers';
import { chatLimit } from '../limits';
import { answerFrames } from './frames';
import { CLOSE_CODES, Peers, type Peer } from './peers';
import { relayEvents } from './relay';

const HEARTBEAT_MS = 30_000;
const MAX_FRAME_BYTES = 32 * 1024;

const handshake = z.object({ token: z.string() });

/** Closes the sockets whose session has ended, or whose employee no longer has the rights that she connected with. */
async function dismissOutdated({ db, log }: Shop, peers: Peer[]): Promise<void> {
  if (peers.length === 0) return;
  const sessions = await rows<{ id: string; role: string; storeId: string | null }>(
    db,
    sql`select s.id, coalesce(e.role, 'shopper') as role, e.store_id as "storeId"
        from sessions s left join staff e on e.id = s.staff_id
        where s.id = any(${array(peers.map(({ caller }) => caller.sessionId))}) and e.disabled is not true`,
  ).catch((err: unknown) => {
    log.warn({ err }, 'sessions of sockets were not checked');
    return [];
  });
  const current = new Map(sessions.map((session) => [session.id, session]));
  for (const { caller, wire } of peers) {
    const now = current.get(caller.sessionId);
    if (now?.role !== caller.role || (caller.role === 'store' && now.storeId !== caller.storeId))
      wire.close(CLOSE_CODES.sessionEnded);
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
  const heartbeat = setInterval(() => {
    peers.all.forEach(ping);
    void dismissOutdated(shop, [...peers.all]);
  }, HEARTBEAT_MS).unref();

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
    // The session may have ended during the handshake, when there was no socket to close yet.
    answerFrames(shop, peer, dismissOutdated(shop, [peer]));
  });
}
