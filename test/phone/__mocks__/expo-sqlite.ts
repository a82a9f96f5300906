import { openSql } from '../../support/sqlite';

/** The phone's one database file. It outlives a launch of the app, as on a phone. */
export const records = {
  sql: openSql(),
};

// The app keeps its connection, so that must lead to whichever file the test has now.
const connection: Omit<typeof records.sql, 'raw'> = {
  execAsync: (source) => records.sql.execAsync(source),
  runAsync: (source, params) => records.sql.runAsync(source, params),
  getAllAsync: (source, params) => records.sql.getAllAsync(source, params),
};

// Whoever closes it is about to move its file away.
const closeAsync = async () => void (records.sql = openSql());

export const openDatabaseAsync = async () => ({ ...connection, closeAsync });
