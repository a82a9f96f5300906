import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';

import { createHttpSyncApi } from '../../src/platform/httpSyncApi';

/** The phone's client with ten minutes to wait, since a busy machine can reach its own timeout with nothing wrong. */
export const patientSyncApi: typeof createHttpSyncApi = (server, onTime) =>
  createHttpSyncApi(server, onTime, 600_000);

/** Answers on a free loopback port until the test ends. Gives the address. */
export async function serveForTest(t: TestContext, answer: RequestListener): Promise<string> {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
