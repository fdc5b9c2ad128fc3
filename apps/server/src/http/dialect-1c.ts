import type { FastifyReply, FastifyRequest } from 'fastify';
import { asRefusal, sendRefusal } from './refusals';

export const KEY_COOKIE = 'lukoshko_key';
const COOKIE_VALUE = new RegExp(`(?:^|;\\s*)${KEY_COOKIE}=([^;\\s]+)`);

/** 1C sends the key as its password, under any user name, and from then on as a cookie. */
export function keyFrom1c({ headers }: FastifyRequest): string | undefined {
  const basic = /^Basic (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
  const password = /:\s*(\S+)\s*$/.exec(Buffer.from(basic, 'base64').toString().slice(0, 500))?.[1];
  return password ?? COOKIE_VALUE.exec(headers.cookie ?? '')?.[1];
}

export function sendFailureTo1c(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const isOtherClient = !keyFrom1c(request) && request.headers.accept?.includes('application/json');
  if (isOtherClient) return sendRefusal(error, request, reply);
  const { status, message } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'exchange failed');
  if (status === 401) void reply.header('www-authenticate', 'Basic realm="Lukoshko"');
  // In this protocol a verdict on a file is an ordinary answer.
  void reply
    .code(status === 422 ? 200 : status)
    .type('text/plain; charset=utf-8')
    .send(`failure\n${message}`);
}
