import { formatAddress, type Order } from '@lukoshko/core';
import type { Tone } from '@/constants/theme';
import type { GlyphName } from '../common';

/** Where an order goes, as a Row shows it. */
export function describeDestination({ store, address }: Partial<Pick<Order, 'store' | 'address'>>): {
  glyph: GlyphName;
  tone?: Tone;
  title: string;
  caption: string;
} {
  if (store)
    return {
      glyph: 'storefront',
      tone: 'info',
      title: `Самовывоз · ${store.title}`,
      caption: `${store.city}, ${store.address}\n${store.hours}`,
    };
  if (address) return { glyph: 'home', title: `Доставка · ${address.label}`, caption: formatAddress(address) };
  return { glyph: 'local-shipping', title: 'Способ получения', caption: 'Доставка или самовывоз' };
}
