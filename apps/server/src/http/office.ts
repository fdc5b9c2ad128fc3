import fastifyStatic from '@fastify/static';
import { Refusal } from '@lukoshko/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { OFFICE_FOLDER } from '../paths';

/** Serves the back office's build. Its pages are routed in the browser, so every address gets the same document. */
export async function serveOffice(http: FastifyInstance): Promise<void> {
  await http.register(fastifyStatic, {
    root: path.join(OFFICE_FOLDER, 'assets'),
    prefix: '/office/assets/',
    immutable: true,
    maxAge: '1y',
  });
  const page = async (_: unknown, reply: FastifyReply): Promise<FastifyReply> => {
    const html = await readFile(path.join(OFFICE_FOLDER, 'index.html')).catch(() => {
      throw new Refusal('not_found', { message: 'Бэк-офис не собран: выполните npm run build' });
    });
    return reply.type('text/html; charset=utf-8').send(html);
  };
  for (const url of ['/office', '/office/*']) http.get(url, { schema: { hide: true } }, page);
}
