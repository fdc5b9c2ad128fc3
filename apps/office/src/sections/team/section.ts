import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'team',
  title: 'Сотрудники',
  icon: 'family',
  group: 'Настройки',
  order: 40,
  access: staffRoutes.findEmployees.access,
  page: lazy(() => import('./TeamPage')),
};
