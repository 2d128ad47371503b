import { type AxiosInstance, create, type CreateAxiosDefaults } from 'axios';
import { afterAll } from 'vitest';
import { startTestServer } from '../../server/test/test-server';
import { createFakeServer } from '../fakes/server/fake-server';

/** What a contract test can do with a server: only what a client and the owner of a mailbox can. */
export interface Backend {
  name: string;
  /** The client resolves for every status. */
  createClient(token?: string): AxiosInstance;
  getCode(email: string): string;
}

function createBackend(name: string, defaults: CreateAxiosDefaults, getCode: Backend['getCode']): Backend {
  return {
    name,
    getCode,
    createClient: (token) =>
      create({ ...defaults, validateStatus: () => true, headers: token ? { Authorization: `Bearer ${token}` } : {} }),
  };
}

/** Starts the fake and the real server for `describe.each`. The real one closes after the file's tests. */
export async function startBackends(): Promise<Backend[]> {
  const fakeServer = createFakeServer();
  const realServer = await startTestServer();
  afterAll(() => realServer.close());
  return [
    createBackend('fake', { adapter: fakeServer.adapter }, fakeServer.getCode),
    createBackend('real', { baseURL: realServer.url, proxy: false }, realServer.mailbox.getCode),
  ];
}
