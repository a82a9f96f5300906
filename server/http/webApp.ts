import { fastifyHelmet } from '@fastify/helmet';
import { fastifyStatic } from '@fastify/static';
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

const NAMED_BY_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

export async function webApp(app: FastifyInstance, { root }: { root: string }) {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(fastifyStatic, {
    root,
    dotfiles: 'ignore',
    preCompressed: true,
    // npm gives every packed file the same date, so these would make a new index.html pass for the old one.
    etag: false,
    lastModified: false,
    setHeaders: (reply, path) =>
      void reply.header(
        'Cache-Control',
        NAMED_BY_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
