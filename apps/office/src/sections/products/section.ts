import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'products',
  title: 'Товары',
  icon: 'bear',
  group: 'Товары',
  order: 10,
  access: staffRoutes.findProducts.access,
  page: lazy(() => import('./ProductsPage')),
};
