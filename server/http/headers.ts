import { fastifyCors } from '@fastify/cors';
import { fastifyHelmet } from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [SELF],
  // The browser app's SQLite is WebAssembly, in a worker.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // react-native-web and the print frame write their styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  // The user names the backup server. The app allows http only on loopback, but a policy cannot spell [::1].
  connectSrc: [SELF, 'https:', 'http:', 'blob:', 'data:'],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

const PREFLIGHT_KEPT_S = 7200;

/** For the browser app's files. */
export const addPageHeaders = (app: FastifyInstance) =>
  app.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

// JSON needs no more than these, and helmet would work out a page's policy again for every reading.
const API_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

export async function addApiHeaders(app: FastifyInstance) {
  app.addHook('onRequest', async (_, reply) => void reply.headers(API_HEADERS));
  // A copy of the app on any address may back up here. There are no cookies, so a page gains nothing without a token.
  await app.register(fastifyCors, {
    origin: '*',
    methods: ['GET', 'POST'],
    exposedHeaders: ['Retry-After', 'Date'],
    maxAge: PREFLIGHT_KEPT_S,
  });
}
