import { userInfo } from 'node:os';

/** The database that development uses when DATABASE_URL isn't set. */
export function localDatabaseUrl(): string {
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/lukoshko_dev`;
}
