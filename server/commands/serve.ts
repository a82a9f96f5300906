import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { messageOf } from '../../src/domain/basics/text';
import { openDatabase, type Storage } from '../db/open';
import { createApp, type AppParts } from '../http/app';

interface ServeOptions extends Pick<AppParts, 'webRoot' | 'trustProxy'> {
  host: string;
  port: number;
}

function explainListenError(error: NodeJS.ErrnoException, { host, port }: ServeOptions): string {
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop the program that has it, or choose another with --port or PORT.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Choose one above 1023 with --port or PORT.`;
    default:
      return `Cannot listen on --host ${host}: ${messageOf(error)}`;
  }
}

function announce({ address, family, port }: AddressInfo, place: string, webRoot: string) {
  console.log(`HACCP Log is at http://${family === 'IPv6' ? `[${address}]` : address}:${port}`);
  console.log(`Backups are kept in ${place}`);
  if (!address.startsWith('127.') && address !== '::1')
    console.log(
      'Other machines can reach this port, and it is not encrypted. Put a TLS proxy in front of it.',
    );
  if (!existsSync(join(webRoot, 'index.html')))
    console.log('Only the backup API is served, since the browser app is not built. Run: npm run build');
}

const log = (line: string) => console.error(`${new Date().toISOString()} ${line}`);

export async function serve(storage: Storage, options: ServeOptions) {
  const { host, port, webRoot, trustProxy } = options;
  const { db, place } = await openDatabase(storage);
  const app = await createApp({ db, log, webRoot, trustProxy });
  app.addHook('onClose', () => db.destroy());

  await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw new Error(explainListenError(error, options));
  });
  // Requests under way are answered first. A second signal ends the process at once.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  announce(app.server.address() as AddressInfo, place, webRoot);
}
