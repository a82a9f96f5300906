import type { SqlValue } from '../../../src/db/database';
import { openSql } from '../../support/sqlite';

/** The phone's one database file. It outlives a launch of the app, as on a phone. */
export const records = {
  sql: openSql(),
};

// The app keeps its connection, so that must lead to whichever file the test has now.
const connection = {
  execAsync: (source: string) => records.sql.execAsync(source),
  async prepareAsync(source: string) {
    const { reader } = records.sql.raw.prepare(source);
    return {
      async executeAsync(params: SqlValue[]) {
        const rows = reader ? await records.sql.getAllAsync(source, params) : [];
        const { changes } = reader ? { changes: 0 } : await records.sql.runAsync(source, params);
        return { changes, getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    };
  },
};

// Whoever closes it is about to move its file away.
const closeAsync = async () => void (records.sql = openSql());

export const openDatabaseAsync = async () => ({ ...connection, closeAsync });
