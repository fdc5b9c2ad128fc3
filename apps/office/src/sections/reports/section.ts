import { chatConsoleRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'reports',
  title: 'Жалобы',
  icon: 'question',
  group: 'Работа',
  order: 60,
  access: chatConsoleRoutes.listReportedMessages.access,
  page: lazy(() => import('./ReportsPage')),
};
