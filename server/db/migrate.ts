import { sql } from 'kysely';

import { MIGRATIONS, type Migration } from './migrations';
import type { Db, Engine } from './schema';

async function runAll(db: Db, steps: Migration) {
  for (const step of steps) await (typeof step === 'string' ? sql.raw(step).execute(db) : step(db));
}

async function applyMissing(db: Db, migrations: readonly Migration[]) {
  await runAll(db, ['CREATE TABLE IF NOT EXISTS schema_versions (version INTEGER PRIMARY KEY)']);
  const applied = await db.selectFrom('schema_versions').select('version').execute();
  if (applied.length > migrations.length)
    throw new Error('It was written by a newer version of HACCP Log. Update this one to open it.');

  for (const [index, statements] of migrations.entries()) {
    if (index < applied.length) continue;
    await runAll(db, statements);
    await db
      .insertInto('schema_versions')
      .values({ version: index + 1 })
      .execute();
  }
}

/** All or nothing, and one server at a time. Kysely's own migrator gives neither on SQLite. */
export const migrate = ({ db, beginAlone }: Engine, migrations = MIGRATIONS) =>
  db.connection().execute(async (connection) => {
    await runAll(connection, beginAlone);
    try {
      await applyMissing(connection, migrations);
      await runAll(connection, ['COMMIT']);
    } catch (error) {
      // The first error is the cause; a database that has already rolled back would hide it behind a second.
      await runAll(connection, ['ROLLBACK']).catch(() => {});
      throw error;
    }
  });
