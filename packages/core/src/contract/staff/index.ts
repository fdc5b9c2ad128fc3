import { staffAuthRoutes } from './auth';
import { campaignRoutes } from './campaigns';
import { chatConsoleRoutes } from './chat-console';
import { customerRoutes } from './customers';
import { dashboardRoutes } from './dashboard';
import { editorRoutes } from './editors';
import { importRoutes } from './imports';
import { orderDeskRoutes } from './order-desk';
import { promoCodeRoutes } from './promo-codes';
import { reviewModerationRoutes } from './reviews';
import { searchTuningRoutes } from './search';
import { teamRoutes } from './team';
import { tillRoutes } from './till';

export * from './auth';
export * from './campaigns';
export * from './chat-console';
export * from './customers';
export * from './dashboard';
export * from './editors';
export * from './imports';
export * from './order-desk';
export * from './promo-codes';
export * from './reviews';
export * from './search';
export * from './team';
export * from './till';

/** The routes of staff, tills and 1C. They are a separate entry, which the app never bundles. */
export const staffRoutes = {
  ...staffAuthRoutes,
  ...campaignRoutes,
  ...chatConsoleRoutes,
  ...customerRoutes,
  ...dashboardRoutes,
  ...editorRoutes,
  ...importRoutes,
  ...orderDeskRoutes,
  ...promoCodeRoutes,
  ...reviewModerationRoutes,
  ...searchTuningRoutes,
  ...teamRoutes,
  ...tillRoutes,
};
