import { File, Paths } from 'expo-file-system';

import { connect, disconnect } from './recordsConnection';
import { asideName, RECORDS_NAME, type RecordsFile } from './recordsFile.types';

/** The newest readings may be in the write-ahead log alone. */
const SUFFIXES = ['', '-wal', '-shm'];

const filesOf = (name: string) =>
  SUFFIXES.map((suffix) => new File(Paths.document, 'SQLite', name + suffix)).filter(({ exists }) => exists);

function asideCopies() {
  const copies: File[][] = [];
  for (;;) {
    const files = filesOf(asideName(copies.length));
    if (files.length === 0) return copies;
    copies.push(files);
  }
}

export const deviceRecordsFile: RecordsFile = {
  open: () => connect(RECORDS_NAME),

  async setAside() {
    await disconnect();
    const name = asideName(asideCopies().length);
    for (const file of filesOf(RECORDS_NAME)) file.rename(file.name.replace(RECORDS_NAME, name));
  },

  aside: async () => asideCopies().flat(),
};
