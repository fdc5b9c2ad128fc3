import { chatConsoleRoutes } from '@lukoshko/core/staff';
import { lazy } from 'react';
import type { Section } from '../../shell/sections';

export const section: Section = {
  path: 'chats',
  title: 'Чаты',
  icon: 'chats',
  group: 'Работа',
  order: 30,
  access: chatConsoleRoutes.listConversations.access,
  page: lazy(() => import('./ChatsPage')),
};
