// What each release stored on a phone, on a server and in a file. Never regenerate a released fixture.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';

import { DATABASE_FILE } from '../../server/db/sqlite';
import { readDays } from '../../src/db/day/days';
import { pageOfEntries } from '../../src/db/journal/journal';
import { UNITS } from '../../src/domain/basics/temperature';
import { byTime } from '../../src/domain/journal/entry';
import type { Core } from '../../src/services/core';
import { SERVER } from '../support/backup';
import { backupFileOn } from '../support/backupFile';
import { createTestCore } from '../support/core';
import { createFakeExportFiles, saveCsv, wholeCsv } from '../support/outlets';
import { bringInStep, openAccount } from '../support/phones';
import { releasedDatabase, schemaOf } from '../support/releasedPhone';
import { newDataDir } from '../support/server';

const fixture = (name: string) => readFileSync(`test/fixtures/${name}`);
const jsonOf = (name: string) => JSON.parse(fixture(`${name}.json`).toString());

/** Gives the signed days. */
async function assertWhole(core: Core, release: string, signed: number[]) {
  const { profileId, csv, entries } = jsonOf(`record-${release}`);
  const held = await core.db.run((sql) => pageOfEntries(sql, profileId, 0, 9999));
  assert.deepEqual(held.map(({ entry }) => entry).sort(byTime), entries.sort(byTime));
  assert.equal(await wholeCsv(core, { profileId }, 'C'), csv);
  const days = await core.db.run((sql) =>
    readDays(sql, profileId, signed[0]!, signed.at(-1)!, core.clock.now()),
  );
  assert.deepEqual(
    days
      .filter(({ signOffs, changedSinceSignOff }) => signOffs.length > 0 && !changedSinceSignOff)
      .map(({ day }) => day),
    signed,
    'the upgrade has changed a signed day',
  );
  return days;
}

const RELEASES: Record<string, (core: Core) => Promise<unknown>> = {
  '1.1.0': (core) => assertWhole(core, '1.1.0', [20_816, 20_817, 20_818, 20_819, 20_820]),

  async '1.2.0'(core) {
    const days = await assertWhole(core, '1.2.0', [20_822, 20_823]);
    // The kitchen is in Madrid, and its last check was taken on a phone that was set to New York.
    assert.deepEqual(
      days.flatMap(({ checks }) => checks.map(({ state }) => state)),
      ['done', 'done', 'late', 'done'],
    );
    const [{ profileId, otherCsvs }, files] = [jsonOf('record-1.2.0'), createFakeExportFiles()];
    await saveCsv(core, files, { profileId }, 'C');
    assert.deepEqual(files.handed.map(({ text }) => text).slice(1), otherCsvs);
  },
};

type Account = Awaited<ReturnType<typeof openAccount>>;

function releasedServer(t: TestContext, release: string) {
  const dataDir = newDataDir();
  copyFileSync(`test/fixtures/server-${release}.db`, join(dataDir, DATABASE_FILE));
  return openAccount(t, { dataDir });
}

async function restoredFrom(account: Account) {
  const phone = await account.newPhone();
  await phone.signIn();
  await phone.restoreAll();
  return phone;
}

for (const [release, assertOpened] of Object.entries(RELEASES)) {
  test(`${release}'s phone database opens whole, with the schema of a new one`, async () => {
    const [released, fresh] = [
      await createTestCore(releasedDatabase(release, newDataDir())),
      await createTestCore(),
    ];
    await assertOpened(released);
    assert.deepEqual(schemaOf(released.sql), schemaOf(fresh.sql), 'a released migration has been edited');
  });

  test(`${release}'s server database restores a new phone`, async (t) => {
    await assertOpened(await restoredFrom(await releasedServer(t, release)));
  });

  test(`${release}'s backup file restores a new phone`, async () => {
    const core = await createTestCore();
    await backupFileOn(core).restore(fixture(`backup-${release}.haccplog`));
    await assertOpened(core);
  });
}

test("1.0.0's phone database gives 1.0.0's CSV on a new phone, by way of a server or a file", async (t) => {
  const made: Record<string, Record<string, string>> = jsonOf('phone-1.0.0-csv');
  const account = await openAccount(t);
  const old = await account.newPhone(releasedDatabase('1.0.0', newDataDir()));
  await old.signIn();
  await bringInStep(old);
  const fromFile = await createTestCore();
  await backupFileOn(fromFile).restore(await backupFileOn(old).save(Object.keys(made)));

  for (const phone of [await restoredFrom(account), fromFile])
    for (const [profileId, files] of Object.entries(made))
      for (const unit of UNITS) assert.equal(await wholeCsv(phone, { profileId }, unit), files[unit]);
});

test("1.0.0's server database gives a new phone the CSV that 1.0.0 made of it", async (t) => {
  const [account, made] = [await releasedServer(t, '1.0.0'), jsonOf('server-1.0.0-csv')];
  for (const { email, password, profiles } of jsonOf('server-1.0.0')) {
    const phone = await account.newPhone();
    await phone.backup.signIn({ server: SERVER, email, password });
    await phone.restoreAll();
    for (const unit of UNITS)
      assert.equal(await wholeCsv(phone, { profileId: profiles[0].id }, unit), made[email][unit]);
  }
});
