import { customerRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'customers',
  title: 'Покупатели',
  icon: 'family',
  group: 'Работа',
  order: 40,
  access: customerRoutes.listCustomers.access,
  page: lazy(() => import('./CustomersPage')),
};
