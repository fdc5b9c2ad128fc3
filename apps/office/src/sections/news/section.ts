import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'news',
  title: 'Новости',
  icon: 'news',
  group: 'Продвижение',
  order: 30,
  access: staffRoutes.findNews.access,
  page: lazy(() => import('./NewsPage')),
};
