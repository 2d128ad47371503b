import { DrizzleQueryError } from 'drizzle-orm';

/** Joins the messages of an error and its causes into one line. Drizzle's own message lists every query parameter. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (!(error instanceof Error)) return String(error);
  const message = error.message.replace(/\s+/g, ' ').replace(/\.$/, '');
  return error.cause === undefined ? message : `${message}: ${describeError(error.cause)}`;
}
