import type { TokenVault } from '@lukoshko/client';
import type { TokenPair } from '@lukoshko/core';
import type { Services } from '../../apps/mobile/src/services';

const KEY = 'tokens';

export const tokenVault: TokenVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as TokenPair | null,
  write: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
};

export const deviceServices: Pick<Services, 'brightness' | 'crashReports'> = {
  // A page can't light the screen, so it only records that it was asked to.
  brightness: {
    raise: () => document.body.setAttribute('data-brightness', 'raised'),
    restore: () => document.body.removeAttribute('data-brightness'),
  },
  crashReports: { report: console.error },
};
