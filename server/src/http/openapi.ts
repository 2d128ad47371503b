import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { PROBLEM_MEDIA_TYPE, problemSchema } from './problem';
import type { Route } from './route';

const binarySchema = z.string().meta({ format: 'binary' });

function describeProblems(codes: string[]): ZodOpenApiResponseObject {
  return {
    description: `Problem codes: ${codes.join(', ')}`,
    content: { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } },
  };
}

function describeSuccess({ response }: Route): ZodOpenApiResponsesObject {
  if (response === undefined) return { 204: { description: 'No content' } };
  const content =
    typeof response === 'string'
      ? { [response]: { schema: binarySchema } }
      : { 'application/json': { schema: response } };
  return { 200: { description: 'OK', content } };
}

/** Lists the router's problems and the handler's as pairs of status and code. */
function listProblems({ access, params, query, body, maxBodyBytes, problems = {} }: Route): [string, string][] {
  const entries: [string, string][] = [];
  if (params ?? query ?? body) entries.push(['400', 'invalid_request']);
  if (access !== 'public') entries.push(['401', 'invalid_token'], ['401', 'account_deleted']);
  if (access === 'verified') entries.push(['403', 'email_unverified']);
  if (body) entries.push(['413', 'body_too_large'], ['415', 'unsupported_media_type']);
  if (maxBodyBytes) entries.push(['429', 'rate_limited']);
  for (const [status, codes] of Object.entries(problems)) {
    for (const code of codes) entries.push([status, code]);
  }
  return entries;
}

function describeResponses(route: Route): ZodOpenApiResponsesObject {
  const problemsByStatus = Map.groupBy(listProblems(route), ([status]) => status);
  const problemResponses = [...problemsByStatus].map(([status, entries]) => [
    status,
    describeProblems(entries.map(([, code]) => code)),
  ]);
  return {
    ...describeSuccess(route),
    ...(route.getETag && { 304: { description: 'If-None-Match holds the current ETag' } }),
    ...Object.fromEntries(problemResponses),
    '5XX': describeProblems(['internal_error', 'database_unavailable']),
  };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { operationId, summary, access, params, query, body, documentedBody = body, bodyMediaType } = route;
  const content = bodyMediaType
    ? { [bodyMediaType]: { schema: binarySchema } }
    : { 'application/json': { schema: documentedBody } };
  return {
    operationId,
    summary,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Veilogg API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    paths,
  });
}
