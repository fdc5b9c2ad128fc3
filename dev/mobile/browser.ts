import type { TokenVault } from '@lukoshko/client';
import type { TokenPair } from '@lukoshko/core';
import { randomUUID } from 'expo-crypto';
import { shrinkPhoto } from '../../apps/mobile/adapters/shrink-photo';
import type { Services } from '../../apps/mobile/src/services';

const KEY = 'tokens';
const PHOTO_PREFIX = 'photo.';

export const tokenVault: TokenVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as TokenPair | null,
  write: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
};

const photoFolder: Services['photoFolder'] = {
  async keep(photo) {
    const name = PHOTO_PREFIX + randomUUID();
    localStorage.setItem(name, `data:image/jpeg;base64,${(await shrinkPhoto(photo, { base64: true })).base64}`);
    return name;
  },
  uriOf: (name) => localStorage.getItem(name) ?? '',
  fileOf: async (name) => (await fetch(photoFolder.uriOf(name))).blob(),
  keepOnly(names) {
    for (const key of Object.keys(localStorage))
      if (key.startsWith(PHOTO_PREFIX) && !names.includes(key)) localStorage.removeItem(key);
  },
};

export const deviceServices: Pick<Services, 'brightness' | 'crashReports' | 'photoFolder'> = {
  photoFolder,
  // A page can't light the screen, so it only records that it was asked to.
  brightness: {
    raise: () => document.body.setAttribute('data-brightness', 'raised'),
    restore: () => document.body.removeAttribute('data-brightness'),
  },
  crashReports: { report: console.error },
};
