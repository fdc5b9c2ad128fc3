import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'deals',
  title: 'Акции',
  icon: 'tag',
  group: 'Продвижение',
  order: 10,
  access: staffRoutes.findDeals.access,
  page: lazy(() => import('./DealsPage')),
};
