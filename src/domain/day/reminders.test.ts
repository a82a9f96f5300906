import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile } from '../../../test/support/builders';
import { aBatchStart, aboutBatch, aCoolingItem } from '../../../test/support/cooling';
import { aGroup, at, createKitchen, DISPLAY, fridgesAt } from '../../../test/support/dayFacts';
import { describeReminder } from '../../language/day';
import { batchOf, type Batch } from '../cooling/batch';
import type { Check } from './checks';
import { hasReminders, MOST_REMINDERS, planReminders } from './reminders';
import { kitchenClock } from './zones';
import { toGrid } from '../basics/temperature';
import { MINUTE_MS, type Stamp } from '../basics/time';

const profile = aProfile();
const group = aGroup('Fridges', []);
const aCheck = (wallTime: number, state: Check['state'] = 'later') =>
  ({ group, at: wallTime, state }) as Check;
const plan = (now: Stamp, checks: Check[], batches: Batch[] = [], inKitchen = kitchenClock([])) =>
  planReminders([{ profile, inKitchen, checks, batches }], now).map((one) => describeReminder(one, DISPLAY));
const clockOf = ({ instant }: { instant: number }) => new Date(instant).toISOString().slice(11, 16);

test('a check is called at its time unless it is done, missed or closed', () => {
  const states = ['done', 'missed', 'closed', 'due', 'later'] as const;
  const checks = states.map((state, n) => aCheck(at(`1${n}:00`).instant, state));
  assert.deepEqual(
    plan(at('09:00'), checks).map(({ title }) => title),
    ['Fridges, 13:00', 'Fridges, 14:00'],
  );
});

test('a check after the clocks change is called when the wall clock reads its time', (t) => {
  const zone = process.env.TZ;
  t.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));
  process.env.TZ = 'Europe/London';
  const now = { instant: Date.UTC(2027, 2, 27, 5), offsetMin: 0 };
  const checks = [27, 28].map((date) => aCheck(Date.UTC(2027, 2, date, 7)));
  assert.deepEqual(plan(now, checks).map(clockOf), ['07:00', '06:00']);
});

test("a check is called by the kitchen's clock, wherever the phone is", () => {
  const kitchen = createKitchen();
  kitchen.setZone('America/Chicago', at('00:00'));
  const planned = plan(at('09:00'), [aCheck(at('07:00').instant)], [], kitchenClock(kitchen.facts.zones));
  assert.deepEqual(planned.map(clockOf), ['13:00']);
});

test('cooling is called halfway, 20 minutes before and at the deadline of the current stage', () => {
  const start = aBatchStart(profile.id, at('10:00'));
  const first = plan(at('10:00'), [], [batchOf(start, [], at('10:00'))]);
  assert.deepEqual(first.map(clockOf), ['11:00', '11:40', '12:00']);
  assert.equal(first[2]!.body, 'Harbour Kitchen · Time is up: 21.1 °C (70 °F) or below by 12:00');

  const measured = (degrees: number) =>
    batchOf(start, [aboutBatch(start, at('11:30').instant, { value: toGrid(degrees, 'F') })], at('11:30'));
  assert.deepEqual(plan(at('11:30'), [], [measured(68)]).map(clockOf), ['13:00', '15:40', '16:00']);
  assert.deepEqual(plan(at('11:30'), [], [measured(40)]), []);
});

test('a short stage has no last call from before it began, and what is long past takes no place', () => {
  const start = aBatchStart(profile.id, { ...at('10:00'), cooling: { stages: [{ to: 5000, minutes: 10 }] } });
  assert.deepEqual(plan(at('10:00'), [], [batchOf(start, [], at('10:00'))]).map(clockOf), ['10:05', '10:10']);
  const overdue = [aCheck(at('12:00').instant, 'overdue')];
  assert.deepEqual([plan(at('12:59'), overdue).length, plan(at('13:00'), overdue).length], [1, 0]);
});

test('when there are too many, cooling is kept, and then the soonest checks', () => {
  const now = at('10:00');
  const checks = Array.from({ length: 99 }, (_, n) => aCheck(now.instant + (99 - n) * MINUTE_MS));
  const kept = plan(now, checks, [batchOf(aBatchStart(profile.id, now), [], now)]);
  assert.deepEqual(
    [kept.length, kept.filter(({ link }) => link.task.kind === 'batch').length, clockOf(kept.at(-1)!)],
    [MOST_REMINDERS, 3, '10:57'],
  );
});

test('the last check that is planned says to open the app, and cooling that simply ends does not', () => {
  const now = at('10:00');
  const batch = batchOf(aBatchStart(profile.id, now), [], now);
  const asking = (count: number, batches: Batch[]) => {
    const checks = Array.from({ length: count }, (_, n) => aCheck(now.instant + (n + 1) * MINUTE_MS));
    return plan(now, checks, batches)
      .filter(({ body }) => body.includes('Open the app'))
      .map(clockOf);
  };
  assert.deepEqual(
    [asking(3, []), asking(99, [batch]), asking(0, [batch]), asking(0, Array(21).fill(batch))],
    [['10:03'], ['10:57'], [], ['12:00']],
  );
});

test('only a real profile with times or cooling has reminders', () => {
  const profiles = [
    {},
    fridgesAt('07:00'),
    { items: [aCoolingItem()] },
    { ...fridgesAt('07:00'), practice: true },
  ];
  assert.deepEqual(
    profiles.map((lists) => hasReminders(aProfile(lists))),
    [false, true, true, false],
  );
});
