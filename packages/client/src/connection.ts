import { authRoutes, isOutage, isRefusal, mayCall, Refusal, takesToken, type TokenPair } from '@lukoshko/core';
import type { Send } from './api';
import { exchange } from './http';

interface StoredTokens extends TokenPair {
  /** Set from the start of a refresh until its response arrives. */
  retryKey?: string;
}

export interface TokenVault {
  read(): Promise<StoredTokens | null>;
  write(tokens: StoredTokens | null): Promise<void>;
}

export type ConnectionEvent = 'reached' | 'unreachable' | 'session_refused';

/** The link to the server, and the session on it. */
export interface Connection {
  baseUrl: string;
  send: Send;
  /** The current access token, or null for a guest. */
  accessToken(): Promise<string | null>;
  /** Replaces an access token that the server has turned down. Parallel callers share one refresh. */
  renew(staleToken: string): Promise<string>;
  signIn(tokens: TokenPair): Promise<void>;
  /** Forgets the tokens at once, and settles when the server has been told or can't be reached. */
  signOut(): Promise<void>;
  subscribe(listener: (event: ConnectionEvent) => void): () => void;
}

/** With `createRetryKey`, which returns a random UUID, a refresh whose response was lost can be retried at any later time. */
export function connect(baseUrl: string, vault: TokenVault, createRetryKey?: () => string): Connection {
  const listeners = new Set<(event: ConnectionEvent) => void>();
  const emit = (event: ConnectionEvent): void => listeners.forEach((listener) => listener(event));
  let known: TokenPair | null | undefined;
  let refreshing: Promise<string> | null = null;
  // Counts sign-ins and sign-outs, so that nothing begun for one person goes on as the next.
  let epoch = 0;

  async function tokens(): Promise<TokenPair | null> {
    if (known !== undefined) return known;
    const stored = await vault.read();
    if (known === undefined) known = stored;
    return known;
  }

  function keep(next: TokenPair | null): Promise<void> {
    known = next && { accessToken: next.accessToken, refreshToken: next.refreshToken };
    return vault.write(known);
  }

  function changeSession(next: TokenPair | null): Promise<void> {
    epoch += 1;
    refreshing = null;
    return keep(next);
  }

  async function watched(...[route, input, token]: [...Parameters<Send>, string?]): Promise<unknown> {
    try {
      const answer = await exchange(baseUrl, route, input, token);
      emit('reached');
      return answer;
    } catch (error) {
      emit(isOutage(error) && !isRefusal(error, 'sms_unavailable', 'mail_unavailable') ? 'unreachable' : 'reached');
      throw error;
    }
  }

  async function refresh(current: TokenPair): Promise<string> {
    const startedIn = epoch;
    try {
      // Another tab, or a background task, may have rotated the token since it was read.
      const stored: StoredTokens = (await vault.read()) ?? current;
      if (startedIn !== epoch) throw new Refusal('unauthorized');
      const { refreshToken, retryKey = createRetryKey?.() } = stored;
      // Saved before the request, so that a retry after a restart sends the same key.
      if (retryKey !== stored.retryKey) await vault.write({ ...stored, retryKey });
      const pair = (await watched(authRoutes.refreshSession, { body: { refreshToken, retryKey } })) as TokenPair;
      if (startedIn !== epoch) throw new Refusal('unauthorized');
      await keep(pair);
      return pair.accessToken;
    } catch (error) {
      // Only a refusal ends the session: a timeout in a basement must not take the barcode away.
      if (startedIn === epoch && isRefusal(error, 'unauthorized')) {
        await changeSession(null);
        emit('session_refused');
      }
      throw error;
    } finally {
      if (startedIn === epoch) refreshing = null;
    }
  }

  async function renew(staleToken: string): Promise<string> {
    const current = await tokens();
    if (!current) throw new Refusal('unauthorized');
    if (current.accessToken !== staleToken) return current.accessToken;
    return (refreshing ??= refresh(current));
  }

  const accessToken = async (): Promise<string | null> => (await tokens())?.accessToken ?? null;

  return {
    baseUrl,
    accessToken,
    renew,
    signIn: changeSession,
    async send(route, input) {
      const startedIn = epoch;
      const token = takesToken(route.access) ? await accessToken() : null;
      if (!token && mayCall(route.access, 'guest')) return watched(route, input);
      if (!token || startedIn !== epoch) throw new Refusal('unauthorized');
      try {
        return await watched(route, input, token);
      } catch (error) {
        if (startedIn !== epoch || !isRefusal(error, 'unauthorized')) throw error;
        return watched(route, input, await renew(token));
      }
    },
    async signOut() {
      const last = await tokens();
      await changeSession(null);
      // Signing out works offline too; the forgotten session then expires by itself.
      if (last)
        await watched(authRoutes.endSession, { body: { refreshToken: last.refreshToken } }).catch(() => undefined);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
