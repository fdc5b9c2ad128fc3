import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'stores',
  title: 'Магазины',
  icon: 'store',
  group: 'Настройки',
  order: 10,
  access: staffRoutes.findStores.access,
  page: lazy(() => import('./StoresPage')),
};
