import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Runs `operation` with the URL of an HTTP server on loopback, which stands in for a data publisher. */
export async function withLoopbackServer<Result>(
  listener: RequestListener,
  operation: (url: string) => Promise<Result>,
) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    return await operation(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
    server.closeAllConnections();
  }
}
