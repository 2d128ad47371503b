import type { components } from './generated/schema';

export type Problem = components['schemas']['Problem'];

export class ApiError extends Error {
  /** `code` is the server's problem code, a result of `findPushFailure`, or `unreachable` for no usable response. */
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(`The API request failed with code ${code}.`, options);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
