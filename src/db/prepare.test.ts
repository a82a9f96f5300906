import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openSql } from '../../test/support/sqlite';
import { migrate } from './prepare';

const FIRST = 'CREATE TABLE kept (n); INSERT INTO kept VALUES (1)';

test('each migration runs once', async () => {
  const sql = openSql();
  await migrate(sql, [FIRST]);
  await migrate(sql, [FIRST, 'INSERT INTO kept VALUES (2)']);
  await migrate(sql, [FIRST, 'INSERT INTO kept VALUES (2)']);
  assert.deepEqual(sql.raw.prepare('SELECT n FROM kept').pluck().all(), [1, 2]);
});

test('a failed migration and a newer database are both left as they were', async () => {
  const sql = openSql();
  await migrate(sql, [FIRST]);
  const before = sql.raw.serialize();
  await assert.rejects(migrate(sql, [FIRST, 'DELETE FROM kept; no such statement']));
  await assert.rejects(migrate(sql, []), /newerDatabase/);
  assert.deepEqual(sql.raw.serialize(), before);
});
