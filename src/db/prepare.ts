import { createDatabase, type Database, type Sql } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor() {
    super('These records were saved by a newer version of HACCP Log. Update the app to open them.');
  }
}

/** Brings a connection up to today's schema. It never wipes: a database that it cannot use is left as it is. */
export async function prepareDatabase(
  sql: Sql,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError();

  await sql.execAsync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;`);

  const db = createDatabase(sql);
  for (let applied = version; applied < migrations.length; applied++) {
    await db.transaction(() => sql.execAsync(`${migrations[applied]}; PRAGMA user_version = ${applied + 1}`));
  }
  return db;
}
