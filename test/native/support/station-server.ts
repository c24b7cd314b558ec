import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';

/** Listens on a free loopback port until `test` ends. `requestedPaths` records each request. */
export async function serveStation(test: TestContext, listener: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer(listener).on('request', ({ url }) => requestedPaths.push(url!));
  const close = () => server.close().closeAllConnections();
  test.after(close);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestedPaths,
    close,
  };
}
