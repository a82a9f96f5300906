import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aProfile, aReading, NOON } from '../../../test/support/builders';
import { createTestCore } from '../../../test/support/core';
import { displayIn, english } from '../../../test/support/language';
import { withFails } from '../../db/readings/fails';
import { insertReading, pageOfReadings } from '../../db/readings/readings';
import { saveProfile } from '../../db/profiles/wholeProfiles';
import { deletionIn } from '../../domain/journal/amendments';
import type { Reading, ReadingFilter } from '../../domain/readings/reading';
import { DAY_MS, dayOf, MINUTE_MS } from '../../domain/basics/time';
import { describeCounts, describeDeletion, wholeNote } from '../../language/readings';
import { createReadings } from './readings';

const HOUR_MS = 60 * MINUTE_MS;

async function setUp(fields: Partial<Reading>[]) {
  const core = await createTestCore();
  const profile = aProfile();
  await core.db.transaction((tx) => saveProfile(tx, profile));
  const stored: Reading[] = [];
  const store = (...more: Partial<Reading>[]) =>
    core.db.transaction(async (tx) => {
      for (const one of more) {
        stored.push(aReading(profile, one));
        await insertReading(tx, stored.at(-1)!);
      }
    });
  await store(...fields);
  const signed = ({ id }: Reading) => ({ profileId: profile.id, about: id, by: 'Late shift' });
  return {
    core,
    profile,
    stored,
    store,
    signed,
    all: { profileId: profile.id },
    readings: createReadings(core),
  };
}

const hourly = (count: number, fields: (n: number) => Partial<Reading> = () => ({})) =>
  Array.from({ length: count }, (_, n) => ({ instant: NOON - n * HOUR_MS, ...fields(n) }));

test('a later note says who added it and when, and one from the Note sheet does not', async () => {
  const { core, readings, stored, signed } = await setUp([{ value: 9000, note: 'Told the supervisor' }]);
  await core.clock.advance(NOON + 4 * HOUR_MS + 4 * MINUTE_MS - core.clock.now().instant);
  await readings.addNote({ ...signed(stored[0]!), text: 'Thrown away' });
  assert.equal(
    wholeNote((await readings.find(stored[0]!.id))!, displayIn('en')),
    'Told the supervisor\nThrown away (Late shift, 6 Jan 16:04)',
  );
});

test('a day whose only fail was deleted does not look clean', async () => {
  const { readings, stored, signed, all } = await setUp([{ value: 9000 }, {}]);
  await readings.remove({ ...signed(stored[0]!), reason: 'Wrong item' });
  const today = dayOf(stored[0]!);
  const filter = { ...all, fromDay: today, toDay: today, failedOnly: true };
  assert.deepEqual((await readings.feed(filter).read()).readings, []);
  assert.equal(
    describeCounts(await readings.counts(filter), english),
    '0 readings, 0 failed · 1 deleted (1 failed)',
  );
  const [deleted] = await readings.deleted(filter);
  assert.equal(
    describeDeletion(deletionIn(deleted!.amendments)!, displayIn('en')),
    'Deleted: Wrong item (Late shift, 6 Jan 11:30)',
  );
});

test("a day's count is of the whole day, though only part of it is loaded", async () => {
  const { readings, all, stored } = await setUp(hourly(100, (n) => ({ value: n % 12 ? 3000 : 9000 })));
  const { readings: loaded, dayCounts } = await readings.feed(all).read();
  assert.equal(loaded.length, 60);
  assert.equal(describeCounts(dayCounts!.get(dayOf(stored[59]!))!, english), '24 readings, 2 failed');
});

