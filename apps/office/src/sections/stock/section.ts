import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'stock',
  title: 'Остатки',
  icon: 'parcel',
  group: 'Товары',
  order: 25,
  access: staffRoutes.findStock.access,
  page: lazy(() => import('./StockPage')),
};
