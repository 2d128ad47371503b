import type { FakeAccount } from './fake-account';
import type { FakeProblem } from './fake-problem';
import type { FakeSession, FakeServerState } from './server-state';

export interface FakeRequest {
  state: FakeServerState;
  /** The `{id}` segment of the path, or an empty string. */
  id: string;
  query: Record<string, unknown>;
  /** Parsed JSON, or a `Uint8Array`. Unlike the real server, the fake trusts a body to have its route's shape. */
  body: unknown;
  /** The bearer token, or an empty string. */
  token: string;
  getHeader(name: string): string;
  /** Each of these two throws the 401 or 403 problem that the real server answers. */
  requireSession(): FakeSession;
  requireAccount(): FakeAccount;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

/** Keyed by method and OpenAPI path, such as `PUT /trips/{id}/track`. */
export type FakeRoutes = Record<string, (request: FakeRequest) => FakeResponse>;

export const NO_CONTENT: FakeResponse = { status: 204 };

export function createJsonResponse(value: unknown, headers: Record<string, string> = {}): FakeResponse {
  return { status: 200, headers: { 'content-type': 'application/json', ...headers }, body: JSON.stringify(value) };
}

export function createFileResponse(content: string | Uint8Array, contentType: string): FakeResponse {
  return { status: 200, headers: { 'content-type': contentType }, body: content };
}

export function createProblemResponse({ status, code, message }: FakeProblem): FakeResponse {
  const problem = { type: 'about:blank', title: code, status, code, detail: message };
  return { status, headers: { 'content-type': 'application/problem+json' }, body: JSON.stringify(problem) };
}
