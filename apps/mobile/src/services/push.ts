import type { Notice } from '@lukoshko/core';

export interface PushPrefs {
  orders: boolean;
  promo: boolean;
}

/** A notice has `arrived` while the app is in front, or was `tapped` in the phone's own list. */
export type PushHandler = (notice: Pick<Notice, 'title' | 'body' | 'link'>, how: 'arrived' | 'tapped') => void;

export interface PushService {
  /** Starts raising the signed-in person's notices. A denied permission is no error. */
  register(): Promise<void>;
  /** Stops, and takes her notices off the phone. */
  unregister(): Promise<void>;
  /** It returns the way to stop listening. */
  onReceive(handler: PushHandler): () => void;
  setPrefs(prefs: PushPrefs): void;
}
