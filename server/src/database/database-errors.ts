import { DrizzleQueryError } from 'drizzle-orm';

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE or the socket error code, or an empty string. */
export function getErrorCode(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

/** Socket errors, connection exceptions (08), shutdown and startup (57P), and refused connections (53300, 55000). */
const UNAVAILABLE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|57P..|53300|55000)$/;

/** node-postgres gives these errors no code. */
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    UNAVAILABLE_CODE.test(getErrorCode(cause)) || (cause instanceof Error && UNAVAILABLE_MESSAGE.test(cause.message))
  );
}
