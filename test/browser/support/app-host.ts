import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { DEV_APP_FOLDER } from '../../../dev/expo';

const BUILD = path.join(DEV_APP_FOLDER, 'dist/web');
const TYPES = {
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.html': 'text/html',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
};

/**
 * Serves the app's web build and passes /api on to a server. The link to that server can be cut while the app itself
 * still loads, as it does on a phone with no signal.
 */
export async function hostApp(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const sockets = new Set();
  let linked = true;

  const site = http.createServer(async (request, response) => {
    if (request.url.startsWith('/api/')) {
      if (!linked) return request.socket.destroy();
      const { method, headers } = request;
      const onward = http.request(
        { host, port, method, path: request.url.slice(4), headers: { ...headers, connection: 'close' } },
        (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
      );
      return request.pipe(onward.on('error', () => response.destroy()));
    }
    const { pathname } = new URL(request.url, serverUrl);
    const file = path.extname(pathname) in TYPES ? decodeURIComponent(pathname) : 'index.html';
    const content = await readFile(path.join(BUILD, file)).catch(() => null);
    response
      .writeHead(content ? 200 : 404, { 'content-type': `${TYPES[path.extname(file)]}; charset=utf-8` })
      .end(content);
  });

  site.on('upgrade', (request, socket) => {
    if (!linked) return socket.destroy();
    const onward = net.connect(port, host);
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${request.url.slice(4)} HTTP/1.1\r\n${headers.join('')}\r\n`);
    sockets.add(socket);
    pipeline(socket, onward, socket, () => sockets.delete(socket));
  });

  const cut = () => {
    linked = false;
    sockets.forEach((socket) => socket.destroy());
  };

  await once(site.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${site.address().port}`,
    cut,
    restore: () => void (linked = true),
    close() {
      cut();
      site.close().closeAllConnections();
    },
  };
}
