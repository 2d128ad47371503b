import { SECOND_MS } from '@veilogg/domain/format';
import { type AxiosInstance, type AxiosResponse, isAxiosError, isCancel } from 'axios';
import { ApiError } from './api-error';
import type { Method, UntypedOptions } from './api.types';

const TIMEOUT_MS = 15 * SECOND_MS;

export function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

function readProblemCode(response: AxiosResponse): string {
  if (!hasContentType(response, 'application/problem+json')) return 'unexpected_response';
  const isBinary = response.config.responseType === 'arraybuffer';
  const problem = isBinary ? JSON.parse(new TextDecoder().decode(new Uint8Array(response.data))) : response.data;
  return problem.code ?? 'unexpected_response';
}

function throwConnectionError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
  throw isCancel(error) ? error : new ApiError(code);
}

/** Resolves for a status below 400. Otherwise rejects with an `ApiError`, unless `options.signal` aborted it. */
export async function sendRequest(
  http: AxiosInstance,
  method: Method,
  pathTemplate: string,
  { path = {}, query, body, timeoutMs = TIMEOUT_MS, ...config }: UntypedOptions,
): Promise<AxiosResponse> {
  const response = await http
    .request({
      ...config,
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name] ?? '')),
      params: query,
      // Axios sends a view's whole underlying buffer, so the bytes are copied to a buffer of their own.
      data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      validateStatus: () => true,
    })
    .catch(throwConnectionError);
  if (response.status < 400) return response;

  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * SECOND_MS;
  throw new ApiError(readProblemCode(response), response.status, retryAfterMs);
}
