import type { Attributes } from '@lukoshko/core';

/** «80 · Синий · арт. KMB-80». */
export function variantTitle({ attributes, sku }: { attributes: Attributes; sku: string }): string {
  return [...Object.values(attributes), sku && `арт. ${sku}`].filter(Boolean).join(' · ');
}