test('a note costs as many statements and rows after ten pages as after one', async (t) => {
  const { core, readings, all, stored, signed } = await setUp(hourly(600, (n) => ({ instant: NOON - n })));
  async function costOfANote(pages: number) {
    const feed = readings.feed(all);
    await feed.read();
    for (let n = 1; n < pages; n++) if (feed.extend()) await feed.read();
    await readings.addNote({ ...signed(stored[3]!), text: `After ${pages}` });
    const { mock } = t.mock.method(core.sql, 'getAllAsync');
    const { readings: rows } = await feed.read();
    const results = await Promise.all(mock.calls.map(({ result }) => result!));
    mock.restore();
    assert.equal(rows.length, pages * 60);
    assert.match(wholeNote(rows[3]!, displayIn('en'))!, new RegExp(`After ${pages} `));
    return results.map(({ length }) => length);
  }
  assert.deepEqual(await costOfANote(10), await costOfANote(1));
});

test('after any changes and scrolling, a list holds what a fresh query would give', async () => {
  const step = fc.record({
    does: fc.constantFrom('scroll', 'read', 'store', 'recheck', 'note', 'delete', 'rename'),
    pick: fc.nat(),
    fails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 30 }),
      fc.boolean(),
      async (steps, failedOnly) => {
        const { core, profile, readings, all, stored, store, signed } = await setUp(
          hourly(140, (n) => ({ instant: NOON - (n >> 1) * HOUR_MS, value: n % 3 ? 9000 : 3000 })),
        );
        const filter: ReadingFilter = { ...all, failedOnly };
        const feed = readings.feed(filter);
        await feed.read();
        for (const { does, pick, fails } of steps) {
          const picked = stored.at(-1 - (pick % stored.length))!;
          const value = fails ? 9000 : 3000;
          if (does === 'scroll') feed.extend();
          if (does === 'store') await store({ instant: picked.instant, value });
          if (does === 'recheck' && picked.result === 'F')
            await store({
              instant: picked.instant + (pick % 9) * HOUR_MS,
              value,
              about: picked.about ?? picked.id,
            });
          if (does === 'note') await readings.addNote({ ...signed(picked), text: 'Discarded' });
          if (does === 'delete') await readings.remove(signed(picked));
          if (does === 'rename')
            await core.db.transaction((tx) => saveProfile(tx, { ...profile, name: `${pick}` }));
          if (does !== 'read' && fails) continue;
          const { readings: shown, whole } = await feed.read();
          const fresh = await withFails(core.sql, await pageOfReadings(core.sql, filter, 1000));
          assert.ok(shown.length >= 60);
          assert.deepEqual(shown, whole ? fresh : fresh.slice(0, shown.length));
        }
      },
    ),
    { seed: 7, numRuns: 12 },
  );
});

test('thinning a long chart keeps its ends, every fail, every pair of limits and the extremes of any stretch', async () => {
  const { readings, all, stored, profile, signed, store } = await setUp(
    hourly(3000, (n) => ({ value: n % 97 ? (n * 7919) % 4900 : 9000 + n, high: n === 1501 ? 8000 : 5000 })),
  );
  const taken = stored.slice(1);
  await readings.remove(signed(stored[0]!));
  await store({ itemId: profile.items[1]!.id, value: 20_000 });
  const charted = await readings.charted({ ...all, itemId: profile.items[0]!.id });
  const ids = new Set(charted.map(({ id }) => id));

  assert.ok(charted.length < 400);
  assert.ok(charted.every(({ id }) => taken.some((reading) => reading.id === id)));
  assert.deepEqual([charted[0]!.id, charted.at(-1)!.id], [taken.at(-1)!.id, taken[0]!.id]);
  assert.ok(taken.every(({ id, result, high }) => ids.has(id) || (result === 'P' && high === 5000)));
  // A column is under a day wide, so whatever was dropped lies between two that were kept near it.
  for (const { instant, value } of taken) {
    const near = charted
      .filter((kept) => Math.abs(kept.instant - instant) < DAY_MS)
      .map((kept) => kept.value);
    assert.ok(Math.min(...near) <= value && value <= Math.max(...near));
  }
});

test('a short chart is not thinned, however close its readings are', async () => {
  const { readings, all, profile } = await setUp([
    ...hourly(20, (n) => ({ instant: NOON - n })),
    { instant: 0 },
  ]);
  assert.equal((await readings.charted({ ...all, itemId: profile.items[0]!.id })).length, 21);
});
