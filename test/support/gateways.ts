// Local servers that play an SMS gateway and a mail server. Set `mode` to 'down' or 'hanging' to break one.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export async function openSmsGateway() {
  const gateway = { mode: 'up', requests: [], texts: [] };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    if (gateway.mode === 'hanging') return;
    if (gateway.mode === 'down') return response.writeHead(503).end();
    gateway.requests.unshift({ url: request.url, headers: request.headers, body });
    if (body.startsWith('{')) gateway.texts.unshift(JSON.parse(body));
    response.end('accepted');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}

export async function openMailServer() {
  const inbox = { mode: 'up', letters: [] };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, greet) => inbox.mode !== 'hanging' && greet(inbox.mode === 'down' ? new Error('down') : undefined),
    async onData(stream, { envelope }, done) {
      const [, body] = (await text(stream)).split('\r\n\r\n');
      inbox.letters.unshift({ to: envelope.rcptTo[0].address, text: Buffer.from(body, 'base64').toString() });
      done();
    },
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(inbox, { url: `smtp://127.0.0.1:${server.server.address().port}`, close: () => server.close() });
}
