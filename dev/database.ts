import { localDatabaseUrl } from '@lukoshko/server/db/local-url';
import { config } from 'dotenv';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** DATABASE_URL, or the dev database on the local server as the current user. */
export function devDatabaseUrl(): string {
  config({ quiet: true });
  return process.env.DATABASE_URL || localDatabaseUrl();
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

const quotedName = (url: string): string => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database if it isn't there. On failure, the error's message is one sentence that says what to set. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== '3D000') throw error;
      return run(
        withDatabase(url, 'postgres'),
        `create database ${quotedName(url)} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    throw new Error(
      `PostgreSQL at ${new URL(url).host} can't be used (${(error as Error).message}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/lukoshko_dev for a user who may create databases.`,
    );
  }
}

/** A new, empty database on the same server, for a test or a benchmark. */
export async function throwAwayDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = withDatabase(devDatabaseUrl(), `lukoshko_tmp_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => run(withDatabase(url, 'postgres'), `drop database ${quotedName(url)} with (force)`) };
}
