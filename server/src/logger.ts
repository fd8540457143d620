import { pino, type Logger } from 'pino';

/** Keeps only these fields, because a pg error's `detail` can hold user data. */
export function serializeError({ name, message, stack }: Error): object {
  return { type: name, message, stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
