import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'legal',
  title: 'Документы',
  icon: 'book',
  group: 'Настройки',
  order: 30,
  access: staffRoutes.findLegalTexts.access,
  page: lazy(() => import('./LegalPage')),
};
