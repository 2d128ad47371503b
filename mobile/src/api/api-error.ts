/** A request that did not get the expected answer. */
export class ApiError extends Error {
  constructor(
    /** The problem's `code`, or `unreachable`, `timeout`, or `unexpected_response` for an answer that is not ours. */
    readonly code: string,
    /** Null if no response arrived. */
    readonly status: number | null = null,
    readonly retryAfterMs: number = 0,
  ) {
    super(`The API request failed with code "${code}" and status ${status}.`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True if the server was not reached, or something else answered in its place. */
export function isConnectionError(error: unknown): boolean {
  return ['unreachable', 'timeout', 'unexpected_response'].some((code) => hasErrorCode(error, code));
}
