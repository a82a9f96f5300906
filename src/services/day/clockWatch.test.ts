import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aCoolingItem } from '../../../test/support/cooling';
import { createTestCore } from '../../../test/support/core';
import { cookAt, newKitchen } from '../../../test/support/measuring';
import { DAY_MS, MINUTE_MS } from '../../domain/basics/time';
import { displayIn } from '../../../test/support/language';
import { describeVerdict } from '../../language/cooling';
import { createBatches } from './batches';

type Cook = Awaited<ReturnType<typeof cookAt>>;

const batchesOf = ({ chosen }: Cook) => chosen().agenda!.batches;

/** Time passes or the clock is changed with the app in the background, and the cook comes back. */
async function away(cook: Cook, { minutes = 0, clockMs = 0 }) {
  cook.core.clock.skip(minutes * MINUTE_MS);
  cook.core.clock.wall.start += clockMs;
  cook.selection.refresh();
  await cook.wait(0);
  cook.chooseUser(cook.profile.users[0]!);
}

async function start(cook: Cook) {
  cook.choose('Cooling');
  const fresh = cook.chosen().offers?.at(-1);
  if (fresh) cook.selection.take(fresh);
  return cook.type(60);
}

/** Its first deadline is 13:30. */
async function cooling() {
  const cook = await newKitchen({ items: [aCoolingItem()] });
  await start(cook);
  return cook;
}

async function measure(cook: Cook, celsius: number) {
  assert.ok(await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id }));
  return cook.type(celsius);
}

const HOUR_MS = 60 * MINUTE_MS;

test('a batch that was shown as failed is not passed by putting the clock back', async () => {
  const cook = await cooling();
  await away(cook, { minutes: 121 });
  await away(cook, { clockMs: -HOUR_MS });
  assert.equal(batchesOf(cook)[0]?.state, 'failed');
  assert.deepEqual(await measure(cook, 3), [
    'F',
    'Cooling failed',
    "A phone's clock was put back 1 h. The batch gets no extra time. A phone's clock was wrong, so the cooling time is unknown",
  ]);
});

test('nor by putting it back with the app closed, however long ago the batch failed', async () => {
  for (const minutes of [121, 3 * 24 * 60]) {
    const before = await cooling();
    await away(before, { minutes });
    before.close();
    const { sql, clock } = before.core;
    clock.wall.start -= (minutes - 60) * MINUTE_MS;
    const cook = await cookAt(await createTestCore(sql, clock), before.profile);
    assert.equal((await measure(cook, 3))[0], 'F');
  }
});

test('nor by measuring before the app has looked at the clock again', async () => {
  const cook = await cooling();
  await away(cook, { minutes: 121 });
  await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id });
  cook.core.clock.wall.start -= HOUR_MS;
  assert.equal((await cook.type(3))[0], 'F');
  assert.equal(batchesOf(cook)[0]?.state, 'failed');
});

test('nor from a sheet that was opened in good time', async () => {
  const cook = await cooling();
  await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id });
  cook.stepAside();
  await away(cook, { minutes: 121 });
  await away(cook, { clockMs: -HOUR_MS });
  assert.equal((await cook.type(3))[0], 'F');
});

test('food that is still hot after the clock was put back gets its full time from then', async () => {
  const cook = await cooling();
  await away(cook, { minutes: 60, clockMs: -30 * MINUTE_MS });
  assert.match((await measure(cook, 59))[2]!, /by 14:00$/);
});

test('no changes of the clock, sleeps and restarts pass a batch that was late in true time', async () => {
  const step = fc.record({
    minutes: fc.integer({ min: 0, max: 90 }),
    asleep: fc.boolean(),
    clockMinutes: fc.integer({ min: -200, max: 20 }),
    restart: fc.boolean(),
  });
  const results = new Set<unknown>();
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 4 }), async (steps) => {
    let cook = await cooling();
    for (const { minutes, asleep, clockMinutes, restart } of steps) {
      await away(cook, asleep ? { clockMs: minutes * MINUTE_MS } : { minutes });
      cook.core.clock.wall.start += clockMinutes * MINUTE_MS;
      if (restart) {
        cook.close();
        cook = await cookAt(await createTestCore(cook.core.sql, cook.core.clock), cook.profile);
      }
      await away(cook, {});
    }
    const [result] = await measure(cook, 3);
    results.add(result);
    if (steps.reduce((sum, { minutes }) => sum + minutes, 0) > 120) assert.equal(result, 'F');
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
  assert.ok(results.has('P') && results.has('F'));
});

test('a deadline that passed unseen in the background is known from the monotonic clock', async () => {
  const cook = await cooling();
  await away(cook, { minutes: 180, clockMs: -2 * HOUR_MS });
  assert.equal((await measure(cook, 3))[0], 'F');
});

test('a fail that only the batch screen showed is kept too, and an action closes it', async () => {
  const cook = await cooling();
  const [batches, { id }] = [createBatches(cook.core), batchesOf(cook)[0]!];
  // Asleep, the phone's monotonic clock stands still.
  cook.core.clock.wall.start += 3 * HOUR_MS;
  await batches.find(id);
  cook.core.clock.wall.start -= 2 * HOUR_MS;
  await batches.end(id, 'Late shift', { reasonCode: 'discarded' });
  const { state, actions } = (await batches.find(id))!;
  assert.deepEqual([state, actions.length], ['failed', 1]);
});

test('a clock put back in good time brings the deadline with it, step by step', async () => {
  for (const [minutes, result] of [
    [55, 'P'],
    [65, 'F'],
  ] as const) {
    const cook = await cooling();
    await away(cook, { minutes: 60, clockMs: -10 * MINUTE_MS });
    await away(cook, { clockMs: -20 * MINUTE_MS });
    assert.match((await measure(cook, 30))[2]!, /put back 30 min.*by 13:00$/);
    await away(cook, { minutes });
    const [got, , detail] = await measure(cook, 3);
    assert.equal(got, result);
    assert.match(detail!, result === 'P' ? /Reached 5 °C in 1 h 56 min$/ : /Not cooled in time/);
  }
});

test('a clock that was reset proves nothing until it is right again, and then the batch goes on', async () => {
  const cook = await cooling();
  await away(cook, { minutes: 30, clockMs: -400 * DAY_MS });
  assert.match((await measure(cook, 3))[2]!, /over a day.*Not counted/);
  await away(cook, { minutes: 30, clockMs: 400 * DAY_MS });
  assert.equal((await measure(cook, 3))[0], 'P');
});

test('a batch begun after the clock was put back, or through its upkeep, has all its time', async () => {
  const cook = await newKitchen({ items: [aCoolingItem()] });
  cook.core.clock.wall.start -= HOUR_MS;
  await start(cook);
  await away(cook, { minutes: 119, clockMs: -3000 });
  assert.deepEqual(batchesOf(cook)[0]!.entries, []);
  assert.equal((await measure(cook, 3))[0], 'P');
});

test('a batch that fails because the date was a year ahead for a moment says so, then and later', async () => {
  const cook = await cooling();
  await away(cook, { minutes: 10, clockMs: 365 * DAY_MS });
  await away(cook, { clockMs: -365 * DAY_MS });
  for (const minutes of [0, 300]) {
    await away(cook, { minutes });
    assert.match(describeVerdict(batchesOf(cook)[0]!, displayIn('en')), /^A phone's clock was wrong/);
  }
});
