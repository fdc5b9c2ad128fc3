import { z } from 'zod';
import { ORDER_STATUSES } from '../../rules/order-status';
import { SHOP_STAFF } from '../../rules/roles';
import { byId, optionalText } from '../fields';
import { orderSchema } from '../orders';
import { route } from '../route';

export const orderDeskRoutes = {
  setOrderStatus: route(
    'POST /staff/orders/:id/status',
    SHOP_STAFF,
    'Move an order one step on, or cancel it with a reason',
    {
      params: byId,
      body: z
        .object({ status: z.enum(ORDER_STATUSES), reason: optionalText(300) })
        .refine(({ status, reason }) => status !== 'cancelled' || reason, {
          path: ['reason'],
          error: 'Укажите причину отмены',
        }),
      response: orderSchema,
    },
  ),
};
