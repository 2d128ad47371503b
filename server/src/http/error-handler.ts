import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/database-errors';
import { PROBLEM_MEDIA_TYPE, ProblemError } from './problem';

/** The errors that Express and its body parsers raise for a bad request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.number().optional() });

function toProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ProblemError(413, 'body_too_large', `The request body exceeds ${clientError.limit} bytes.`);
  }
  if (clientError) return new ProblemError(400, 'invalid_request', 'The request URL or body cannot be parsed.');
  if (isDatabaseUnavailable(error))
    return new ProblemError(503, 'database_unavailable', 'The database is unavailable.');
  return new ProblemError(500, 'internal_error', 'The request failed on the server.');
}

export function rejectUnknownRoute(): never {
  throw new ProblemError(404, 'unknown_route', 'No route matches the method and path.');
}

export function handleError(error: unknown, request: Request, response: Response, _next: NextFunction): void {
  const { status, code, message, retryAfterSeconds } = toProblem(error);
  if (status >= 500) request.log.error({ err: error, code }, 'Request failed');

  // A streamed body that ended normally would look complete.
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).type(PROBLEM_MEDIA_TYPE);
  response.json({ type: 'about:blank', title: STATUS_CODES[status], status, code, detail: message });
}
