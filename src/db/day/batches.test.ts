import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aProfile, NOON } from '../../../test/support/builders';
import { aBatchStart, aboutBatch, anAccuracyPoint } from '../../../test/support/cooling';
import { openSql } from '../../../test/support/sqlite';
import { typedThermometer } from '../../domain/accuracy/accuracyTest';
import type { BatchStart } from '../../domain/cooling/entries';
import type { Entry } from '../../domain/journal/entry';
import type { ReadingFilter } from '../../domain/readings/reading';
import { DAY_MS, dayOf, MINUTE_MS } from '../../domain/basics/time';
import { accuracyTestsBetween, failedAccuracy, lastAccuracyTests } from './accuracy';
import {
  batchesMatching,
  countFinishedBatches,
  countOlderFailedBatches,
  olderFailedBatches,
  unsettledBatches,
} from './batches';
import { addEntries } from '../journal/journal';
import { prepareDatabase } from '../prepare';
import { saveProfile } from '../profiles/wholeProfiles';

const HOUR_MS = 60 * MINUTE_MS;
const stamp = (instant: number) => ({ instant, offsetMin: 0 });
const TODAY = dayOf(stamp(NOON));

async function openKitchen() {
  const sql = openSql();
  const db = await prepareDatabase(sql);
  const [profile, other] = [aProfile(), aProfile({ name: 'Bakery' })];
  for (const one of [profile, other]) await db.transaction((tx) => saveProfile(tx, one));
  const add = (...entries: Entry[]) => db.transaction((tx) => addEntries(tx, entries));
  return {
    sql,
    add,
    id: profile.id,
    otherId: other.id,
    start: (changes: Partial<BatchStart> = {}) => aBatchStart(profile.id, changes),
    unsettled: async (now: number) =>
      (await unsettledBatches(sql, profile.id, stamp(now))).map(
        ({ start, state }) => `${start.answer} ${state}`,
      ),
  };
}

const cooled = (start: BatchStart, more = {}) =>
  aboutBatch(start, start.instant + HOUR_MS, { value: 3000, ...more });

test('running batches come first by their deadline, then open fails, and settled ones not at all', async () => {
  const { add, start, unsettled, otherId } = await openKitchen();
  const passed = start({ answer: 'rice' });
  await add(
    ...[
      start({ answer: 'gravy', instant: NOON - 3 * HOUR_MS }),
      start({ answer: 'soup', instant: NOON + 1 }),
    ],
    ...[start({ answer: 'stock' }), passed, cooled(passed), aBatchStart(otherId)],
  );
  assert.deepEqual(await unsettled(NOON + HOUR_MS), ['stock running', 'soup running', 'gravy failed']);
});

test('a noted verdict gives way to a late entry, to an early one, and to a clock that was put right', async () => {
  const { add, start, unsettled } = await openKitchen();
  const [stock, rice] = [start({ answer: 'stock' }), start({ answer: 'rice' })];
  await add(stock, cooled(rice));
  assert.deepEqual(await unsettled(NOON + 400 * DAY_MS), []);
  assert.deepEqual(await unsettled(NOON), ['stock running']);
  assert.deepEqual(await unsettled(NOON + 3 * HOUR_MS), ['stock failed']);
  await add(cooled(stock), rice);
  assert.deepEqual(await unsettled(NOON + 3 * HOUR_MS), []);
  await add(aboutBatch(rice, NOON + 3 * HOUR_MS, { value: 30_000 }));
  assert.deepEqual(await unsettled(NOON + 3 * HOUR_MS), ['rice failed']);
});

test('open fails over a day old are only counted, until each has an action', async () => {
  const { sql, id, add, start, unsettled } = await openKitchen();
  const [older, newer] = [start({ instant: NOON - 9 * DAY_MS }), start({ instant: NOON - 2 * DAY_MS })];
  await add(older, newer);
  assert.deepEqual(await unsettled(NOON), []);
  assert.equal(await countOlderFailedBatches(sql, id, stamp(NOON), 100), 2);
  assert.equal((await olderFailedBatches(sql, id, stamp(NOON), 1))[0]?.id, newer.id);
  await add(aboutBatch(older, NOON, { kind: 'note', text: 'Discarded' }));
  await unsettled(NOON);
  assert.equal(await countOlderFailedBatches(sql, id, stamp(NOON), 100), 1);
});

