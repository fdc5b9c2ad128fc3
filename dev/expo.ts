import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('../apps/mobile', import.meta.url));
export const DEV_APP_FOLDER = fileURLToPath(new URL('./mobile', import.meta.url));

const NO_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  SENTRY_DISABLE_AUTO_UPLOAD: 'true',
};

/** Starts Expo's CLI, from the app's folder because NativeWind resolves its paths from there. */
export function startExpo(args: string[], env: Record<string, string>): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, ...NO_NETWORK, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[], env: Record<string, string>): Promise<void> {
  const [code] = await once(startExpo(args, env), 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}
