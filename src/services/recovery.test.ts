import assert from 'node:assert/strict';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { aProfile, aReading } from '../../test/support/builders';
import { createMemoryStorage } from '../../test/support/devices';
import { createFakeClock, settle } from '../../test/support/fakeClock';
import { createFakeExportFiles } from '../../test/support/outlets';
import { newDataDir } from '../../test/support/server';
import { openSql } from '../../test/support/sqlite';
import { prepareDatabase } from '../db/prepare';
import { deleteProfile, listProfiles } from '../db/profiles/profiles';
import { insertReading, pageOfReadings } from '../db/readings/readings';
import { saveProfile } from '../db/profiles/wholeProfiles';
import { createCore } from './core';
import { createRecovery } from './recovery';

const PAGE_BYTES = 4096;

/** A phone whose database is a real file, which holds a profile and, unless told otherwise, a reading. */
async function aPhone({ practice = false } = {}) {
  const path = join(newDataDir(), 'records.db');
  let sql: ReturnType<typeof openSql>;
  const close = () => void sql.raw.close();
  const recovery = createRecovery({
    storage: createMemoryStorage(),
    exportFiles: createFakeExportFiles(),
    recordsFile: {
      open: async () => (sql = openSql(path)),
      async setAside() {
        close();
        renameSync(path, `${path}.aside`);
      },
      aside: async () => [],
    },
  });
  async function start() {
    const db = await prepareDatabase(await recovery.open());
    const core = createCore({ db, clock: createFakeClock(), newId: () => '', report() {} });
    await recovery.watchForReadings(core);
    return core;
  }

  const profile = aProfile({ practice });
  const core = await start();
  await core.db.transaction((tx) => saveProfile(tx, profile));
  await core.db.run((sql) => insertReading(sql, aReading(profile)));
  core.changes.announce('record');
  await settle();
  const { rootpage } = sql!.raw
    .prepare(`SELECT rootpage FROM sqlite_schema WHERE name = 'readings'`)
    .get() as {
    rootpage: number;
  };
  close();

  function spoil(from: number) {
    writeFileSync(path, readFileSync(path).fill(0xff, from, from + 16));
    return readFileSync(path);
  }
  return { path, profile, recovery, start, spoil, readingsAt: (rootpage - 1) * PAGE_BYTES };
}

test('a file that does not open is called damaged, and starting afresh keeps it aside as it was', async () => {
  const { path, recovery, start, spoil } = await aPhone();
  const damaged = spoil(0);
  await assert.rejects(start(), { loss: 'damaged', symptom: 'file is not a database' });
  await recovery.startAfresh('damaged');
  assert.deepEqual(await (await start()).db.run(listProfiles), []);
  assert.deepEqual(readFileSync(`${path}.aside`), damaged);
});

test('damage that is met later is named then, and stops the next start until it is answered', async () => {
  const { profile, recovery, start, spoil, readingsAt } = await aPhone();
  spoil(readingsAt);
  const { db } = await start();
  await assert.rejects(
    db.run((sql) => pageOfReadings(sql, { profileId: profile.id }, 10)),
    /recordsLost/,
  );
  await assert.rejects(start(), { loss: 'damaged' });
  await recovery.openAnyway();
  assert.equal((await (await start()).db.run(listProfiles)).length, 1);
});

test('another fault is not taken for damage', async () => {
  const { start } = await aPhone();
  const { db } = await start();
  await assert.rejects(
    db.run((sql) => sql.execAsync('DELETE FROM readings')),
    /cannot be altered/,
  );
  await start();
});

test('a database that held readings and comes up empty says so at every start, until it is answered', async () => {
  const { path, recovery, start } = await aPhone();
  rmSync(path);
  for (let starts = 0; starts < 2; starts++) await assert.rejects(start(), { loss: 'emptied' });
  await recovery.startAfresh('emptied');
  await start();
  assert.equal(existsSync(`${path}.aside`), false);
});

test('deleting the last profile is no loss, and neither is losing only practice', async () => {
  const { start, profile } = await aPhone();
  await (await start()).db.transaction((tx) => deleteProfile(tx, profile.id));
  await start();

  const learner = await aPhone({ practice: true });
  rmSync(learner.path);
  await learner.start();
});

test('a full browser is named in plain words, and is not taken for damage', async () => {
  const full = () => Promise.reject(new Error("QuotaExceededError: Failed to execute 'write'"));
  const recovery = createRecovery({
    storage: createMemoryStorage(),
    exportFiles: createFakeExportFiles(),
    recordsFile: {
      open: async () => ({ execAsync: full, runAsync: full, getAllAsync: full }),
      setAside: full,
      aside: async () => [],
    },
  });
  await assert.rejects((await recovery.open()).runAsync('', []), /deviceFull/);
  await assert.rejects((await recovery.open()).execAsync(''), /deviceFull/);
});
