import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addNote, anAmendment } from '../../../test/support/amendments';
import { aProfile, aReading } from '../../../test/support/builders';
import { aBatchStart, anAccuracyPoint } from '../../../test/support/cooling';
import { createTestCore, joinProfiles } from '../../../test/support/core';
import { at, fridgesAt, retiming, TODAY, DISPLAY } from '../../../test/support/dayFacts';
import { createFakeClock } from '../../../test/support/fakeClock';
import { english } from '../../../test/support/language';
import { createRandom } from '../../../test/support/random';
import { thisPhone } from '../../db/journal/entries';
import { addEntries, pageOfEntries } from '../../db/journal/journal';
import { insertReading, matching, selectReadings } from '../../db/readings/readings';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { tasksOf } from '../../domain/day/agenda';
import { dayMarks, describeAgenda, describeDay } from '../../language/day';
import { failsOf } from '../../domain/day/fails';
import type { Entry } from '../../domain/journal/entry';
import type { Reading } from '../../domain/readings/reading';
import { DAY_MS, MINUTE_MS } from '../../domain/basics/time';
import { createDay } from './day';

async function aPhone() {
  const clock = createFakeClock(at('08:00').instant);
  const core = await createTestCore(undefined, clock);
  const returns = new Set<(inFront: boolean) => void>();
  const day = createDay(core, {
    subscribe(listener) {
      returns.add(listener);
      return () => void returns.delete(listener);
    },
  });
  const receive = (entries: Entry[]) => core.db.transaction((tx) => addEntries(tx, entries));
  return { core, clock, day, receive, comeBack: () => returns.forEach((listener) => listener(true)) };
}

async function aKitchen() {
  const phone = await aPhone();
  const made = at('12:00', TODAY - 800).instant;
  const profile = aProfile({ ...fridgesAt('07:00', '12:00'), createdAt: made, updatedAt: made });
  await phone.core.db.transaction((tx) => saveProfile(tx, profile));
  return {
    ...phone,
    profile,
    async read(changes: Partial<Reading>) {
      const reading = aReading(profile, changes);
      await insertReading(phone.core.sql, reading);
      return reading;
    },
    record: async (day = TODAY) => (await phone.day.days(profile.id, day, day))[0]!,
    card: async () => describeAgenda(await phone.day.agenda(profile.id), english),
    journal: async () => (await pageOfEntries(phone.core.sql, profile.id, 0, 9999)).map(({ entry }) => entry),
  };
}

test('Not in use, a dismissed recheck and taking back are read back as they were said', async () => {
  const { day, profile, read, record, card } = await aKitchen();
  const fail = await read({ ...at('07:00'), value: 9000, note: 'Discarded' });
  assert.equal(await card(), 'Walk-in failing · Fridges overdue');
  for (const { id } of profile.items.slice(1)) await day.notInUse(profile.id, id, 'Late shift');
  await day.dismissRecheck(fail, 'Late shift');
  assert.deepEqual([await card(), (await day.agenda(profile.id)).rechecks], ['Walk-in failing', []]);
  await day.takeBack((await record()).checks[0]!.items[2]!.notInUse, 'Early shift');
  assert.equal(await card(), 'Walk-in failing · Fridges overdue');
});

test('a fridge is failing until it passes or is not in use, however long ago it failed', async () => {
  const { core, day, profile, read, record, receive } = await aKitchen();
  const failing = async () => (await day.agenda(profile.id)).failing.map(({ value }) => value);
  await read(at('10:10', TODAY + 365));
  await read({ ...at('10:10', TODAY - 30), value: 11_200, note: 'Food moved' });
  await day.notInUse(profile.id, profile.items[1]!.id, 'Late shift');
  assert.deepEqual(await failing(), [11_200]);

  await day.notInUse(profile.id, profile.items[0]!.id, 'Late shift');
  assert.deepEqual(await failing(), []);
  await day.takeBack((await record()).checks[0]!.items[0]!.notInUse, 'Late shift');
  assert.deepEqual(await failing(), [11_200]);

  const pass = await read(at('07:30'));
  assert.deepEqual(await failing(), []);
  await receive([anAmendment(pass, { kind: 'deletion' })]);
  assert.deepEqual(await failing(), [11_200]);
  await core.db.transaction((tx) =>
    saveProfile(tx, { ...profile, groups: [], updatedAt: at('08:00').instant }),
  );
  assert.deepEqual(await failing(), []);
});

test("the paired probe's accuracy test is a task, and on the card, once it is due again", async () => {
  const { day, clock, profile, receive } = await aKitchen();
  const point = anAccuracyPoint(profile.id, clock.now());
  await receive([point]);
  const told = async (probeId: string) => {
    const agenda = await day.agenda(profile.id);
    return [
      tasksOf(agenda, probeId).at(-1)?.kind,
      describeAgenda(agenda, english, probeId).includes('Accuracy check due'),
    ];
  };
  assert.deepEqual(await told(point.thermometerId), ['check', false]);
  clock.skip(7 * DAY_MS);
  assert.deepEqual(await told(point.thermometerId), ['accuracy', true]);
  assert.deepEqual(await told('another probe'), ['check', false]);
});

