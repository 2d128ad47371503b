import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** Answers a request in place of the server. `forward` sends it on to the server. */
export type Fault = (config: InternalAxiosRequestConfig, forward: AxiosAdapter) => Promise<AxiosResponse>;

export interface FaultyBackend {
  adapter: AxiosAdapter;
  /** Applies `fault` to each request whose line, such as `POST /sync/push`, contains `pattern`. */
  setFault(pattern: string, fault: Fault): void;
  clearFaults(): void;
}

export const dropRequest: Fault = async (config) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/** The server handles the request, but the client times out. */
export const loseReply: Fault = async (config, forward) => {
  await forward(config);
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
};

export function respondWith(status: number, data: unknown, headers: Record<string, string> = {}): Fault {
  return async (config) => ({
    status,
    statusText: '',
    data,
    headers: { 'content-type': 'application/json', ...headers },
    config,
  });
}

export function respondWithProblem(status: number, code: string, headers: Record<string, string> = {}): Fault {
  return respondWith(status, { status, code }, { 'content-type': 'application/problem+json', ...headers });
}

export const respondWithCaptivePortal = respondWith(200, '<h1>Hotel Wi-Fi</h1>', { 'content-type': 'text/html' });

export function createFaultyBackend(server: AxiosAdapter): FaultyBackend {
  const faultsByPattern = new Map<string, Fault>();
  return {
    adapter(config) {
      const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
      const [, fault] = [...faultsByPattern].find(([pattern]) => requestLine.includes(pattern)) ?? [];
      return fault ? fault(config, server) : server(config);
    },
    setFault: (pattern, fault) => faultsByPattern.set(pattern, fault),
    clearFaults: () => faultsByPattern.clear(),
  };
}
