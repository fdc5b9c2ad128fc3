import { staffRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'promo-codes',
  title: 'Промокоды',
  icon: 'gift',
  group: 'Продвижение',
  order: 20,
  access: staffRoutes.findPromoCodes.access,
  page: lazy(() => import('./PromoCodesPage')),
};
