import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'campaigns',
  title: 'Рассылки',
  icon: 'notices',
  group: 'Продвижение',
  order: 40,
  access: staffRoutes.findCampaigns.access,
  page: lazy(() => import('./CampaignsPage')),
};
