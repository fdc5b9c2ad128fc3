import { dashboardRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'dashboard',
  title: 'Сводка',
  icon: 'home',
  group: 'Работа',
  order: 70,
  access: dashboardRoutes.getDashboard.access,
  page: lazy(() => import('./DashboardPage')),
};
