import { deleteDatabaseAsync } from 'expo-sqlite';

import { connect, disconnect } from './recordsConnection';
import { ASIDE_NAME, asideName, RECORDS_NAME, type RecordsFile } from './recordsFile.types';

// expo-sqlite keeps a pool of files with random names. Each begins with a block that holds the path it stands for.
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

async function filesIn(folder: FileSystemDirectoryHandle) {
  const files: File[] = [];
  for await (const handle of folder.values()) if (handle.kind === 'file') files.push(await handle.getFile());
  return files;
}

async function asideCopies() {
  // 1.1.0 kept its copy as a file.
  const root = await filesIn(await navigator.storage.getDirectory());
  const copies: (File | Response)[] = root.filter(({ name }) => name === ASIDE_NAME);
  for (;;) {
    const copy = await caches.match(`/${asideName(copies.length)}`, { cacheName: ASIDE_NAME });
    if (!copy) return copies;
    copies.push(copy);
  }
}

export const deviceRecordsFile: RecordsFile = {
  open: connect,

  async setAside() {
    await disconnect();
    const key = `/${asideName((await asideCopies()).length)}`;
    const root = await navigator.storage.getDirectory();
    for (const file of await filesIn(await root.getDirectoryHandle(POOL))) {
      if (!(await file.slice(0, POOL_HEADER_BYTES).text()).includes(`/${RECORDS_NAME}\0`)) continue;
      // Safari before 26 cannot write a file from a page, so the copy goes in a cache.
      await (await caches.open(ASIDE_NAME)).put(key, new Response(file.slice(POOL_HEADER_BYTES)));
    }
    for (const suffix of ['-journal', '']) await deleteDatabaseAsync(RECORDS_NAME + suffix);
  },

  aside: async () =>
    (await asideCopies()).map((copy, earlier) => ({
      name: asideName(earlier),
      bytes: async () => new Uint8Array(await copy.arrayBuffer()),
    })),
};
