import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'faq',
  title: 'Частые вопросы',
  icon: 'question',
  group: 'Настройки',
  order: 20,
  access: staffRoutes.findFaq.access,
  page: lazy(() => import('./FaqPage')),
};
