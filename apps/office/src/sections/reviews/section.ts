import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'reviews',
  title: 'Отзывы',
  icon: 'star',
  group: 'Работа',
  order: 50,
  access: staffRoutes.listStaffReviews.access,
  page: lazy(() => import('./ReviewsPage')),
};
