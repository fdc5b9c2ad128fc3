import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

export const isLoopback = (host: string): boolean => /^(localhost$|127\.|::1$)/.test(host);

/** HOST as it goes in an address. "Every interface" becomes this computer's address on the network. */
export function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return isIPv6(host) ? `[${host}]` : host;
  const links = Object.values(networkInterfaces()).flat();
  return links.find((link) => link?.family === 'IPv4' && !link.internal)?.address ?? '127.0.0.1';
}

/** Fails before any slow work if the port can't be had. `setting` is the variable that chooses another. */
export async function checkPort(host: string, port: number, setting: string): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is busy: stop the program that uses it, or set ${setting} to another port.`
        : `Can't listen on ${host}:${port} (${code}): set HOST to an address of this computer and ${setting} to a free port.`,
    );
  });
  await once(probe.close(), 'close');
}
