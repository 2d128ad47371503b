import type { AxiosInstance, AxiosResponse } from 'axios';
import { ApiError } from './api-error';
import type { Method, PathFor, RequestOptions, ResponseBody, UntypedOptions } from './api.types';
import { hasContentType, sendRequest } from './send-request';

interface Authentication {
  getToken(): Promise<string>;
  /** Runs for each 401, before the request rejects. */
  handleUnauthorized(error: ApiError, refusedToken: string): Promise<void>;
}

export function createBearerHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Calls the routes of `generated/schema.ts`. A hotel's login page answers 200 to anything, so each method also checks
 * that the answer has the form that its route gives.
 */
export class ApiClient {
  constructor(
    private readonly http: AxiosInstance,
    private readonly authentication?: Authentication,
  ) {}

  /** For a caller that needs the headers, or accepts a 304. */
  async requestResponse<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path,
    options?: RequestOptions<M, Path>,
  ): Promise<AxiosResponse<ResponseBody<M, Path>>> {
    const response = await this.send(method, path, { ...options });
    const isJson = hasContentType(response, 'application/json') && typeof response.data === 'object';
    assertExpected(response, isJson || response.status === 304);
    return response;
  }

  async requestJson<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path,
    options?: RequestOptions<M, Path>,
  ): Promise<ResponseBody<M, Path>> {
    const response = await this.requestResponse(method, path, options);
    assertExpected(response, response.status === 200);
    return response.data;
  }

  async requestNoContent<M extends Method, Path extends PathFor<M>>(
    method: M,
    path: Path,
    options?: RequestOptions<M, Path>,
  ): Promise<void> {
    const response = await this.send(method, path, { ...options });
    assertExpected(response, response.status === 204);
  }

  async downloadBytes<Path extends PathFor<'get'>>(
    path: Path,
    contentType: string,
    options?: RequestOptions<'get', Path>,
  ): Promise<Uint8Array> {
    const response = await this.send('get', path, { ...options, responseType: 'arraybuffer' });
    assertExpected(response, hasContentType(response, contentType));
    return new Uint8Array(response.data);
  }

  /** For a response that the downloads adapter streams to a file. */
  async describeDownload(path: PathFor<'get'>): Promise<{ url: string; headers: Record<string, string> }> {
    const headers = this.authentication ? createBearerHeader(await this.authentication.getToken()) : {};
    return { url: this.http.getUri({ url: path }), headers };
  }

  private async send(method: Method, path: string, options: UntypedOptions): Promise<AxiosResponse> {
    if (!this.authentication) return sendRequest(this.http, method, path, options);

    const token = await this.authentication.getToken();
    const headers = { ...options.headers, ...createBearerHeader(token) };
    try {
      return await sendRequest(this.http, method, path, { ...options, headers });
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) await this.authentication.handleUnauthorized(error, token);
      throw error;
    }
  }
}

function assertExpected(response: AxiosResponse, isExpected: boolean): void {
  if (!isExpected) throw new ApiError('unexpected_response', response.status);
}
