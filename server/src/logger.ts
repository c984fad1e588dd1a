import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps the stack only: other properties of library errors can hold request bodies. */
export function serializeError(error: unknown) {
  return { stack: error instanceof Error ? error.stack : String(error) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
