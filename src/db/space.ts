// Gives disk space back. Neither job changes a record, so one that fails, as on a full disk, is simply left undone.
import type { Database } from './database';

const tryTo = (db: Database, statement: string) => db.run((sql) => sql.execAsync(statement)).catch(() => {});

/** After a restore, the write-ahead log can be as large as the database. */
export const emptyLog = (db: Database) => tryTo(db, 'PRAGMA wal_checkpoint(TRUNCATE)');

/** After an upgrade, the file still has the room that the old tables took. */
export async function reclaimSpace(db: Database) {
  await emptyLog(db);
  await tryTo(db, 'VACUUM');
  await emptyLog(db);
}
