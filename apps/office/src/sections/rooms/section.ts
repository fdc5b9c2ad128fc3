import { chatConsoleRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'rooms',
  title: 'Сообщество',
  icon: 'baby',
  group: 'Продвижение',
  order: 70,
  access: chatConsoleRoutes.listCommunityRooms.access,
  page: lazy(() => import('./RoomsPage')),
};
