// expo-sqlite cannot rename a database in a browser. So a damaged one stays as it is, an empty file marks it as
// set aside, and the records go on under the next name.
import { openDatabaseAsync } from 'expo-sqlite';

import { UserError } from '../domain/basics/errors';
import { connect, disconnect } from './recordsConnection';
import { ASIDE_NAME, asideName, RECORDS_NAME, type RecordsFile } from './recordsFile.types';

/** expo-sqlite has room for six files in a browser, and SQLite needs some for its journal and temporary tables. */
const MOST_ASIDE = 2;

const recordsName = (earlier: number) => (earlier === 0 ? RECORDS_NAME : `haccp-log-${earlier + 1}.db`);
const markOf = (name: string) => `${name}.aside`;

async function ownFiles() {
  const files = new Map<string, FileSystemFileHandle>();
  for await (const handle of (await navigator.storage.getDirectory()).values())
    if (handle.kind === 'file') files.set(handle.name, handle);
  return files;
}

async function databaseNames() {
  const files = await ownFiles();
  const damaged: string[] = [];
  while (files.has(markOf(recordsName(damaged.length)))) damaged.push(recordsName(damaged.length));
  return { damaged, current: recordsName(damaged.length) };
}

async function bytesOf(name: string) {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    // With this, SQLite reads on past a broken list of tables, or a file that was cut short.
    await database.execAsync('PRAGMA writable_schema = ON');
    return new Uint8Array(await database.serializeAsync());
  } catch {
    return null;
  } finally {
    await database.closeAsync();
  }
}

/** 1.1.0 kept its copy of a damaged database as a file, and 1.2.0 kept its copies in a cache. */
async function earlierCopies() {
  const file = await (await ownFiles()).get(ASIDE_NAME)?.getFile();
  const copies: (File | Response)[] = file ? [file] : [];
  for (;;) {
    const copy = await caches.match(`/${asideName(copies.length)}`, { cacheName: ASIDE_NAME });
    if (!copy) return copies;
    copies.push(copy);
  }
}

export const deviceRecordsFile: RecordsFile = {
  open: async () => connect((await databaseNames()).current),

  async setAside() {
    await disconnect();
    const { damaged, current } = await databaseNames();
    if (damaged.length >= MOST_ASIDE) throw new UserError('noRoomForDamaged');
    await (await navigator.storage.getDirectory()).getFileHandle(markOf(current), { create: true });
  },

  async aside() {
    const copied = (await earlierCopies()).map(
      (copy) => async () => new Uint8Array(await copy.arrayBuffer()),
    );
    const kept = (await databaseNames()).damaged.map((name) => () => bytesOf(name));
    return [...copied, ...kept].map((bytes, earlier) => ({ name: asideName(earlier), bytes }));
  },
};
