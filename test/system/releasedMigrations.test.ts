// Each digest is of what release 1.1.0 made of a 1.0.0 database. If one differs, undo the change to the migration.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Sqlite from 'better-sqlite3';

import { migrate as migrateServer } from '../../server/db/migrate';
import { MIGRATIONS as SERVER_MIGRATIONS } from '../../server/db/migrations';
import { DATABASE_FILE, sqliteIn } from '../../server/db/sqlite';
import { MIGRATIONS } from '../../src/db/migrations';
import { migrate } from '../../src/db/prepare';
import { databaseOf100 } from '../support/releasedPhone';
import { newDataDir } from '../support/server';

const SCHEMA = 'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name';

const digestOf = (db: Sqlite.Database, queries: string[]) =>
  createHash('sha256')
    .update(JSON.stringify(queries.map((query) => db.prepare(query).all())))
    .digest('hex')
    .slice(0, 16);

test("the phone's released migrations do what they did when they were released", async () => {
  const { sql } = await databaseOf100(1500, newDataDir());
  await migrate(sql, MIGRATIONS.slice(0, 3));
  const tables = ['profiles', 'profile_ids', 'words', 'readings', 'entries', 'outgoing', 'tallies', 'drafts'];
  assert.equal(
    digestOf(sql.raw, [SCHEMA, ...tables.map((table) => `SELECT * FROM ${table}`)]),
    'fa338ca1b3ada898',
  );
});

test("the server's released migrations do what they did when they were released", async () => {
  const dataDir = newDataDir();
  const file = join(dataDir, DATABASE_FILE);
  copyFileSync('test/fixtures/server-1.0.0.db', file);
  const db = new Sqlite(file);
  // A script may write a time or a temperature otherwise than the app does.
  db.exec(`
    WITH spellings (n, time) AS (VALUES
      (1, '2027-01-06T14:05:00Z'), (2, '2027-01-06T14:05:00.000-00:00'), (3, '2027-01-06T14:05:00.25-03:30'))
    INSERT INTO readings
    SELECT account_id, n || id, profile_id, taken_at, seq + n, n % 2,
      json_set(snapshot, '$.takenAt', time, '$.valueC', -18.2505, '$.highC', 5.0000001), '""'
    FROM readings, spellings`);

  const engine = sqliteIn(dataDir);
  await migrateServer(engine, SERVER_MIGRATIONS.slice(0, 2));
  await engine.db.destroy();

  // The marks are random.
  db.exec(`
    UPDATE streams SET last_cursor = (SELECT arrival FROM entries
      WHERE account_id = streams.account_id AND arrival || '.' || mark = last_cursor);
    UPDATE entries SET mark = length(mark)`);
  const tables = ['accounts', 'documents', 'streams', 'entries'];
  assert.equal(
    digestOf(db, [SCHEMA, ...tables.map((table) => `SELECT * FROM ${table} ORDER BY 1, 2, 3`)]),
    '9d9e2c19656bfff6',
  );
  db.close();
});
