import type { Connection } from '@lukoshko/client';

/** All that the app needs from outside itself. An entry fills it in. */
export interface Services {
  connection: Connection;
  brightness: { raise(): void; restore(): void };
  crashReports: { report(error: unknown): void };
}
