import { type AxiosAdapter, AxiosError, type AxiosInstance, create, getAdapter } from 'axios';
import type { FakeNetwork } from './fake-network';

/** The address of a real server, or an adapter that answers in its place. */
export type Backend = string | AxiosAdapter;

/** Creates a client that reaches `backend` only while `network` is connected. */
export function createFakeHttp(network: FakeNetwork, backend: Backend): AxiosInstance {
  const sendRequest = typeof backend === 'string' ? getAdapter(['xhr', 'http']) : backend;
  return create({
    baseURL: typeof backend === 'string' ? backend : undefined,
    adapter: async (config) => {
      if (!network.isConnected()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return sendRequest(config);
    },
  });
}
