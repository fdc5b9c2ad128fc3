import { mayCall, refusalBody, Refusal, takesToken, type Route } from '@lukoshko/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { identify, type Caller } from '../api/auth/callers';
import type { Shop } from '../shop';
import { keyFrom1c, sendFailureTo1c } from './dialect-1c';
import type { Endpoint } from './domain';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function successOf({ response, download }: Route): object {
  if (response) return { 200: response };
  return download
    ? { 200: { content: { [download]: { schema: z.string().meta({ format: 'binary' }) } } } }
    : { 204: z.null() };
}

function schemaOf({ name, route }: Endpoint): FastifySchema {
  const inputs = { params: route.params, querystring: route.query, headers: route.headers, body: route.body };
  return {
    ...Object.fromEntries(Object.entries(inputs).filter(([, schema]) => schema)),
    operationId: name,
    summary: route.summary,
    description: `Who may call: ${route.access.includes('guest') ? 'anyone' : route.access.join(', ')}.`,
    security: route.access.includes('guest') ? [] : [{ bearer: [] }],
    response: { ...successOf(route), '4xx': refusalBody },
  };
}

export function mount(shop: Shop, http: FastifyInstance, endpoint: Endpoint): void {
  const { route } = endpoint;

  async function checkAccess(request: FastifyRequest): Promise<void> {
    const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const token = bearer ?? (route.dialect && keyFrom1c(request));
    if (!token && mayCall(route.access, 'guest')) return;
    const caller = token ? await identify(shop, token) : null;
    if (!caller) throw new Refusal('unauthorized');
    if (!mayCall(route.access, caller.role)) throw new Refusal('forbidden');
    if (route.access.includes(caller.role)) request.caller = caller;
  }

  http.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(endpoint),
    // Runs before the body is read or anything is validated.
    onRequest: takesToken(route.access) ? [checkAccess] : [],
    errorHandler: route.dialect && sendFailureTo1c,
    async handler(request, reply) {
      const { params, query, headers, body, caller } = request;
      const result = await endpoint.handle(shop, { params, query, headers, body, caller, request, reply });
      if (route.download) return reply.type(route.download).send(result);
      return route.response ? result : reply.code(204).send();
    },
  });
}
