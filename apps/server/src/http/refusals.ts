import { Refusal } from '@lukoshko/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { isConnectionLoss, isMissingReference } from '../db/errors';

/** The refusal that a caller gets for anything thrown. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isConnectionLoss(error)) return new Refusal('unavailable');
  // The request named a record that doesn't exist, or that was removed meanwhile.
  if (isMissingReference(error)) return new Refusal('not_found');
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode >= 500) return new Refusal('internal_error');
  if (statusCode === 413) return new Refusal('too_large');
  const faults = error instanceof ZodError ? error.issues.slice(0, 20) : undefined;
  return new Refusal('invalid_input', {
    details: faults?.map(({ path, message }) => ({ path: path.join('.'), message })),
  });
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500 && refusal !== error) request.log.error({ err: error }, 'request failed');
  const { status, reason, message, details } = refusal;
  void reply.code(status).type('application/json').send({ reason, message, details });
}
