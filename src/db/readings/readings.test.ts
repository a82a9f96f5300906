import assert from 'node:assert/strict';
import { test } from 'node:test';

import { markDeleted } from '../../../test/support/amendments';
import { aProfile, aReading, NOON } from '../../../test/support/builders';
import { createTestCore } from '../../../test/support/core';
import { createRandom } from '../../../test/support/random';
import type { Reading, ReadingFilter, StoredReading } from '../../domain/readings/reading';
import { DAY_MS, MINUTE_MS } from '../../domain/basics/time';
import { oldestDraft, saveDraft } from './drafts';
import { thisPhone } from '../journal/entries';
import { addEntries } from '../journal/journal';
import { loadProfile, saveProfile } from '../profiles/wholeProfiles';
import { deleteProfile, findProfile } from '../profiles/profiles';
import { insertReading, pageOfReadings } from './readings';
import { latestStored } from './storingOrder';
import { countReadings } from './tallies';

const TODAY = Math.floor(NOON / DAY_MS);

async function setUp() {
  const { sql } = await createTestCore();
  const profile = aProfile();
  await saveProfile(sql, profile);
  return { sql, profile, all: { profileId: profile.id } };
}

test('a draft is neither listed nor counted, and turns into exactly one reading', async () => {
  const { sql, profile, all } = await setUp();
  const draft = aReading(profile);
  await saveDraft(sql, draft);
  assert.deepEqual(await oldestDraft(sql), draft);
  assert.deepEqual(await pageOfReadings(sql, all, 9), []);
  assert.equal((await countReadings(sql, all)).total, 0);

  await insertReading(sql, draft);
  await insertReading(sql, draft);
  assert.equal(await oldestDraft(sql), null);
  assert.deepEqual(await pageOfReadings(sql, all, 9), [
    {
      ...draft,
      phoneId: await thisPhone(sql),
      location: 'Main line',
      ordinal: 2,
      seq: 2,
      syncState: 'local',
      amendments: [],
    },
  ]);
  assert.equal((await findProfile(sql, profile.id))?.readingCount, 1);
});

test('the database itself refuses a result that contradicts the value', async () => {
  const { sql, profile } = await setUp();
  await assert.rejects(insertReading(sql, { ...aReading(profile, { value: 5001 }), result: 'P' }), /CHECK/);
});

test('when the clocks go back, the later reading is on top although its clock reads earlier', async () => {
  const { sql, profile, all } = await setUp();
  await insertReading(
    sql,
    aReading(profile, { label: 'later', instant: Date.parse('2026-11-01T01:10-05:00'), offsetMin: -300 }),
  );
  await insertReading(
    sql,
    aReading(profile, { label: 'earlier', instant: Date.parse('2026-11-01T01:50-04:00'), offsetMin: -240 }),
  );
  assert.deepEqual(
    (await pageOfReadings(sql, all, 9)).map(({ label }) => label),
    ['later', 'earlier'],
  );
});

test('under any filter, the pages and the counts agree with a plain walk through the readings', async () => {
  const { sql, profile } = await setUp();
  const random = createRandom(5);
  const stored: (Reading & { deleted: boolean })[] = [];
  for (let n = 0; n < 400; n++) {
    const reading = aReading(profile, {
      userName: random.pick(profile.users).name,
      value: random.pick([4000, 4000, 9000]),
      // Few distinct instants, so that ties fall on the edges of pages.
      instant: NOON + random.below(40) * 3 * 3_600_000,
      offsetMin: random.pick([-720, -300, 0, 345, 840]),
    });
    const deleted = random.chance(0.1);
    await insertReading(sql, reading);
    if (deleted) await markDeleted(sql, reading);
    stored.unshift({ ...reading, deleted });
  }
  stored.sort((a, b) => b.instant - a.instant);

  for (let n = 0; n < 100; n++) {
    const maybe = <Value>(value: Value) => (random.chance(0.5) ? value : undefined);
    const filter: ReadingFilter = {
      profileId: profile.id,
      fromDay: maybe(TODAY + random.below(4)),
      toDay: maybe(TODAY + random.below(6)),
      userName: maybe(random.pick(profile.users).name),
      failedOnly: maybe(true),
    };
    const matching = stored.filter(({ instant, offsetMin, userName, result }) => {
      const day = Math.floor((instant + offsetMin * 60_000) / DAY_MS);
      const inDates = day >= (filter.fromDay ?? day) && day <= (filter.toDay ?? day);
      return inDates && userName === (filter.userName ?? userName) && (!filter.failedOnly || result === 'F');
    });
    const [kept, deleted] = [matching.filter((one) => !one.deleted), matching.filter((one) => one.deleted)];
    const failures = (readings: Reading[]) => readings.filter(({ result }) => result === 'F').length;

    const paged: StoredReading[] = [];
    for (let page; (page = await pageOfReadings(sql, filter, 7, paged.at(-1))).length > 0;)
      paged.push(...page);
    assert.deepEqual(
      paged.map(({ id }) => id),
      kept.map(({ id }) => id),
    );
    assert.deepEqual(await countReadings(sql, filter), {
      total: kept.length,
      failed: failures(kept),
      deleted: deleted.length,
      deletedFailed: failures(deleted),
    });
  }
});

