import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { databaseOf100, releasedDatabase, schemaOf } from '../../../test/support/releasedPhone';
import { newDataDir } from '../../../test/support/server';
import { openSql } from '../../../test/support/sqlite';
import type { Reading } from '../../domain/readings/reading';
import type { Sql } from '../database';
import { oldestDraft } from '../readings/drafts';
import { countWaiting } from '../backup/waiting';
import { prepareDatabase } from '../prepare';
import { listProfiles } from '../profiles/profiles';
import { deletedReadings, pageOfReadings } from '../readings/readings';
import { countReadings } from '../readings/tallies';
import { loadProfile } from '../profiles/wholeProfiles';

const inOldWords = ({ userId, userName, instant, ...rest }: Reading) => ({
  ...rest,
  operatorId: userId,
  operatorName: userName,
  takenAt: instant,
});

/** All that 1.0.0 showed of a small database, as it wrote it down. */
async function shownBy100(sql: Sql) {
  const profiles = [];
  for (const { id: profileId, readingCount } of await listProfiles(sql)) {
    const { users, groups: _, revision: __, ...profile } = (await loadProfile(sql, profileId))!;
    const readings = await pageOfReadings(sql, { profileId }, 1000);
    profiles.push({
      kitchen: { ...profile, operators: users },
      readingCount,
      counts: await countReadings(sql, { profileId }),
      readings: readings.map(({ amendments: _, ordinal, location, ...reading }) => {
        assert.deepEqual([ordinal, location], [reading.seq, profile.location]);
        return inOldWords(reading);
      }),
    });
  }
  return { profiles, draft: inOldWords((await oldestDraft<Reading>(sql))!) };
}

const expected = JSON.parse(readFileSync('test/fixtures/phone-1.0.0.json', 'utf8'));
for (const profile of expected.profiles) {
  delete profile.unsent;
  // 1.0.0 left an inactive entry where it had been.
  for (const list of [profile.kitchen.operators, profile.kitchen.items])
    list.sort((a: { active: boolean }, b: { active: boolean }) => Number(b.active) - Number(a.active));
}

test('a database written by 1.0.0 opens whole, with the schema of a new one', async () => {
  const [released, fresh] = [releasedDatabase('1.0.0', newDataDir()), openSql()];
  await Promise.all([prepareDatabase(released), prepareDatabase(fresh)]);
  assert.deepEqual(await shownBy100(released), expected);
  assert.deepEqual(schemaOf(released), schemaOf(fresh), 'a released migration has been edited');
  assert.equal((await countWaiting(released)).readings, 3, 'two that were waiting, and a deleted one');
});

test('an upgrade that is cut off at any statement leaves the old database, and works the next time', async () => {
  for (let allowed = 0, finished = false; !finished; allowed++) {
    const sql = releasedDatabase('1.0.0', newDataDir());
    let left = allowed;
    const dying =
      <Args extends unknown[], Outcome>(call: (...args: Args) => Promise<Outcome>) =>
      (...args: Args) =>
        left-- > 0 ? call(...args) : Promise.reject(new Error('Killed'));
    const { execAsync, runAsync, getAllAsync } = sql;
    finished = await prepareDatabase({
      execAsync: dying(execAsync),
      runAsync: dying(runAsync),
      getAllAsync: dying(getAllAsync) as Sql['getAllAsync'],
    }).then(Boolean, () => false);
    sql.raw.close();

    const reopened = openSql(sql.raw.name);
    await prepareDatabase(reopened);
    assert.deepEqual(await shownBy100(reopened), expected);
    reopened.raw.close();
  }
});

test('every reading, note, deletion and sync state of a long record survives the upgrade', async () => {
  const { sql, profileId } = await databaseOf100(process.env.FULL ? 100_000 : 12_000, newDataDir());
  const before = sql.raw
    .prepare(
      'SELECT id, label, value, note, sync_state FROM readings ORDER BY deleted, taken_at DESC, seq DESC',
    )
    .raw()
    .all();
  await prepareDatabase(sql);
  const after = [
    ...(await pageOfReadings(sql, { profileId }, -1)),
    ...(await deletedReadings(sql, { profileId })),
  ];
  assert.deepEqual(
    after.map(({ id, label, value, note, syncState }) => [id, label, value, note, syncState]),
    before,
  );
});
