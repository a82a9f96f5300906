// One kitchen's week, as release 1.1.0 stored it on a phone, on a server and in a file. Never regenerate them.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { DATABASE_FILE } from '../../server/db/sqlite';
import { readDays } from '../../src/db/day/days';
import { pageOfEntries } from '../../src/db/journal/journal';
import { byTime } from '../../src/domain/journal/entry';
import type { Core } from '../../src/services/core';
import { backupFileOn } from '../support/backupFile';
import { createTestCore } from '../support/core';
import { wholeCsv } from '../support/outlets';
import { openAccount } from '../support/phones';
import { releasedDatabase, schemaOf } from '../support/releasedPhone';
import { newDataDir } from '../support/server';

const { profileId, csv, entries } = JSON.parse(readFileSync('test/fixtures/record-1.1.0.json', 'utf8'));

const SIGNED = [20_816, 20_817, 20_818, 20_819, 20_820];

async function assertWhole(core: Core) {
  const held = await core.db.run((sql) => pageOfEntries(sql, profileId, 0, 9999));
  assert.deepEqual(held.map(({ entry }) => entry).sort(byTime), entries.sort(byTime));
  assert.equal(await wholeCsv(core, { profileId }, 'C'), csv);
  const days = await core.db.run((sql) =>
    readDays(sql, profileId, SIGNED[0]!, SIGNED.at(-1)!, core.clock.now()),
  );
  assert.deepEqual(
    days
      .filter(({ signOffs, changedSinceSignOff }) => signOffs.length > 0 && !changedSinceSignOff)
      .map(({ day }) => day),
    SIGNED,
    'the upgrade has changed a signed day',
  );
}

test("1.1.0's phone database opens whole, with the schema of a new one", async () => {
  const [released, fresh] = [
    await createTestCore(releasedDatabase('1.1.0', newDataDir())),
    await createTestCore(),
  ];
  await assertWhole(released);
  assert.deepEqual(schemaOf(released.sql), schemaOf(fresh.sql), 'a released migration has been edited');
});

test("1.1.0's server database restores a new phone", async (t) => {
  const dataDir = newDataDir();
  copyFileSync('test/fixtures/server-1.1.0.db', join(dataDir, DATABASE_FILE));
  const phone = await (await openAccount(t, { dataDir })).newPhone();
  await phone.signIn();
  await phone.restoreAll();
  await assertWhole(phone);
});

test("1.1.0's backup file restores a new phone", async () => {
  const core = await createTestCore();
  await backupFileOn(core).restore(readFileSync('test/fixtures/backup-1.1.0.haccplog'));
  await assertWhole(core);
});
