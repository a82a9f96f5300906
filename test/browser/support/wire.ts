import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

/** Stands between a browser and the server, where it sees what the page, its workers and the browser fetch. */
export async function tapWire(serverUrl: string) {
  const sent: { path: string; bytes: number }[] = [];
  const replaced = new Map<string, { type: string; text: string }>();
  const proxy = createServer(({ url: path = '/', headers }, response) => {
    const replacement = replaced.get(path);
    if (replacement) return response.setHeader('Content-Type', replacement.type).end(replacement.text);
    request(serverUrl + path, { headers }, (answer) => {
      const record = { path, bytes: 0 };
      sent.push(record);
      answer.on('data', (chunk: Buffer) => (record.bytes += chunk.length));
      answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
    }).end();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** The bodies that were sent since it was last asked. */
    takeSent: () => sent.splice(0),
    replace: (path: string, type: string, text: string) => void replaced.set(path, { type, text }),
    cut: () => proxy.close().closeAllConnections(),
  };
}

/** Waits until the browser holds every file of the app. */
export const keptOffline = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
