import type { TokenVault } from '@lukoshko/client';
import type { TokenPair } from '@lukoshko/core';
import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Readable while the phone is locked, for the background check of notices, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokens: TokenVault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, options)) ?? 'null') as TokenPair | null,
  write: (tokens) =>
    tokens ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), options) : SecureStore.deleteItemAsync(KEY, options),
};
