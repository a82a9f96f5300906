import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openSql } from '../../test/support/sqlite';
import { createDatabase } from './database';

function numbers() {
  const sql = openSql();
  sql.raw.exec('CREATE TABLE numbers (n INTEGER)');
  return { db: createDatabase(sql), stored: () => sql.raw.prepare('SELECT n FROM numbers').pluck().all() };
}

test('a failed transaction leaves nothing, and does not take the next write with it', async () => {
  const { db, stored } = numbers();
  const failing = db.transaction(async (sql) => {
    await sql.runAsync('INSERT INTO numbers VALUES (1)', []);
    throw new Error('disk full');
  });
  const next = db.run((sql) => sql.runAsync('INSERT INTO numbers VALUES (2)', []));
  await assert.rejects(failing, /disk full/);
  await next;
  assert.deepEqual(stored(), [2]);
});

test('an urgent job waits only for the one under way', async () => {
  const { db, stored } = numbers();
  const add = (lane: typeof db.run, n: number) =>
    lane((sql) => sql.runAsync('INSERT INTO numbers VALUES (?)', [n]));
  await Promise.all([add(db.run, 1), add(db.run, 2), add(db.run, 3), add(db.runFirst, 4)]);
  assert.deepEqual(stored(), [1, 4, 2, 3]);
});
