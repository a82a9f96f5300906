import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { backupFileOn } from '../../test/support/backupFile';
import { createTestCore } from '../../test/support/core';
import { bringInStep, openAccount } from '../../test/support/phones';
import { databaseOf100 } from '../../test/support/releasedPhone';
import { newDataDir } from '../../test/support/server';
import { openSql, spaceOf } from '../../test/support/sqlite';
import { prepareDatabase } from './prepare';

const onDisk = () => openSql(join(newDataDir(), 'records.db'));

function assertCompact(sql: ReturnType<typeof openSql>) {
  const { taken, needed } = spaceOf(sql);
  assert.ok(taken <= 1.2 * needed, `${taken} bytes, where ${needed} are needed`);
}

test('an upgrade, and a restore from a file or a server, leave little more than the records need', async (t) => {
  const { sql, profileId } = await databaseOf100(600, newDataDir());
  await prepareDatabase(sql);
  assertCompact(sql);

  const account = await openAccount(t);
  const [old, fromServer] = [await account.newPhone(sql), await account.newPhone(onDisk())];
  const fromFile = await createTestCore(onDisk());
  await backupFileOn(fromFile).restore(await backupFileOn(old).save([profileId]));
  assertCompact(fromFile.sql);

  for (const phone of [old, fromServer]) await phone.signIn();
  await bringInStep(old);
  await fromServer.restoreAll();
  assertCompact(fromServer.sql);
});

test('only an upgrade is announced, and only once', async () => {
  const { sql } = await databaseOf100(10, newDataDir());
  const announced: unknown[] = [];
  for (const one of [openSql(), sql, sql])
    await prepareDatabase(one, () => announced.push(one.raw.pragma('user_version', { simple: true })));
  assert.deepEqual(announced, [2]);
});

test('an upgrade with no room to reclaim the space still opens the records', async () => {
  const { sql } = await databaseOf100(10, newDataDir());
  const execAsync = (source: string) =>
    source === 'VACUUM' ? Promise.reject(new Error('database or disk is full')) : sql.execAsync(source);
  await prepareDatabase({ ...sql, execAsync });
  assert.equal(sql.raw.prepare('SELECT count(*) FROM readings').pluck().get(), 10);
});
