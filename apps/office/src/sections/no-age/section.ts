import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'no-age',
  title: 'Без возраста',
  icon: 'baby',
  group: 'Товары',
  order: 40,
  access: staffRoutes.setProductAges.access,
  page: lazy(() => import('./NoAgePage')),
};
