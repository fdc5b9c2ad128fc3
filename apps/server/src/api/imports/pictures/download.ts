import { lookup, type LookupAddress } from 'node:dns';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { BlockList, type LookupFunction } from 'node:net';
import { MAX_PICTURE_BYTES } from './gallery';

const MAX_REDIRECTS = 3;
const TIMEOUT_MS = 15_000;

const internal = new BlockList();
// prettier-ignore
for (const range of ['0.0.0.0/8', '10.0.0.0/8', '100.64.0.0/10', '127.0.0.0/8', '169.254.0.0/16', '172.16.0.0/12', '192.168.0.0/16', '::/127', 'fc00::/7', 'fe80::/10']) {
  const [address = '', bits] = range.split('/');
  internal.addSubnet(address, Number(bits), address.includes(':') ? 'ipv6' : 'ipv4');
}

const isPublic = ({ address, family }: LookupAddress): boolean =>
  !internal.check(address, family === 6 ? 'ipv6' : 'ipv4');

/** A supplier controls what its name points at, so a name may not lead into our network. A listed IP address may. */
const publicLookup: LookupFunction = (hostname, options, done) => {
  lookup(hostname, { ...options, all: true }, (error, found = []) => {
    const addresses = found.filter(isPublic);
    const [first] = addresses;
    if (!first) done(error ?? new Error('The host has no public address'), []);
    else done(null, options.all ? addresses : first.address, first.family);
  });
};

function get(url: URL, signal: AbortSignal): Promise<IncomingMessage> {
  const options = {
    signal,
    lookup: publicLookup,
    agent: false,
    headers: { accept: 'image/*', 'user-agent': 'Lukoshko' },
  };
  return new Promise((resolve, reject) =>
    (url.protocol === 'https:' ? https : http).get(url, options, resolve).on('error', reject),
  );
}

/** Fetches a picture's bytes. Every step of a redirect must be on a listed host. */
export async function download(address: string, hosts: string[]): Promise<Buffer> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let url = new URL(address);
  for (let step = 0; step <= MAX_REDIRECTS && hosts.includes(url.host); step += 1) {
    const response = await get(url, signal);
    if (response.statusCode === 200) {
      const chunks: Buffer[] = [];
      let size = 0;
      for await (const chunk of response) {
        if ((size += chunk.length) > MAX_PICTURE_BYTES) throw new Error('The picture is too large');
        chunks.push(chunk);
      }
      return Buffer.concat(chunks);
    }
    response.destroy();
    if (!response.headers.location) throw new Error(`The host answered ${response.statusCode}`);
    url = new URL(response.headers.location, url);
  }
  throw new Error('Redirected too often, or to a host that is not listed');
}
