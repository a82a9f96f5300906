import { deleteDatabaseAsync } from 'expo-sqlite';

import { connect, disconnect } from './recordsConnection';
import { ASIDE_NAME, RECORDS_NAME, type RecordsFile } from './recordsFile.types';

// expo-sqlite keeps a pool of files with random names. Each begins with a block that holds the path it stands for.
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

async function filesIn(folder: FileSystemDirectoryHandle) {
  const files: File[] = [];
  for await (const handle of folder.values()) if (handle.kind === 'file') files.push(await handle.getFile());
  return files;
}

async function* contentOf(file: File) {
  yield new Uint8Array(await file.arrayBuffer());
}

export const deviceRecordsFile: RecordsFile = {
  open: connect,

  async setAside() {
    await disconnect();
    const root = await navigator.storage.getDirectory();
    for (const file of await filesIn(await root.getDirectoryHandle(POOL))) {
      if (!(await file.slice(0, POOL_HEADER_BYTES).text()).includes(`/${RECORDS_NAME}\0`)) continue;
      const copy = await root.getFileHandle(ASIDE_NAME, { create: true });
      await file
        .slice(POOL_HEADER_BYTES)
        .stream()
        .pipeTo(await copy.createWritable());
    }
    for (const suffix of ['-journal', '']) await deleteDatabaseAsync(RECORDS_NAME + suffix);
  },

  aside: async () =>
    (await filesIn(await navigator.storage.getDirectory()))
      .filter(({ name }) => name === ASIDE_NAME)
      .map((file) => ({ name: file.name, pieces: contentOf(file) })),
};
