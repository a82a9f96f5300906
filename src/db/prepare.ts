import { UserError } from '../domain/basics/errors';
import { createDatabase, type Database, type Sql } from './database';
import { judgeAllBatches } from './day/batches';
import { MIGRATIONS, type Migration } from './migrations';
import { projectMissing } from './profiles/projections';
import { reclaimSpace } from './space';

/** The log grows to about this between two checkpoints. One that a long transaction made larger is cut back. */
const LARGEST_LOG_BYTES = 4 * 1024 * 1024;

/** As SQLite makes it when there is no file. */
export const isBlank = async (sql: Sql) =>
  (await sql.getAllAsync('SELECT 1 FROM sqlite_schema LIMIT 1', [])).length === 0;

async function versionOf(sql: Sql) {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return header?.user_version ?? 0;
}

/** Brings a connection up to today's schema. It never wipes: a database that it cannot use is left as it is. */
export async function migrate(sql: Sql, migrations: readonly Migration[]): Promise<Database> {
  const version = await versionOf(sql);
  if (version > migrations.length) throw new UserError('newerDatabase');

  await sql.execAsync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = ${LARGEST_LOG_BYTES};
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA recursive_triggers = ON;`);

  const db = createDatabase(sql);
  for (const [index, migration] of [...migrations.entries()].slice(version)) {
    await db.transaction(async () => {
      await (typeof migration === 'string' ? sql.execAsync(migration) : migration(sql));
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return db;
}

/** An upgrade of years of records takes a while, so `onUpgrade` hears of it first. */
export async function prepareDatabase(sql: Sql, onUpgrade?: () => void): Promise<Database> {
  const version = await versionOf(sql);
  const upgrading = version > 0 && version < MIGRATIONS.length;
  if (upgrading) onUpgrade?.();
  const db = await migrate(sql, MIGRATIONS);
  await db.transaction(projectMissing);
  if (upgrading) {
    await db.transaction(judgeAllBatches);
    await reclaimSpace(db);
  }
  return db;
}
