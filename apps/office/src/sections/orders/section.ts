import { orderDeskRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'orders',
  title: 'Заказы',
  icon: 'parcel',
  group: 'Работа',
  order: 10,
  access: orderDeskRoutes.listDeskOrders.access,
  page: lazy(() => import('./OrdersPage')),
};
