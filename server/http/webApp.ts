import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { addPageHeaders } from './headers';

const NAMED_BY_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

export async function webApp(app: FastifyInstance, { root }: { root: string }) {
  await addPageHeaders(app);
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
