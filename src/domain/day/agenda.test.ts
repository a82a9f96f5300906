import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  aGroup,
  at,
  createKitchen,
  DISPLAY,
  fridgesAt,
  inGroup,
  TODAY,
} from '../../../test/support/dayFacts';
import { english } from '../../../test/support/language';
import {
  dayMarks,
  describeAgenda,
  describeDay,
  describeLastDay,
  describeLull,
  describeWait,
} from '../../language/day';
import { tallyOf } from './progress';

test("a signature hides no fail, miss or late check from the day picker, the summary or the next day's card", () => {
  const kitchen = createKitchen(fridgesAt('08:00', '23:30'));
  kitchen.read('Walk-in', at('10:09'), { value: 11_200, note: 'Food moved' });
  kitchen.readAll(at('10:10'));
  const now = at('06:00', TODAY + 1);
  kitchen.signOff(TODAY, now);
  const record = kitchen.day(now);
  assert.deepEqual(dayMarks(record, english), ['1 failed', '1 missed', '1 late', 'Signed']);
  assert.equal(describeDay(record, DISPLAY), '4 readings, 1 failed · 0 of 2 checks done, 1 late, 1 missed');
  assert.equal(describeLastDay(record, now, DISPLAY), 'Yesterday: 1 failed, 1 check missed, 1 check late');
  assert.equal(describeAgenda(kitchen.agenda(now), english), '');
});

test('an overdue check comes before a due one that closes sooner', () => {
  const tasks = createKitchen({
    groups: [aGroup('Hot wells', ['12:30', '13:30']), aGroup('Fridges', ['12:00'])],
    items: [...inGroup('Hot wells', ['Soup']), ...inGroup('Fridges', ['Walk-in'])],
  }).toDo(at('12:35'));
  assert.deepEqual(
    tasks.map(({ title }) => title),
    ['Fridges, 12:00', 'Hot wells, 12:30'],
  );
});

test("a day's summary does not owe the checks that Closed answers for", () => {
  const kitchen = createKitchen(fridgesAt('07:00', '22:00'));
  kitchen.readAll(at('07:00'));
  kitchen.close(TODAY, at('15:00'));
  assert.equal(describeDay(kitchen.day(at('23:00')), DISPLAY), '3 readings, 0 failed · 1 of 1 check done');
});

test('with nothing waiting, the card names the next check, or says that the day is closed', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00'));
  kitchen.readAll(at('07:00'));
  const line = (time: string) => describeLull(kitchen.agenda(at(time)), DISPLAY);
  assert.deepEqual([line('08:00'), line('22:00')], ['Next: Fridges, 12:00', 'Nothing due']);
  kitchen.close(TODAY, at('09:00'));
  assert.equal(line('10:00'), 'Closed today');
});

test('a timed item between its checks says when the next opens', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00'));
  const wait = (time: string) => describeWait(kitchen.agenda(at(time)), kitchen.item('Walk-in').id, DISPLAY);
  assert.deepEqual(['05:59', '06:00', '22:00'].map(wait), [
    'Between checks. The next opens at 06:00.',
    undefined,
    'Between checks. The next opens tomorrow at 06:00.',
  ]);
});

test('an item that passes and then fails in one check is counted as failed', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.readAll(at('07:00'));
  kitchen.read('Walk-in', at('07:20'), { value: 9000 });
  assert.deepEqual(tallyOf(kitchen.day(at('08:00')).checks[0]!), { passed: 2, failed: 1, unused: 0 });
});
