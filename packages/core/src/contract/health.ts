import { z } from 'zod';
import { ANYONE } from '../rules/roles';
import { route } from './route';

export const healthRoutes = {
  checkHealth: route('GET /health', ANYONE, 'Ready to serve', { response: z.object({ status: z.literal('ok') }) }),
};
