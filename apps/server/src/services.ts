/** The world outside the database. An entry hands these in: real ones in a release, stand-ins in dev and tests. */
export interface Services {
  sms: { send(phone: string, text: string, deadline?: AbortSignal): Promise<void> };
  mail: { send(letter: { to: string; subject: string; text: string }): Promise<void> };
  files: Files;
  clock: { now(): Date };
}

/** Names are relative paths made by the server, never by a caller. */
export interface Files {
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | null>;
  /** Removes a file, or a folder with all that it holds. */
  remove(name: string): Promise<void>;
  /** For files too large to hold in memory. */
  pathOf(name: string): string;
}
