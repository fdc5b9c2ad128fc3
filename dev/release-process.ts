import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const BUILD_FOLDER = fileURLToPath(new URL('../apps/server/dist', import.meta.url));

export interface ReleaseProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built server as `npm start` does, with these settings alone, for tests and benchmarks. */
export async function startReleaseProcess(
  env: Record<string, string>,
  onLog?: (line: string) => void,
): Promise<ReleaseProcess> {
  // Run away from the checkout's .env, which could name a real gateway.
  const server = spawn(process.execPath, ['--max-old-space-size=1024', 'main.js'], {
    cwd: BUILD_FOLDER,
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit').then(() => server.exitCode);
  const url = await new Promise<string>((resolve, reject) => {
    ended.then(() => reject(new Error('The server did not start')), reject);
    createInterface(server.stdout).on('line', (line) => {
      onLog?.(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    url,
    pid: server.pid ?? 0,
    stop(signal) {
      server.kill(signal);
      return ended;
    },
  };
}
