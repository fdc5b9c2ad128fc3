import type { ShopApi } from '@lukoshko/client';
import type { Mutation } from '../types';

export type SignedIn = Awaited<ReturnType<ShopApi['verifyCode']>>;

export interface SentCode {
  phone: string;
  /** When another may be asked for. */
  resendAt: number;
}

export const requestCode = (api: ShopApi): Mutation<string, SentCode> => ({
  async mutationFn(phone) {
    const { resendInSeconds } = await api.requestCode({ body: { phone } });
    return { phone, resendAt: Date.now() + resendInSeconds * 1000 };
  },
  meta: { inlineError: true },
});

export const verifyCode = (api: ShopApi): Mutation<{ phone: string; code: string }, SignedIn> => ({
  mutationFn: (body) => api.verifyCode({ body }),
  meta: { inlineError: true },
});
