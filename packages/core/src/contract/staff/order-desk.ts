import { z } from 'zod';
import { ORDER_STATUSES } from '../../rules/order-status';
import { SHOP_STAFF, STORE_STAFF } from '../../rules/roles';
import { ONLINE } from '../catalogue';
import { anyText, byId, id, optionalText, pageOf, pageQuery } from '../fields';
import { MAX_ORDER_LINES, orderSchema } from '../orders';
import { route } from '../route';

export * from '../../rules/lookup';

/** A store's id for its pickups, or `online` for deliveries. */
export const orderLocation = z.union([z.literal(ONLINE), id]);

const shareSchema = z.object({ promo: z.int(), bonus: z.int(), gift: z.int(), cash: z.int() });

const deskOrderSchema = orderSchema.extend({
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  /** `shares` says how each unit was paid for. Units leave from the front. */
  items: z.array(orderSchema.shape.items.element.extend({ shares: z.array(shareSchema) })),
});
export type DeskOrder = z.output<typeof deskOrderSchema>;

const deskQuery = pageQuery.extend({
  location: orderLocation.optional(),
  status: z.enum([...ORDER_STATUSES, 'open']).optional(),
  profileId: id.optional(),
  /** An order's number, a phone or a card's number. */
  q: anyText(100).optional(),
});
export type DeskQuery = z.output<typeof deskQuery>;

/** The `subtotal` that the employee saw. With it, a retry or a colleague's change is refused with `order_changed`. */
const expectedSubtotal = z.int().min(0).optional();

export const orderStatusForm = z
  .object({ status: z.enum(ORDER_STATUSES), reason: optionalText(300), expectedSubtotal })
  .refine(({ status, reason }) => status !== 'cancelled' || reason, {
    path: ['reason'],
    error: 'Укажите причину отмены',
  });

const unitsLeaving = {
  params: byId,
  body: z.object({
    items: z
      .array(z.object({ variantId: id, qty: z.int().min(1).max(100_000) }))
      .max(MAX_ORDER_LINES)
      .default([]),
    giftCardIds: z.array(id).max(10).default([]),
    expectedSubtotal,
  }),
  /** `back.cash` is the money to hand back, or no longer to collect. */
  response: z.object({ order: deskOrderSchema, back: shareSchema }),
};

export const orderDeskRoutes = {
  listDeskOrders: route(
    'GET /staff/orders',
    SHOP_STAFF,
    'Orders: a queue of open ones oldest first, others newest first',
    {
      query: deskQuery,
      response: pageOf(deskOrderSchema),
    },
  ),
  countDeskOrders: route('GET /staff/orders/counts', SHOP_STAFF, 'How many open orders are in each status', {
    query: deskQuery.pick({ location: true }),
    response: z.partialRecord(z.enum(ORDER_STATUSES), z.int()),
  }),
  getDeskOrder: route('GET /staff/orders/:id', SHOP_STAFF, 'An order with its contact details', {
    params: byId,
    response: deskOrderSchema,
  }),
  setOrderStatus: route(
    'POST /staff/orders/:id/status',
    SHOP_STAFF,
    'Move an order one step on, or cancel it with a reason; support may only cancel',
    { params: byId, body: orderStatusForm, response: deskOrderSchema },
  ),
  shortPickOrder: route(
    'POST /staff/orders/:id/short-picks',
    STORE_STAFF,
    "Take units that weren't found out of an open order",
    unitsLeaving,
  ),
  returnOrderUnits: route(
    'POST /staff/orders/:id/returns',
    STORE_STAFF,
    'Take back units of a delivered order',
    unitsLeaving,
  ),
};
