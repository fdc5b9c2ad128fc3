import type { IconName, Role } from '@lukoshko/core';
import type { ComponentType } from 'react';

export const SECTION_GROUPS = ['Работа', 'Товары', 'Продвижение', 'Настройки'] as const;

export interface Section {
  path: string;
  title: string;
  icon: IconName;
  group: (typeof SECTION_GROUPS)[number];
  /** Its place in the group's menu. */
  order: number;
  /** Taken from the section's main route, so that the menu can't disagree with the server. */
  access: readonly Role[];
  page: ComponentType;
}

/** Each folder of sections/ joins the menu by exporting `section` from its section.ts. */
export const sections = Object.values(
  import.meta.glob<Section>('../sections/*/section.ts', { eager: true, import: 'section' }),
).sort((a, b) => a.order - b.order);
