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
import { describeAgenda, describeLull, describeWait } from './agenda';
import { describeDay } from './glance';
import { tallyOf } from './progress';

test("the card tells the morning of last night's miss, until it is signed for or 12 hours old", () => {
  const kitchen = createKitchen(fridgesAt('22:00'));
  const line = (time: string) => describeAgenda(kitchen.agenda(at(time, TODAY + 1)));
  assert.deepEqual([line('06:00'), line('12:00')], ['1 check missed last night', '']);
  kitchen.signOff(TODAY, at('22:10'));
  assert.equal(line('06:00'), '1 check missed last night');
  kitchen.signOff(TODAY, at('05:00', TODAY + 1));
  assert.equal(line('06:00'), '');
});

test('a check that is missed after midnight is told once', () => {
  const agenda = createKitchen(fridgesAt('23:30')).agenda(at('06:00', TODAY + 1));
  assert.equal(describeAgenda(agenda), '1 check missed last night');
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
  assert.equal(describeDay(kitchen.day(at('23:00'))), '3 readings, 0 failed · 1 of 1 check done');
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
