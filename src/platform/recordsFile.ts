import { File, Paths } from 'expo-file-system';

import { connect, disconnect } from './recordsConnection';
import { ASIDE_NAME, RECORDS_NAME, type RecordsFile } from './recordsFile.types';

/** The newest readings may be in the write-ahead log alone. */
const SUFFIXES = ['', '-wal', '-shm'];

const filesOf = (name: string) =>
  SUFFIXES.map((suffix) => new File(Paths.document, 'SQLite', name + suffix)).filter(({ exists }) => exists);

async function* contentOf(file: File) {
  yield await file.bytes();
}

export const deviceRecordsFile: RecordsFile = {
  open: connect,

  async setAside() {
    await disconnect();
    for (const earlier of filesOf(ASIDE_NAME)) earlier.delete();
    for (const file of filesOf(RECORDS_NAME)) file.rename(file.name.replace(RECORDS_NAME, ASIDE_NAME));
  },

  aside: async () => filesOf(ASIDE_NAME).map((file) => ({ name: file.name, pieces: contentOf(file) })),
};
