import type { InternalAxiosRequestConfig } from 'axios';
import { accountRoutes } from './account.routes';
import { authRoutes } from './auth.routes';
import { FakeProblem } from './fake-problem';
import { createProblemResponse, type FakeRequest, type FakeResponse, type FakeRoutes } from './fake-route';
import { geoRoutes } from './geo.routes';
import { reportRoutes } from './report.routes';
import type { FakeServerState } from './server-state';
import { requireSession, requireVerifiedAccount } from './sessions';
import { syncRoutes } from './sync.routes';

export const FAKE_ROUTES: FakeRoutes = {
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...geoRoutes,
  ...reportRoutes,
};

const ID_SEGMENT = /[\da-f]{8}-[\da-f-]{27}/;

export function getRouteKey({ method = 'get', url = '' }: InternalAxiosRequestConfig): string {
  return `${method.toUpperCase()} ${url.replace(ID_SEGMENT, '{id}')}`;
}

function createRequest(
  state: FakeServerState,
  { url = '', params, data, headers }: InternalAxiosRequestConfig,
): FakeRequest {
  const token = String(headers.get('Authorization') ?? '').replace('Bearer ', '');
  return {
    state,
    id: ID_SEGMENT.exec(url)?.[0] ?? '',
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : new Uint8Array(data),
    token,
    getHeader: (name) => String(headers.get(name) ?? ''),
    requireSession: () => requireSession(state, token),
    requireAccount: () => requireVerifiedAccount(state, token),
  };
}

export function handleRequest(state: FakeServerState, config: InternalAxiosRequestConfig): FakeResponse {
  try {
    const handleRoute = FAKE_ROUTES[getRouteKey(config)];
    if (!handleRoute) throw new FakeProblem(404, 'unknown_route');
    return handleRoute(createRequest(state, config));
  } catch (error) {
    if (error instanceof FakeProblem) return createProblemResponse(error);
    throw error;
  }
}
