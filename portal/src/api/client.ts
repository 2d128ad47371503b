import { MINUTE_MS, SECOND_MS } from '@veilogg/domain/format';
import createClient, { type Client, type Middleware } from 'openapi-fetch';
import { ApiError, type Problem } from './api-error';
import type { paths } from './generated/schema';
import { clearToken, getToken } from './session';

async function readError(response: Response): Promise<ApiError> {
  // A response without problem details comes from a proxy in front of the server.
  if (!response.headers.get('Content-Type')?.startsWith('application/problem+json')) return new ApiError('unreachable');
  const problem: Problem = await response.json();
  return new ApiError(problem.code);
}

const middleware: Middleware = {
  onRequest({ request }) {
    const token = getToken();
    if (token !== null) request.headers.set('Authorization', `Bearer ${token}`);
  },
  async onResponse({ request, response }) {
    if (response.ok) return;
    const hasCurrentToken = request.headers.get('Authorization') === `Bearer ${getToken()}`;
    if (response.status === 401 && hasCurrentToken) clearToken();
    throw await readError(response);
  },
  onError({ error }) {
    return new ApiError('unreachable', { cause: error });
  },
};

function createApiClient(timeoutMs: number): Client<paths> {
  const client = createClient<paths>({
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(timeoutMs) }),
  });
  client.use(middleware);
  return client;
}

/** Every failed request throws an `ApiError`. */
export const api = createApiClient(15 * SECOND_MS);

/** As `api`, with a timeout that suits uploads and downloads. */
export const fileApi = createApiClient(5 * MINUTE_MS);

export async function readBody<Body>(request: Promise<{ data?: Body; response: Response }>): Promise<Body> {
  const { data, response } = await request;
  if (data === undefined) throw new Error(`The response from ${response.url} has no body.`);
  return data;
}