test('Closed and a sign-off are found by their day, however long before or after it they were said', async () => {
  const { day, profile, read, record } = await aKitchen();
  await day.close(profile.id, TODAY + 400, 'Late shift');
  await day.close(profile.id, TODAY - 400, 'Late shift');
  await day.signOff(profile.id, await record(TODAY - 400), 'Early shift', 'Refit');
  for (const { checks } of [await record(TODAY + 400), await record(TODAY - 400)])
    assert.deepEqual(
      checks.map(({ state }) => state),
      ['closed', 'closed'],
    );
  const signed = await record(TODAY - 400);
  assert.deepEqual(
    [signed.signOffs.map(({ by, comment }) => [by, comment]), signed.changedSinceSignOff],
    [[['Early shift', 'Refit']], false],
  );
  await day.takeBack(signed.closed, 'Late shift');
  assert.equal((await record(TODAY - 400)).changedSinceSignOff, true);

  await read(at('15:00', TODAY - 1));
  await assert.rejects(day.close(profile.id, TODAY - 1, 'Late shift'), /dayHasReadings/);
});

test('what arrives while the sign-off is being typed is a change since it', async () => {
  const { day, profile, read, record } = await aKitchen();
  const shown = await record();
  await read(at('07:59'));
  await day.signOff(profile.id, shown, 'Late shift', '');
  assert.equal((await record()).changedSinceSignOff, true);
});

test('cooling is on the card, and a batch that fails or an accuracy check is a change since sign-off', async () => {
  const { day, clock, profile, receive, record, card } = await aKitchen();
  const changedBy = async (change: () => unknown) => {
    await day.signOff(profile.id, await record(), 'Late shift', '');
    await change();
    return (await record()).changedSinceSignOff;
  };
  await day.close(profile.id, TODAY, 'Late shift');
  assert.equal(await changedBy(() => receive([aBatchStart(profile.id, clock.now())])), true);
  assert.equal(await changedBy(() => clock.skip(119 * MINUTE_MS)), false);
  assert.equal(await card(), '1 cooling · 1 check missed');
  assert.equal(await changedBy(() => clock.skip(2 * MINUTE_MS)), true);
  assert.equal(await card(), '1 open fail · 1 check missed');
  assert.equal(await changedBy(() => receive([anAccuracyPoint(profile.id, clock.now())])), true);
});

test('an old fail stays open until it has an action, and a great many are counted only so far', async () => {
  const { core, day, profile, read, card } = await aKitchen();
  await read(at('15:00', TODAY - 1));
  const old = await read({ ...at('15:00', TODAY - 700), value: 9000 });
  assert.equal(await card(), '1 open fail · Fridges overdue');
  await addNote(core.sql, old, 'Discarded');
  assert.equal(await card(), 'Fridges overdue');

  for (let ago = 2; ago < 120; ago++) await read({ ...at('15:00', TODAY - ago), value: 9000 + ago });
  assert.equal(await card(), 'Over 99 open fails · Fridges overdue');
  assert.deepEqual(
    (await day.olderFails(profile.id, 2)).map(({ latest }) => latest.value),
    [9002, 9003],
  );
});

test('the clock is heard each half minute and on a return from the background, until that is stopped', async () => {
  const { day, clock, comeBack } = await aPhone();
  const heard: number[] = [];
  await clock.advance(10_000);
  const stop = day.onTick(() => heard.push(clock.monotonic()));
  await clock.advance(55_000);
  clock.skip(MINUTE_MS);
  comeBack();
  await clock.advance(25_000);
  stop();
  comeBack();
  await clock.advance(MINUTE_MS);
  assert.deepEqual(heard, [30_000, 60_000, 125_000, 150_000]);
});

