import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** Starts a server that closes after the file's tests. Await it at the top level of a test file. */
export async function useTestServer(overrides?: Record<string, string>): Promise<TestServer> {
  const server = await startTestServer(overrides);
  afterAll(() => server.close());
  return server;
}