test('a user or item that is removed goes inactive', async () => {
  const { sql, profile } = await setUp();
  await insertReading(sql, aReading(profile));
  await saveProfile(sql, { ...profile, users: [], items: [] });
  const { users, items } = (await loadProfile(sql, profile.id))!;
  assert.deepEqual(
    users,
    profile.users.map((user) => ({ ...user, active: false })),
  );
  assert.deepEqual(
    items,
    profile.items.map((item) => ({ ...item, active: false })),
  );
});

test("deleting a profile takes its readings, and leaves another's", async () => {
  const { sql, profile } = await setUp();
  const other = aProfile();
  await saveProfile(sql, other);
  for (const owner of [profile, other]) await insertReading(sql, aReading(owner));
  await deleteProfile(sql, profile.id);
  assert.deepEqual(sql.raw.prepare('SELECT count(*) FROM readings').pluck().all(), [1]);
  assert.equal((await pageOfReadings(sql, { profileId: other.id }, 9))[0]?.profileId, other.id);
});

/** Each is where a reading was taken and the minute on that phone's clock, in the order of reaching this phone. */
const LATEST: Record<string, { arrived: string[]; shown: string[] }> = {
  "another phone's later readings come above this phone's": {
    arrived: ['here 1', 'there 2', 'here 3', 'there 4', 'there 5'],
    shown: ['there 5', 'there 4', 'here 3', 'there 2'],
  },
  "this phone's many old readings do not hide them": {
    arrived: ['here 1', 'here 2', 'here 3', 'here 4', 'there 5'],
    shown: ['there 5', 'here 4', 'here 3', 'here 2'],
  },
  'an earlier reading that arrives late takes its place by its time': {
    arrived: ['here 1', 'here 3', 'there 2'],
    shown: ['here 3', 'there 2', 'here 1'],
  },
  "the reading just stored is first, whichever phone's clock was fast": {
    arrived: ['there 9000', 'here 8000', 'here 1'],
    shown: ['here 1', 'here 8000', 'there 9000'],
  },
  "many readings from a fast clock do not hide another phone's new one": {
    arrived: ['here 9001', 'here 9002', 'here 9003', 'here 9004', 'here 1', 'there 2'],
    shown: ['there 2', 'here 1', 'here 9004', 'here 9003'],
  },
};

for (const [name, { arrived, shown }] of Object.entries(LATEST))
  test(`the latest readings: ${name}`, async () => {
    const { sql, profile } = await setUp();
    const phoneId = await thisPhone((await setUp()).sql);
    for (const [ordinal, label] of arrived.entries()) {
      const [where, minute] = label.split(' ');
      const reading = aReading(profile, { label, instant: NOON + Number(minute) * MINUTE_MS });
      if (where === 'here') await insertReading(sql, reading);
      else await addEntries(sql, [{ ...reading, kind: 'reading', phoneId, ordinal }]);
    }
    assert.deepEqual(
      (await latestStored(sql, profile.id, 4)).map(({ label }) => label),
      shown,
    );
  });