test('the database finds the fails that the rules leave without an action, in any order of arrival', async () => {
  let found = 0;
  for (let seed = 0; seed < 12; seed++) {
    const random = createRandom(seed);
    const { core, day, profile, read, receive, journal } = await aKitchen();
    const readings: Reading[] = [];
    for (let step = 0; step < 120; step++) {
      // Few times and in no order, as phones with wrong clocks give them.
      const instant = at('08:00').instant - random.below(12) * (DAY_MS / 4);
      const earlier = readings.length > 0 && random.pick(readings.slice(-6));
      if (earlier && random.chance(0.3)) {
        const fields = random.pick([
          { kind: 'note', text: 'Moved' },
          { kind: 'deletion' },
          { kind: 'noRecheck' },
        ]);
        await receive([anAmendment(earlier, { ...fields, instant })]);
        continue;
      }
      const about = earlier && earlier.result === 'F' && random.chance(0.6) && (earlier.about ?? earlier.id);
      const [value, note] = [random.pick([3000, 9000, 9000]), random.pick([null, null, 'Moved'])];
      readings.push(await read({ instant, value, note, ...(about && { about }) }));
    }
    const { clauses, params } = matching({ profileId: profile.id });
    const expected = failsOf(await selectReadings(core.sql, clauses, params)).filter(
      ({ end }) => end === 'noAction',
    );
    found += expected.length;

    const other = await aPhone();
    const entries = await journal();
    while (entries.length > 0)
      await other.receive(entries.splice(random.below(entries.length), random.pick([1, 1, 5])));
    for (const phone of [day, other.day]) {
      const { openFails, olderFails } = await phone.agenda(profile.id);
      const older = await phone.olderFails(profile.id, 999);
      assert.equal(older.length, olderFails, `seed ${seed}`);
      assert.deepEqual(
        [...openFails, ...older].flatMap(({ id, end }) => (end === 'noAction' ? id : [])).sort(),
        expected.map(({ id }) => id).sort(),
        `seed ${seed}`,
      );
    }
  }
  assert.ok(found > 100);
});

test('two phones that each imported the kitchen owe each check once when they are joined', async () => {
  const [one, other] = [await aKitchen(), await aKitchen()];
  await one.read(at('07:00'));
  const { id: itemId, label } = other.profile.items[1]!;
  await other.read({ ...at('07:01'), itemId, label });
  await other.day.notInUse(other.profile.id, other.profile.items[2]!.id, 'Late shift');
  await joinProfiles(one.core, one.profile.id, other.profile.id);
  await one.receive(await other.journal());
  await other.receive(await one.journal());
  const [here, there] = [await one.record(), await other.record()];
  assert.deepEqual(
    here.checks.map(({ state }) => state),
    ['done', 'later'],
  );
  assert.deepEqual(
    [there.fingerprint, there.checks.map(({ id }) => id)],
    [here.fingerprint, here.checks.map(({ id }) => id)],
  );
});

test('a deleted profile has no agenda', async () => {
  await assert.rejects((await aPhone()).day.agenda(randomUUID()), /profileDeleted/);
});

test('a day with only a failed batch shows the fail, is a working day, and cannot be closed afterwards', async () => {
  const { day, profile, receive, record } = await aKitchen();
  await receive([aBatchStart(profile.id, at('10:00', TODAY - 2))]);
  await day.close(profile.id, TODAY - 1, 'Late shift');
  const last = (await day.lastWorkingDay(profile.id))!;
  assert.equal(describeDay(last, DISPLAY), '1 cooling batch, 1 failed · 0 of 2 checks done, 2 missed');
  assert.deepEqual(dayMarks(last, english), ['1 open', '2 missed']);
  await assert.rejects(day.close(profile.id, TODAY - 2, 'Late shift'), /dayHasReadings/);
  assert.deepEqual((await record(TODAY - 2)).closed, []);
});

for (const [name, daysOut] of [
  ['two days slow', -2],
  ['a year ahead', 365],
] as const)
  test(`a phone that is ${name} moves a check time, and checks that were done stay done`, async () => {
    const { core, clock, profile, read, record } = await aKitchen();
    const phoneId = await thisPhone(core.sql);
    async function readAll(when: Pick<Reading, 'instant' | 'offsetMin'>) {
      for (const { id } of profile.items) await read({ ...when, itemId: id, phoneId });
    }
    for (const day of [TODAY - 1, TODAY]) await readAll(at('07:05', day));
    await read(at('07:05', TODAY + 500));
    const opened = (await loadProfile(core.sql, profile.id))!;
    const moved = {
      ...opened,
      ...retiming('09:00')(opened),
      updatedAt: at('08:00', TODAY + daysOut).instant,
    };
    await core.db.transaction((tx) => saveProfile(tx, moved));
    await readAll(at('09:00'));

    const states = async (day: number) => (await record(day)).checks.map(({ state }) => state);
    for (const days of [1, 400]) {
      clock.skip(days * DAY_MS);
      assert.deepEqual(await states(TODAY - 1), ['done', 'missed']);
      assert.deepEqual(await states(TODAY), ['done', 'done']);
    }
  });

test("an edit from a phone that has not heard of the week's readings changes none of their checks", async () => {
  const { core, profile, read, record } = await aKitchen();
  await read(at('07:05', TODAY - 9));
  const opened = (await loadProfile(core.sql, profile.id))!;
  const moved = { ...opened, ...retiming('09:00')(opened), updatedAt: at('08:00').instant };
  await core.db.transaction((tx) => saveProfile(tx, moved));
  for (const { id: itemId } of profile.items)
    await read({ ...at('07:05', TODAY - 5), itemId, phoneId: randomUUID() });
  assert.deepEqual(
    (await record(TODAY - 5)).checks.map(({ state }) => state),
    ['done', 'missed'],
  );
});
