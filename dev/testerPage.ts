// Serves the app with a simulated probe added to its page. The app is not changed, and finds the probe through
// Web Bluetooth. A browser keeps records by address, so those made here never mix with a kitchen's.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fastifyHttpProxy } from '@fastify/http-proxy';
import { buildSync } from 'esbuild';
import { fastify } from 'fastify';

export async function startTesterPage(appUrl: string, port: number) {
  const panel = readFileSync(join(__dirname, 'probe/panel.html'), 'utf8');
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'probe/panel.ts')],
    bundle: true,
    write: false,
  });

  const server = fastify({ forceCloseConnections: true });
  server.get('/', async (_, reply) => {
    const page = await (await fetch(appUrl, { headers: { accept: 'text/html' } })).text();
    return reply.type('text/html').send(page.replace('</body>', (end) => panel + end));
  });
  server.get('/simulated-probe.js', (_, reply) => reply.type('text/javascript').send(outputFiles[0]!.text));
  // Fast Refresh comes by WebSocket.
  await server.register(fastifyHttpProxy, { upstream: appUrl, routes: ['/*'], websocket: true });
  return { url: await server.listen({ host: '127.0.0.1', port }), stop: () => server.close() };
}
