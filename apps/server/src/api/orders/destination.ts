import { Refusal, type Order, type OrderRequest, type Store } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows, type Db } from '../../db/database';
import { ownAddress } from '../addresses/queries';
import type { Member } from '../profile/service';

type Destination = Pick<Order, 'fulfilment' | 'addressId' | 'address' | 'storeId' | 'store'>;

/** Where an order goes: an open store, or one of the buyer's own addresses. */
export async function destinationOf(db: Db, buyer: Member, request: OrderRequest): Promise<Destination> {
  const { fulfilment, storeId = null } = request;
  if (fulfilment === 'pickup') {
    const [store] = await rows<Store>(
      db,
      sql`select id, title, city, address, hours, lat, lng from stores where id = ${storeId} and not closed for key share`,
    );
    if (!store) throw new Refusal('store_required');
    return { fulfilment, storeId, store, addressId: null, address: null };
  }
  if (request.items.length === 0) throw new Refusal('pickup_required');
  const addressId = request.addressId ?? buyer.defaultAddressId;
  const [address] = addressId ? await ownAddress(db, buyer.id, addressId) : [];
  if (!address) throw new Refusal('address_required');
  return { fulfilment, addressId, address, storeId: null, store: null };
}
