import { z } from 'zod';
import { ANYONE } from '../rules/roles';
import { id, oneTimeCode, phone, text } from './fields';
import { profileSchema } from './profile';
import { route } from './route';

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

export const codeSentSchema = z.object({ resendInSeconds: z.int() });
export const phoneForm = z.object({ phone });
export const codeForm = z.object({ code: oneTimeCode });
const refreshBody = z.object({ refreshToken: text(200) });

export const authRoutes = {
  requestCode: route('POST /auth/otp/request', ANYONE, 'Send a sign-in code by SMS', {
    body: phoneForm,
    response: codeSentSchema,
  }),
  verifyCode: route('POST /auth/otp/verify', ANYONE, 'Sign in; the first time creates a profile and a card', {
    body: phoneForm.extend(codeForm.shape),
    response: tokenPairSchema.extend({ profile: profileSchema, isNew: z.boolean() }),
  }),
  refreshSession: route('POST /auth/refresh', ANYONE, 'Trade a refresh token for a new pair', {
    body: refreshBody.extend({
      retryKey: id
        .optional()
        .meta({ description: 'A random UUID. A retry that repeats it is accepted after the grace period.' }),
    }),
    response: tokenPairSchema,
  }),
  endSession: route('POST /auth/logout', ANYONE, 'End the session that a refresh token belongs to', {
    body: refreshBody,
  }),
};
