import {
  type AxiosAdapter,
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeAccount } from './fake-account';
import type { FakeResponse } from './fake-route';
import { getRouteKey, handleRequest } from './handle-request';
import { createServerState, type FakeServerState } from './server-state';
import { createSession, findOrCreateAccount, type SignIn } from './sessions';

export interface FakeServer {
  /** Answers in place of the network: `axios.create({ adapter })`. */
  adapter: AxiosAdapter;
  state: FakeServerState;
  /** The requests that arrived, such as `POST /sync/push`. */
  requestLog: string[];
  /** While offline, every request fails with a network error. */
  setOnline(isOnline: boolean): void;
  /** Creates a verified account. */
  createAccount(credentials?: { email?: string; password?: string }): FakeAccount;
  signIn(account: FakeAccount): SignIn;
  /** Returns the unused code that was last sent to `email`. */
  getCode(email: string): string;
}

function toAxiosResponse(
  { status, headers, body = '' }: FakeResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const response = { status, statusText: '', headers: new AxiosHeaders(headers), config };
  if (config.responseType !== 'arraybuffer') return { ...response, data: body };
  const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
  return { ...response, data: new Uint8Array(bytes).buffer };
}

/** Creates an in-memory server with the routes that the phone calls. It runs in Node, Jest and a browser. */
export function createFakeServer(getNowMs: () => number = () => Date.now()): FakeServer {
  const state = createServerState(getNowMs);
  const requestLog: string[] = [];
  let isReachable = true;

  return {
    state,
    requestLog,
    async adapter(config) {
      if (!isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      requestLog.push(getRouteKey(config));
      const response = toAxiosResponse(handleRequest(state, config), config);
      if (config.validateStatus?.(response.status) ?? true) return response;
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    },
    setOnline(isOnline) {
      isReachable = isOnline;
    },
    createAccount({ email = 'driver@example.com', password } = {}) {
      const account = findOrCreateAccount(state, email);
      account.password = password ?? null;
      account.isEmailVerified = true;
      return account;
    },
    signIn: (account) => createSession(state, account),
    getCode(email) {
      const entry = state.codes.get(email);
      if (!entry) throw new Error(`${email} has no unused code.`);
      return entry.code;
    },
  };
}
