import type { Readable } from 'node:stream';
import type { Request } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context';
import type { Session } from '../modules/auth/session.service';

/** `signedIn` also admits a token whose e-mail address is not yet verified. */
type Access = 'public' | 'signedIn' | 'verified';

export interface FileResponse {
  content: Buffer | Readable;
  /** Makes the response a download. */
  fileName?: string;
}

/** A JSON schema, the media type of a `FileResponse`, or undefined for status 204. */
type ResponseType = z.ZodType | string | undefined;

type HandlerResult<Type extends ResponseType> = Type extends z.ZodType
  ? z.output<Type>
  : Type extends string
    ? FileResponse
    : unknown;

interface HandlerInput<RouteAccess extends Access, Params, Query, Body> {
  context: AppContext;
  session: RouteAccess extends 'public' ? undefined : Session;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
}

/** One definition gives the validation, the handler's types and the entry in openapi.json. */
export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends ResponseType = ResponseType,
> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI notation: `/trips/{id}/track`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Replaces `body` in openapi.json, for a route that validates parts of its body itself. */
  documentedBody?: z.ZodType;
  /** Defaults to JSON. A body of another type reaches the `body` schema as a Buffer. */
  bodyMediaType?: string;
  /** Raises the limit from 10 kB, and makes the requests count against the account's `getUploadLimits`. */
  maxBodyBytes?: number;
  response?: Response;
  /** The problem codes that the handler throws, by status. */
  problems?: Record<number, string[]>;
  /** Enables conditional requests. Returns the unquoted tag; on a match the handler does not run. */
  getETag?(context: AppContext): Promise<string>;
  handle(input: HandlerInput<RouteAccess, Params, Query, Body>): Promise<HandlerResult<Response>>;
}

/** Infers the handler's types from the schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends ResponseType = undefined,
>(route: Route<RouteAccess, Params, Query, Body, Response>): Route {
  return route as Route;
}
