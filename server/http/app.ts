import { fastifyCompress } from '@fastify/compress';
import { fastifyCors } from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';

import { MINUTE_MS } from '../../src/domain/basics/time';
import type { Db } from '../db/schema';
import { backupRoutes } from './backupRoutes';
import { answerError, nothingHere, type Log } from './errors';
import { acceptOnlyBoundedJson } from './json';
import { loginRoute } from './loginRoute';
import { webApp } from './webApp';

export interface AppParts {
  db: Db;
  log: Log;
  /** The folder of the built browser app. */
  webRoot: string;
  /** The proxies whose X-Forwarded-For is believed: addresses or ranges, separated by commas. */
  trustProxy?: string;
}

// JSON needs no more than these, and helmet would work out a page's policy again for every reading.
const API_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

// A copy of the app on any address may back up here. There are no cookies, so a page gains nothing without a token.
const CORS = { origin: '*', methods: ['GET', 'POST'], exposedHeaders: ['Retry-After', 'Date'], maxAge: 7200 };

function warnOfUntrustedProxy(app: FastifyInstance, log: Log) {
  let warned = false;
  app.addHook('onRequest', async ({ headers }) => {
    if (warned || !headers['x-forwarded-for']) return;
    warned = true;
    log(
      'Requests come through a proxy. Name it with --trust-proxy, or all its clients share one login limit.',
    );
  });
}

export async function createApp({ db, log, webRoot, trustProxy }: AppParts): Promise<FastifyInstance> {
  const onError = answerError(log);
  const app = fastify({ trustProxy, requestTimeout: 2 * MINUTE_MS, frameworkErrors: onError });
  app.setErrorHandler(onError);
  app.setNotFoundHandler(() => {
    throw nothingHere();
  });
  acceptOnlyBoundedJson(app);
  if (!trustProxy) warnOfUntrustedProxy(app, log);

  await app.register(webApp, { root: webRoot });
  await app.register(async (api) => {
    api.addHook('onRequest', async (_, reply) => void reply.headers(API_HEADERS));
    await api.register(fastifyCors, CORS);
    // Every phone and browser reads gzip. Requests are not unpacked, since a small one could hold gigabytes.
    await api.register(fastifyCompress, { encodings: ['gzip', 'identity'], globalDecompression: false });
    api.get('/health', async () => {
      await db.selectFrom('schema_versions').select('version').execute();
      return { status: 'ok' };
    });
    await api.register(loginRoute, { db });
    await api.register(backupRoutes, { db });
  });
  return app;
}
