import { DAY } from '@lukoshko/core';
import sharp from 'sharp';

export const at = (record) => ({ params: { id: record.id } });

export const inDays = (shop, days) => new Date(shop.clock.now().getTime() + days * DAY).toISOString();

export const runningDeal = (shop, fields = {}) => ({
  title: 'Неделя игрушек',
  startsAt: inDays(shop, -1),
  endsAt: inDays(shop, 7),
  ...fields,
});

export function plainPhoto(background = 'gold') {
  return sharp({ create: { width: 600, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
