import type { Attributes } from '@lukoshko/core';

/** «Цвет: Песочный · Размер: 80». */
export function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}: ${value}`)
    .join(' · ');
}
