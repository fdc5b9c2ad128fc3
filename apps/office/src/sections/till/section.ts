import { tillRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'till',
  title: 'Касса',
  icon: 'card',
  group: 'Работа',
  order: 20,
  access: tillRoutes.commitReceipt.access,
  page: lazy(() => import('./TillPage')),
};
