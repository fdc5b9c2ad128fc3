import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

const executablePath = process.env.CHROMIUM ?? onPath;
if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM to its executable.');

export const launchOptions = {
  executablePath,
  // The browser reaches this machine and nothing else.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