test('finding what is running reads no more rows straight after restoring a year of batches, passed or abandoned', async () => {
  async function rowsRead(days: number) {
    const { sql, add, start, unsettled } = await openKitchen();
    const past = Array.from({ length: days }, (_, day) => start({ instant: NOON - (day + 2) * DAY_MS }));
    await add(start(), ...past, ...past.filter((_, at) => at % 2).map((one) => cooled(one)));
    const { getAllAsync } = sql;
    let rows = 0;
    sql.getAllAsync = async <Row>(...query: Parameters<typeof getAllAsync>) => {
      const found = await getAllAsync<Row>(...query);
      rows += found.length;
      return found;
    };
    assert.deepEqual(await unsettled(NOON), ['chicken stock running']);
    return rows;
  }
  assert.equal(await rowsRead(365), await rowsRead(2));
});

test('batches obey each filter, and only finished ones are counted', async () => {
  const { sql, id, add, start } = await openKitchen();
  const itemId = randomUUID();
  const rice = start({ answer: 'rice', instant: NOON - DAY_MS, itemId });
  const ended = start({ answer: 'soup', instant: NOON - 2 * HOUR_MS });
  await add(
    ...[rice, cooled(rice, { by: 'Late shift' }), start({ answer: 'stock' }), ended],
    aboutBatch(ended, NOON - HOUR_MS, { kind: 'batchEnd', reason: 'Served hot' }),
    // It is already the next day where this one was measured.
    start({ answer: 'gravy', instant: NOON - 23 * HOUR_MS, offsetMin: 12 * 60 }),
  );
  const cases: [Partial<ReadingFilter>, string, number, number][] = [
    [{}, 'rice gravy soup stock', 3, 2],
    [{ fromDay: TODAY, toDay: TODAY }, 'gravy soup stock', 2, 2],
    [{ toDay: TODAY - 1 }, 'rice', 1, 0],
    [{ failedOnly: true }, 'gravy soup', 2, 2],
    [{ userName: 'Late shift' }, 'rice', 1, 0],
    [{ itemId }, 'rice', 1, 0],
  ];
  for (const [narrowed, answers, total, failed] of cases) {
    const filter = { profileId: id, ...narrowed };
    const batches = await batchesMatching(sql, filter, stamp(NOON));
    assert.equal(batches.map(({ start }) => start.answer).join(' '), answers);
    assert.deepEqual({ ...(await countFinishedBatches(sql, filter, stamp(NOON))) }, { total, failed });
  }
});

test('a probe that failed is in doubt in every profile, until it passes in the same water in any', async () => {
  const { sql, id, otherId, add } = await openKitchen();
  const iced = anAccuracyPoint(id);
  const inDoubt = () => failedAccuracy(sql, otherId, iced.thermometerId);
  await add(iced);
  assert.equal(await inDoubt(), false);
  await add(anAccuracyPoint(id, { about: iced.id, instant: NOON + 1, expected: 100_000, value: 97_000 }));
  await add(anAccuracyPoint(id, { instant: NOON + 2, thermometerId: 'another' }));
  assert.deepEqual([await inDoubt(), await failedAccuracy(sql, id, null)], [true, false]);
  const again = anAccuracyPoint(otherId, { instant: NOON + 3 });
  await add(again);
  assert.equal(await inDoubt(), true);
  await add(
    anAccuracyPoint(otherId, { about: again.id, instant: NOON + 4, expected: 100_000, value: 99_500 }),
  );
  assert.equal(await inDoubt(), false);
  assert.deepEqual(
    (await lastAccuracyTests(sql, id, NOON)).map(({ passed }) => passed),
    [true, true],
  );
  assert.deepEqual(
    (await accuracyTestsBetween(sql, id)).map(({ passed }) => passed),
    [false, true],
  );
});

test('typed values are in doubt after a typed check fails, and a replaced thermometer drops out of sight', async () => {
  const { sql, id, otherId, add } = await openKitchen();
  const typed = (name: string, instant: number, value: number) =>
    anAccuracyPoint(id, { ...typedThermometer(name), source: 'manual', instant, value });
  await add(typed('Red dial', NOON - 40 * DAY_MS, 3000));
  assert.deepEqual(
    [await failedAccuracy(sql, id, null), await failedAccuracy(sql, otherId, null)],
    [true, false],
  );
  await add(typed('Blue dial', NOON, 0));
  assert.equal(await failedAccuracy(sql, id, null), false);
  assert.deepEqual(
    (await lastAccuracyTests(sql, id, NOON)).map((one) => one.thermometerName),
    ['Blue dial'],
  );
});
