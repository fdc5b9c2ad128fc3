import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { driverError } from '../db/errors';

/** An error's kind, place and words. Its other fields, addresses and long numbers may be someone's data. */
function describeError(thrown: unknown): object {
  const error = driverError(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    message: error.message.slice(0, 300).replace(/\S+@\S+|\d{5,}/g, '…'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => /^\s+at /.test(line))
      .join('\n'),
  };
}

/** A system call for each line would be a tenth of a request's cost. pino writes out the rest at exit. */
const inBatches = (): DestinationStream => destination({ sync: true, minLength: 4096, periodicFlush: 200 });

export function createLog(level: string, stream: DestinationStream = inBatches()): Logger {
  // Addresses hold tokens and phones, so a request is logged by its route's pattern alone.
  const serializers = { err: describeError, req: () => undefined, res: () => undefined };
  return pino({ level, serializers }, stream);
}
