import { bindRoutes, connect } from '@lukoshko/client';
import { shopRoutes, type TokenPair } from '@lukoshko/core';
import { staffRoutes } from '@lukoshko/core/staff';

const TOKENS_KEY = 'office.tokens';

export const connection = connect(window.location.origin, {
  read: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as TokenPair | null,
  write: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
});

export const api = bindRoutes({ ...shopRoutes, ...staffRoutes }, connection.send);
