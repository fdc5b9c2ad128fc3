import type { ParsedInput, Route, Routes } from '@lukoshko/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Caller } from '../api/auth/callers';
import type { Background } from '../runtime/jobs';
import type { Shop } from '../shop';

type CallerOf<R extends Route> =
  (Caller & { role: R['access'][number] }) | ('guest' extends R['access'][number] ? null : never);

export type Call<R extends Route> = ParsedInput<R> & {
  caller: CallerOf<R>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** What a handler returns for a schema of the contract. Dates may stay Dates, and extra fields are dropped. */
export type Answer<Schema extends z.ZodType> = z.input<Schema>;

type Result<R extends Route> = R extends { response: z.ZodType }
  ? Answer<R['response']>
  : R extends { download: string }
    ? Buffer | Readable | string
    : unknown;

export interface Endpoint {
  name: string;
  route: Route;
  handle(shop: Shop, call: object): Promise<unknown>;
}

/** What one folder of api/ adds to the server. */
export interface Domain extends Background {
  endpoints: Endpoint[];
  /** For what isn't a request with an answer, such as a socket. */
  attach?(shop: Shop, http: FastifyInstance): Promise<void> | void;
}

/** Pairs routes of the contract with their handlers. A missing or mistyped handler doesn't compile. */
export function serve<Contract extends Routes>(
  routes: Contract,
  handlers: { [Name in keyof Contract]: (shop: Shop, call: Call<Contract[Name]>) => Promise<Result<Contract[Name]>> },
): Endpoint[] {
  return Object.entries(routes).map(([name, route]) => ({ name, route, handle: handlers[name] as Endpoint['handle'] }));
}
