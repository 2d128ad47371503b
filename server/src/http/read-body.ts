import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { AppContext } from '../context';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { getUploadLimits } from '../rate-limits/upload-limits';
import { ProblemError } from './problem';
import type { Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 10_000;

interface Exchange {
  context: AppContext;
  userId: string | undefined;
  request: Request;
  response: Response;
}

async function readContent(route: Route, { request, response }: Exchange): Promise<Buffer> {
  const { bodyMediaType: type = 'application/json', maxBodyBytes: limit = DEFAULT_MAX_BODY_BYTES } = route;
  if (request.is(type) === false) {
    throw new ProblemError(415, 'unsupported_media_type', `Expected a body with Content-Type ${type}.`);
  }
  await promisify(express.raw({ type, limit }))(request, response);
  return request.body ?? Buffer.alloc(0);
}

async function readUpload(route: Route, exchange: Exchange, userId: string): Promise<Buffer> {
  const limits = getUploadLimits(route.operationId);
  await consumeRateLimit(exchange.context, limits.requests, userId);
  const content = await readContent(route, exchange);
  await consumeRateLimit(exchange.context, limits.kilobytes, userId, Math.ceil(content.length / 1000));
  return content;
}

function parseJson(content: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(content));
  } catch {
    throw new ProblemError(400, 'invalid_request', 'The request body is not valid JSON.');
  }
}

/** Returns a Buffer for a route with a `bodyMediaType`, and the parsed JSON otherwise. */
export async function readBody(route: Route, exchange: Exchange): Promise<unknown> {
  const { userId } = exchange;
  const content = await (route.maxBodyBytes && userId
    ? readUpload(route, exchange, userId)
    : readContent(route, exchange));
  return route.bodyMediaType ? content : parseJson(content);
}
