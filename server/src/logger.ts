import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Omits the message, because those of Drizzle, PostgreSQL and Nodemailer quote query parameters and e-mail addresses.
 * The type, code, constraint and stack frames locate the fault.
 */
export function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as Error & Record<string, unknown>;
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'message')`; without a message, pino copies the error's. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
