import { chatMessageSchema, mayCall, SUPPORT_STAFF } from '@lukoshko/core';
import type { LiveEvent } from '../../../runtime/events';
import type { Shop } from '../../../shop';
import { messageToDeliver } from '../messages';
import { CLOSE_CODES, tell, type Peer, type Peers } from './peers';

/** Everyone who hears of a campaign reads her inbox, so they are told one after another. */
const CAMPAIGN_SPACING_MS = 10;

const isShopper = ({ caller }: Peer): boolean => caller.role === 'shopper';

function seesOrdersOf({ caller }: Peer, storeId: string | null): boolean {
  return caller.role === 'store' ? caller.storeId === storeId : mayCall(SUPPORT_STAFF, caller.role);
}

/** Passes the events of all processes on to the sockets of this one, until the returned function is called. */
export function relayEvents(shop: Shop, peers: Peers): () => void {
  let delivered = Promise.resolve();

  /** After a reconnect a client reads what it missed, and its session is checked again. */
  function makeAllCatchUp(): void {
    for (const { wire } of peers.all) wire.close(CLOSE_CODES.catchUp);
  }

  /** Events come in the order of their commits. Their reads run side by side, and their frames leave in that order. */
  function deliver({ topic, room, messageId }: Extract<LiveEvent, { messageId: string }>): void {
    if (peers.inRoom(room).length === 0) return;
    delivered = Promise.all([messageToDeliver(shop.db, messageId), delivered])
      .then(([message]) => {
        if (!message) return;
        const blockers = new Set(message.blockedBy);
        const readers = peers.inRoom(room).filter(({ caller }) => !blockers.has(caller.id));
        tell(readers, { type: topic, message: chatMessageSchema.parse(message) });
      })
      .catch((err: unknown) => {
        shop.log.warn({ err }, 'a message was not passed on');
        makeAllCatchUp();
      });
  }

  return shop.events.subscribe((event) => {
    switch (event.topic) {
      case 'message':
      case 'report':
        return deliver(event);
      case 'room':
        return tell(
          peers.inRoom(event.room).filter((peer) => !isShopper(peer)),
          { type: 'room', roomId: event.room.id },
        );
      case 'order': {
        const desk = [...peers.staff].filter((peer) => seesOrdersOf(peer, event.storeId));
        return tell([...peers.of(event.profileId), ...desk], { type: 'order', orderId: event.orderId });
      }
      case 'notice':
        return tell(
          event.profileIds.flatMap((id) => peers.of(id)),
          { type: 'notice' },
        );
      case 'campaign':
        return [...peers.all]
          .filter(isShopper)
          .forEach((peer, place) =>
            setTimeout(() => tell([peer], { type: 'notice' }), place * CAMPAIGN_SPACING_MS).unref(),
          );
      case 'session_ended':
        return peers.all.forEach(
          ({ caller, wire }) => caller.sessionId === event.sessionId && wire.close(CLOSE_CODES.sessionEnded),
        );
      case 'gap':
        return makeAllCatchUp();
    }
  });
}
