import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { throwAwayDatabase } from '../../dev/database';
import { BUILD_FOLDER, startReleaseProcess } from '../../dev/release-process';
import { openMailServer, openSmsGateway } from './gateways';
import { clientFor } from './shop';

/** Runs one of the release build's entries to its end. */
export function runBuilt(name, args, env) {
  return promisify(execFile)(process.execPath, [`${name}.js`, ...args], { cwd: BUILD_FOLDER, env });
}

/** An empty database and local gateways, on which release servers and commands run as they do for an operator. */
export async function openSite() {
  const [database, sms, mail, folder] = await Promise.all([
    throwAwayDatabase(),
    openSmsGateway(),
    openMailServer(),
    mkdtemp(path.join(tmpdir(), 'lukoshko-')),
  ]);
  const env = {
    DATABASE_URL: database.url,
    FILES_FOLDER: folder,
    SECRET: randomBytes(32).toString('hex'),
    SMS_GATEWAY_URL: sms.url,
    SMTP_URL: mail.url,
  };
  const servers = [];
  const log = [];
  return {
    sms,
    mail,
    log,
    run: (name, ...args) => runBuilt(name, args, env),
    /** Starts a server process. What it returns can stand for a shop in `addShopper`. */
    async start(settings = {}) {
      const server = await startReleaseProcess({ ...env, ...settings }, (line) => log.push(line));
      servers.push(server);
      return { ...server, guest: clientFor(server.url).api, outbox: sms };
    },
    async sql(text, values) {
      const client = new pg.Client(database.url);
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      sms.close();
      mail.close();
      await Promise.all([database.drop(), rm(folder, { recursive: true })]);
    },
  };
}

/** Creates the first admin by command, and signs her in with the mailed code. */
export async function firstAdmin(site, server, email = 'owner@lukoshko.test') {
  await site.run('create-admin', email);
  await server.guest.requestStaffCode({ body: { email } });
  const tokens = await server.guest.verifyStaffCode({
    body: { email, code: site.mail.letters[0].text.match(/\d+/)[0] },
  });
  return { email, tokens, ...clientFor(server.url, tokens) };
}
