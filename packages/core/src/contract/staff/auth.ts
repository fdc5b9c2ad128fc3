import { z } from 'zod';
import { ANYONE, STAFF_ROLES } from '../../rules/roles';
import { codeForm, codeSentSchema, tokenPairSchema } from '../auth';
import { email } from '../fields';
import { route } from '../route';

export const employeeSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  storeId: z.string().nullable(),
  disabled: z.boolean(),
});
export type Employee = z.output<typeof employeeSchema>;

export const emailForm = z.object({ email });

export const staffAuthRoutes = {
  requestStaffCode: route(
    'POST /staff/auth/request',
    ANYONE,
    'Mail a sign-in code; an unknown address gets the same answer',
    { body: emailForm, response: codeSentSchema },
  ),
  verifyStaffCode: route('POST /staff/auth/verify', ANYONE, 'Sign in to the back office', {
    body: emailForm.extend(codeForm.shape),
    response: tokenPairSchema.extend({ employee: employeeSchema }),
  }),
  getStaffMe: route('GET /staff/me', STAFF_ROLES, 'Who I am', { response: employeeSchema }),
};
