import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'search',
  title: 'Поиск',
  icon: 'search',
  group: 'Товары',
  order: 50,
  access: staffRoutes.listSynonyms.access,
  page: lazy(() => import('./SearchPage')),
};
