import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { Refusal } from '@lukoshko/core';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { compile, type ZodType } from 'zod';
import type { Shop } from '../shop';
import type { Domain } from './domain';
import { serveMetrics } from './metrics';
import { mount } from './mount';
import { serveOffice } from './office';
import { sendRefusal } from './refusals';
import { limitRequestRate } from './request-rate';

const MAX_JSON_BYTES = 512 * 1024;

export async function buildHttp(shop: Shop, domains: Domain[]): Promise<FastifyInstance> {
  const { CORS_ORIGINS, TRUSTED_PROXIES } = shop.settings;
  const http = fastify({
    loggerInstance: shop.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 300_000,
    trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    frameworkErrors: sendRefusal,
  });

  http.decorateRequest('caller', null);
  http.setErrorHandler(sendRefusal);
  http.setNotFoundHandler((request, reply) => sendRefusal(new Refusal('not_found'), request, reply));
  http.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  const compiledSchemas = new Map<ZodType, ZodType>();
  // Parsing a response drops every field that the contract doesn't name.
  http.setSerializerCompiler<ZodType>(({ schema }) => {
    const compiledSchema = compiledSchemas.get(schema) ?? compile(schema);
    compiledSchemas.set(schema, compiledSchema);
    return (response) => JSON.stringify(compiledSchema.parse(response));
  });
  // Many HTTP clients label even an empty body as JSON.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  if (CORS_ORIGINS.length > 0) {
    await http.register(cors, {
      origin: CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 3600,
    });
  }
  http.addHook('onRequest', (_, reply, done) => {
    void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  http.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
  limitRequestRate(shop, http);
  await serveMetrics(shop, http);
  await http.register(multipart);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lukoshko', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  http.get('/openapi.json', { schema: { summary: 'This document' } }, () => http.swagger());
  for (const domain of domains) await domain.attach?.(shop, http);

  const endpoints = domains.flatMap((domain) => domain.endpoints);
  for (const endpoint of endpoints.filter(({ route }) => route.upload?.as !== 'raw')) mount(shop, http, endpoint);
  await http.register(async (raw) => {
    // These handlers read `request.raw` themselves, whatever type the body claims.
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', (_request, _body, done) => done(null));
    for (const endpoint of endpoints.filter(({ route }) => route.upload?.as === 'raw')) mount(shop, raw, endpoint);
  });
  await http.register(async (pages) => {
    // HTTPS is the proxy's business. Chat photos are fetched with a token and shown as blobs.
    const directives = { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] };
    await pages.register(helmet, { contentSecurityPolicy: { directives } });
    await serveOffice(pages);
  });
  return http;
}
