import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'categories',
  title: 'Категории',
  icon: 'catalogue',
  group: 'Товары',
  order: 20,
  access: staffRoutes.findCategories.access,
  page: lazy(() => import('./CategoriesPage')),
};
