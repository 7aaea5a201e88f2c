import { pino, type DestinationStream, type Logger } from 'pino';

// A message may quote a number, an address or a row, so only the kind and the place are kept.
const describeError = (error: unknown): object =>
  error instanceof Error
    ? {
        type: error.constructor.name,
        code: (error as NodeJS.ErrnoException).code,
        at: error.stack?.replace(error.message, '').match(/(?<=^\s+at ).+/gm),
        cause: error.cause === undefined ? undefined : describeError(error.cause),
      }
    : { type: typeof error };

// The WebSocket plugin logs the path of a stray upgrade, and paths hold tokens.
const serializers = { err: describeError, path: (): undefined => undefined };

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers }, destination);
