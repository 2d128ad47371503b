import { pipeline } from 'node:stream/promises';
import { type Request, type Response, Router } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context';
import { authenticateRequest, type Session } from '../modules/auth/session.service';
import { ProblemError } from './problem';
import { readBody } from './read-body';
import type { FileResponse, Route } from './route';

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_DETAIL_LENGTH = 1000;

async function authoriseRequest(
  { access }: Route,
  context: AppContext,
  request: Request,
): Promise<Session | undefined> {
  if (access === 'public') return undefined;
  const session = await authenticateRequest(context, request);
  if (access === 'verified' && !session.account.isEmailVerified) {
    throw new ProblemError(403, 'email_unverified', 'The e-mail address of the account is not verified.');
  }
  return session;
}

function parseInput<Schema extends z.ZodType>(name: string, schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const details = issues.map((issue) => `${[name, ...issue.path].join('.')}: ${issue.message}`);
  throw new ProblemError(400, 'invalid_request', details.join('; ').slice(0, MAX_DETAIL_LENGTH));
}

async function sendResult({ response: responseType }: Route, result: unknown, response: Response): Promise<void> {
  if (responseType === undefined) {
    response.status(204).end();
  } else if (typeof responseType === 'string') {
    const { content, fileName } = result as FileResponse;
    if (fileName) response.attachment(fileName);
    response.type(responseType);
    if (Buffer.isBuffer(content)) response.send(content);
    else await pipeline(content, response);
  } else {
    response.json(result);
  }
}

async function handleRequest(route: Route, context: AppContext, request: Request, response: Response): Promise<void> {
  response.set('Cache-Control', route.getETag ? 'private, no-cache' : 'no-store');
  // Before the body is read, so that only an account holder can make the server buffer a large one.
  const session = await authoriseRequest(route, context, request);
  const params = route.params ? parseInput('params', route.params, request.params) : {};
  const query = route.query ? parseInput('query', route.query, request.query) : {};
  const exchange = { context, userId: session?.userId, request, response };
  const body = route.body && parseInput('body', route.body, await readBody(route, exchange));

  if (route.getETag) {
    const eTag = `"${await route.getETag(context)}"`;
    response.set('ETag', eTag);
    // Not `request.fresh`, which is false for the `Cache-Control: no-cache` that fetch adds to a conditional request.
    if (request.get('If-None-Match')?.includes(eTag)) {
      response.status(304).end();
      return;
    }
  }
  await sendResult(route, await route.handle({ context, session, params, query, body, request }), response);
}

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) => handleRequest(route, context, request, response));
  }
  return router;
}
