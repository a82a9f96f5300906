import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { anAccuracyPoint } from '../../../test/support/cooling';
import { at, changing, createKitchen, fridgesAt, TODAY, DISPLAY } from '../../../test/support/dayFacts';
import { testsOf } from '../accuracy/accuracyTest';
import { tasksOf } from './agenda';
import { canClose, canSignOff } from './days';
import { describeClosed } from '../../language/day';

const NEXT_MORNING = at('09:10', TODAY + 1);

test('Closed said beforehand answers for the whole day, hides no reading, and can be taken back', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00', '22:00'));
  const closed = kitchen.close(TODAY, at('06:30'));
  assert.deepEqual(tasksOf(kitchen.agenda(at('12:00'))), []);
  kitchen.readAll(at('12:00'));
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['closed', 'done', 'closed']);
  assert.deepEqual(
    kitchen.day(NEXT_MORNING).closed.map((closed) => describeClosed(closed, DISPLAY)),
    ['Closed (Late shift, 6 Jan 06:30)'],
  );
  kitchen.takeBack(closed, NEXT_MORNING);
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['missed', 'done', 'missed']);
});

test('Closed said afterwards tells who said it and when', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  assert.ok(canClose(kitchen.day(NEXT_MORNING), NEXT_MORNING));
  kitchen.close(TODAY, NEXT_MORNING);
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['closed']);
  assert.deepEqual(
    kitchen.day(NEXT_MORNING).closed.map((closed) => describeClosed(closed, DISPLAY)),
    ['Closed (said afterwards by Late shift, 7 Jan 09:10)'],
  );
});

test('a day with readings cannot be closed afterwards, even by a phone that had not heard of them', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.read('Walk-in', at('15:00'));
  assert.ok(!canClose(kitchen.day(NEXT_MORNING), NEXT_MORNING));
  kitchen.close(TODAY, NEXT_MORNING);
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['missed']);
  assert.deepEqual(kitchen.day(NEXT_MORNING).closed, []);
});

test('closing early on a day of work answers only for the checks still to come', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00', '22:00'));
  kitchen.readAll(at('12:00'));
  kitchen.close(TODAY, at('15:00'));
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['missed', 'done', 'closed']);
});

test('Closed does not excuse a check that is already overdue on a day of work', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00', '17:00'));
  const morning = kitchen.readAll(at('07:00'));
  kitchen.close(TODAY, at('13:50'));
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['done', 'missed', 'closed']);
  for (const reading of morning) kitchen.remove(reading, at('13:55'));
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['missed', 'missed', 'closed']);
});

test("readings for the night before's check do not stop a day from being closed", () => {
  const kitchen = createKitchen(fridgesAt('23:30'));
  kitchen.readAll(at('00:15'));
  assert.deepEqual(
    [TODAY - 1, TODAY].map((day) => canClose(kitchen.day(NEXT_MORNING, day), NEXT_MORNING)),
    [false, true],
  );
});

test('a check that was overdue at the sign-off is no change when it is missed', () => {
  const kitchen = createKitchen(fridgesAt('20:00'));
  kitchen.signOff(TODAY, at('22:30'));
  assert.equal(kitchen.day(NEXT_MORNING).changedSinceSignOff, false);
});

test('a day can be signed off from the day when the profile was made, up to today', () => {
  const { day, agenda } = createKitchen({ createdAt: at('15:00', TODAY - 1).instant });
  const { profile, now } = agenda(at('12:00'));
  assert.deepEqual(
    [-2, -1, 0, 1].map((ahead) => canSignOff(day(now, TODAY + ahead), profile, now)),
    [false, true, true, false],
  );
});

function signedKitchen() {
  const kitchen = createKitchen(fridgesAt('07:00', '22:00'));
  const fail = kitchen.read('Walk-in', at('21:00'), { value: 9000 });
  const unused = kitchen.notInUse('Fish fridge', at('21:01'));
  kitchen.signOff(TODAY, at('01:00', TODAY + 1));
  return { ...kitchen, fail, unused, changed: () => kitchen.day(NEXT_MORNING).changedSinceSignOff };
}

test('a sign-off hides nothing, and the work of other days does not change it', () => {
  const kitchen = signedKitchen();
  kitchen.readAll(at('07:00', TODAY + 1));
  kitchen.edit(at('08:00', TODAY + 1), changing('Line fridge', { active: false }));
  assert.equal(kitchen.changed(), false);
  assert.deepEqual(kitchen.states(NEXT_MORNING), ['missed', 'missed']);
  assert.equal(kitchen.agenda(NEXT_MORNING).openFails.length, 1);
});

const CHANGES: Record<string, (kitchen: ReturnType<typeof signedKitchen>) => unknown> = {
  'a note': (kitchen) => kitchen.note(kitchen.fail, 'Discarded', NEXT_MORNING),
  'a deletion': (kitchen) => kitchen.remove(kitchen.fail, NEXT_MORNING),
  'a recheck': (kitchen) => kitchen.read('Walk-in', at('05:00', TODAY + 1), { about: kitchen.fail.id }),
  'a Not in use taken back': (kitchen) => kitchen.takeBack(kitchen.unused, NEXT_MORNING),
  'an earlier reading that another phone delivers late': (kitchen) => kitchen.read('Walk-in', at('15:00')),
  'an accuracy test': (kitchen) =>
    kitchen.facts.accuracyTests.push(...testsOf([anAccuracyPoint(randomUUID())])),
};

for (const [name, change] of Object.entries(CHANGES))
  test(`${name} shows as a change since sign-off, until the day is signed again`, () => {
    const kitchen = signedKitchen();
    change(kitchen);
    assert.equal(kitchen.changed(), true);
    kitchen.signOff(TODAY, NEXT_MORNING);
    assert.equal(kitchen.changed(), false);
    assert.equal(kitchen.day(NEXT_MORNING).signOffs.length, 2);
  });

test('a check that is missed after the sign-off is a change too', () => {
  const kitchen = createKitchen(fridgesAt('22:00'));
  kitchen.signOff(TODAY, at('15:00'));
  assert.equal(kitchen.day(at('22:10')).changedSinceSignOff, false);
  assert.equal(kitchen.day(NEXT_MORNING).changedSinceSignOff, true);
});

test('dismissing the offer of a recheck is no change since sign-off', () => {
  const kitchen = signedKitchen();
  kitchen.noRecheck(kitchen.fail, NEXT_MORNING);
  assert.equal(kitchen.changed(), false);
});

test('a day that 1.1.0 signed after a dismissed recheck, which it counted, stays signed', () => {
  const kitchen = signedKitchen();
  kitchen.note(kitchen.fail, 'Discarded', at('21:10'));
  kitchen.facts.signOffs[0]!.seen = kitchen.day(NEXT_MORNING).fingerprint.replace('/', '.');
  kitchen.fail.amendments[0]!.kind = 'noRecheck';
  assert.equal(kitchen.changed(), false);
  kitchen.noRecheck(kitchen.fail, NEXT_MORNING);
  assert.equal(kitchen.changed(), false);
});
