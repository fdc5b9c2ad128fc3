import { cartRoutes, isAnywhere, Refusal } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { offersById } from '../catalogue/queries';
import { orderById } from '../orders/queries';
import { checkLineUnits } from '../orders/quote';
import { putInCart, readCart, removeOrdered } from './service';

export const cartDomain: Domain = {
  endpoints: serve(cartRoutes, {
    getCart: (shop, { caller }) => readCart(shop, caller.id),
    async setCartLine(shop, { caller, params: { variantId }, body: { qty } }) {
      checkLineUnits(shop, qty);
      if (qty === 0) await removeOrdered(shop.db, caller.id, [{ variantId }]);
      else await putInCart(shop, caller.id, [{ variantId, qty }], 'exactly');
      return readCart(shop, caller.id);
    },
    async repeatOrder(shop, { caller, params }) {
      const { profileId, items } = await orderById(shop.db, params.id);
      if (profileId !== caller.id) throw new Refusal('not_found');
      const offers = await offersById(
        shop.db,
        items.map((line) => line.variantId),
        shop.clock.now(),
      );
      const lines = items.filter(({ variantId }) => isAnywhere(offers.get(variantId) ?? { stock: [] }));
      if (lines.length === 0)
        throw new Refusal('out_of_stock', { message: 'Этих товаров сейчас нет в продаже', details: [] });
      await putInCart(shop, caller.id, lines, 'at least');
      return { ...(await readCart(shop, caller.id)), skipped: items.length - lines.length };
    },
  }),
};
