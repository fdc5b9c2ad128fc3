import type { Connection, LiveSocket } from '@lukoshko/client';
import type { PhotoFolder } from './photo-folder';
import type { PushService } from './push';

/** All that the app needs from outside itself. An entry fills it in. */
export interface Services {
  connection: Connection;
  socket: LiveSocket;
  push: PushService;
  photoFolder: PhotoFolder;
  brightness: { raise(): void; restore(): void };
  crashReports: { report(error: unknown): void };
}
