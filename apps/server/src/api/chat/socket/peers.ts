import type { WebSocket } from '@fastify/websocket';
import { isRoomMember, type ServerFrame } from '@lukoshko/core';
import type { RoomRef } from '../../../runtime/events';
import type { Shopper, StaffCaller } from '../../auth/callers';

export const CLOSE_CODES = { overLimit: 1008, catchUp: 1012, sessionEnded: 4401 };

const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Peer {
  wire: WebSocket;
  caller: Shopper | StaffCaller;
  answeredPing: boolean;
}

/** The sockets that are open on this process. */
export class Peers {
  readonly all = new Set<Peer>();
  readonly staff = new Set<Peer>();
  private readonly byPerson = new Map<string, Peer[]>();

  add(peer: Peer): void {
    this.all.add(peer);
    if (peer.caller.role !== 'shopper') this.staff.add(peer);
    this.byPerson.set(peer.caller.id, [...this.of(peer.caller.id), peer]);
  }

  remove(peer: Peer): void {
    this.all.delete(peer);
    this.staff.delete(peer);
    const rest = this.of(peer.caller.id).filter((other) => other !== peer);
    if (rest.length > 0) this.byPerson.set(peer.caller.id, rest);
    else this.byPerson.delete(peer.caller.id);
  }

  of(personId: string | null): Peer[] {
    return (personId && this.byPerson.get(personId)) || [];
  }

  inRoom(room: RoomRef): Peer[] {
    const candidates = room.ownerId ? [...this.of(room.ownerId), ...this.staff] : [...this.all];
    return candidates.filter(({ caller }) => isRoomMember(room, caller));
  }
}

/** Serialises a frame once, however many get it. */
export function tell(peers: Peer[], frame: ServerFrame): void {
  const bytes = Buffer.from(JSON.stringify(frame));
  for (const { wire } of peers) {
    // One who can't keep up is cut off, and catches up when she is back.
    if (wire.bufferedAmount > MAX_UNSENT_BYTES) wire.terminate();
    else if (wire.readyState === wire.OPEN) wire.send(bytes, { binary: false });
  }
}
