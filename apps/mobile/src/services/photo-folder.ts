import type { UploadFile } from '@lukoshko/client';

/** What the camera or the gallery hands over. Its address may not outlast the app. */
export interface TakenPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Holds photos, across restarts, until they have been sent. */
export interface PhotoFolder {
  /** Returns the name of the kept copy. It rejects a file that isn't a picture. */
  keep(photo: TakenPhoto): Promise<string>;
  uriOf(name: string): string;
  fileOf(name: string): Promise<UploadFile>;
  /** Removes every other photo. */
  keepOnly(names: string[]): void;
}
