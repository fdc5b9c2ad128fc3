import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'audit',
  title: 'Журнал действий',
  icon: 'search',
  group: 'Настройки',
  order: 60,
  access: staffRoutes.readAuditLog.access,
  page: lazy(() => import('./AuditPage')),
};
