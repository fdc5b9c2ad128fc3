import { Refusal } from '@lukoshko/core';
import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle wraps the driver's error in one that quotes the query's parameters. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function codeOf(error: unknown): string {
  return String((driverError(error) as { code?: unknown } | undefined)?.code);
}

export const isDeadlock = (error: unknown): boolean => codeOf(error) === '40P01';
export const isDuplicate = (error: unknown): boolean => codeOf(error) === '23505';
export const isMissingReference = (error: unknown): boolean => codeOf(error) === '23503';

export function isConnectionLoss(error: unknown): boolean {
  const cause = driverError(error);
  // pg reports a dropped or unobtainable connection by message alone.
  const dropped =
    cause instanceof Error && /^Connection terminated|is not queryable|when trying to connect/.test(cause.message);
  return dropped || /^(08|57P|53300|ECONNRE|EPIPE)/.test(codeOf(error));
}

/** The first row, or a 404. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
