import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'keys',
  title: 'Ключи касс и 1С',
  icon: 'card',
  group: 'Настройки',
  order: 50,
  access: staffRoutes.findKeys.access,
  page: lazy(() => import('./KeysPage')),
};
