import { importRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'imports',
  title: 'Загрузка товаров',
  icon: 'cart',
  group: 'Товары',
  order: 30,
  access: importRoutes.listImports.access,
  page: lazy(() => import('./ImportsPage')),
};
