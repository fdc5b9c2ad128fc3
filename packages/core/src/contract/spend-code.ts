import { z } from 'zod';
import { SHOPPERS } from '../rules/roles';
import { instant } from './fields';
import { route } from './route';

export const spendCodeRoutes = {
  createSpendCode: route('POST /card/spend-code', SHOPPERS, 'A one-use code that lets a till spend my bonuses', {
    response: z.object({ code: z.string(), expiresAt: instant }),
  }),
};
