import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  aGroup,
  at,
  changing,
  createKitchen,
  DISPLAY,
  fridgesAt,
  inGroup,
  retiming,
  TODAY,
} from '../../../test/support/dayFacts';
import { english } from '../../../test/support/language';
import { DAY_MS } from '../basics/time';
import { checkFor, tasksOf } from './agenda';
import { checkTitle, describeAgenda, describeCheck } from '../../language/day';
import { answeredCount, nextItem } from './progress';

test('a check is later, due, overdue and then missed', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  assert.deepEqual(
    ['05:59', '06:00', '07:29', '07:30', '18:59', '19:00'].flatMap((time) => kitchen.states(at(time))),
    ['later', 'due', 'due', 'overdue', 'overdue', 'missed'],
  );
});

test('checks close together meet halfway, and are overdue halfway to their close', () => {
  const kitchen = createKitchen(fridgesAt('12:00', '12:30'));
  assert.deepEqual(kitchen.states(at('12:07')), ['due', 'later']);
  assert.deepEqual(kitchen.states(at('12:08')), ['overdue', 'later']);
  assert.deepEqual(kitchen.states(at('12:15')), ['missed', 'due']);
});

test('a reading at 06:10 counts for 07:00, and one at 09:30 counts for neither and is still a reading', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00'));
  kitchen.read('Walk-in', at('06:10'));
  kitchen.read('Line fridge', at('09:30'));
  const { readings } = kitchen.day(at('22:00'));
  assert.deepEqual(kitchen.words(at('22:00')), [
    'Missed · 2 of 3 not measured',
    'Missed · 3 of 3 not measured',
  ]);
  assert.equal(readings.length, 2);
});

test('a 23:30 check done at 00:20 is done for the day before, and its readings count on their own date', () => {
  const kitchen = createKitchen(fridgesAt('23:30'));
  kitchen.readAll(at('00:20', TODAY + 1));
  const now = at('08:00', TODAY + 1);
  assert.deepEqual(kitchen.words(now), ['Done · 3 of 3 · Early shift']);
  assert.deepEqual(kitchen.states(now, TODAY + 1), ['later']);
  assert.deepEqual(
    [TODAY, TODAY + 1].map((day) => kitchen.day(now, day).readings.length),
    [0, 3],
  );
});

test('with hourly times, a round from 12:28 to 12:33 completes 12:00 and leaves 13:00 to do', () => {
  const kitchen = createKitchen(fridgesAt('12:00', '13:00'));
  kitchen.read('Walk-in', at('12:28'));
  const timeOfCheck = (label: string) => {
    const check = checkFor(kitchen.agenda(at('12:31')), kitchen.item(label).id);
    return check && checkTitle(check, DISPLAY);
  };
  assert.equal(timeOfCheck('Line fridge'), 'Fridges, 12:00');
  assert.equal(timeOfCheck('Walk-in'), 'Fridges, 13:00');
  kitchen.read('Line fridge', at('12:31'));
  kitchen.read('Fish fridge', at('12:33'));
  assert.deepEqual(kitchen.day(at('12:34')).checks.map(answeredCount), [3, 0]);
});

test('only a check that has begun is on time for 15 minutes more', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.read('Line fridge', at('09:13'));
  kitchen.read('Fish fridge', at('09:14'));
  const first = kitchen.read('Walk-in', at('09:12'));
  assert.deepEqual(kitchen.words(at('09:14')), ['Late, 09:14 · 3 of 3 · Early shift']);
  Object.assign(first, at('08:59'));
  assert.deepEqual(kitchen.words(at('09:14')), ['Done · 3 of 3 · Early shift']);
});

test('a check stays on To do and takes late readings until halfway to the next, or midnight', () => {
  const kitchen = createKitchen(fridgesAt('08:00', '20:00'));
  assert.deepEqual(kitchen.toDo(at('10:10')), [{ title: 'Fridges, 08:00', detail: 'Overdue · 0 of 3' }]);
  assert.deepEqual(kitchen.states(at('13:59')), ['overdue', 'later']);
  kitchen.readAll(at('16:50'));
  assert.deepEqual(kitchen.words(at('16:51')), ['Missed · 3 of 3 not measured', 'Later']);
  assert.deepEqual(kitchen.states(at('23:59')), ['missed', 'overdue']);
  assert.deepEqual(kitchen.states(at('00:00', TODAY + 1)), ['missed', 'missed']);

  kitchen.read('Walk-in', at('07:10'));
  kitchen.read('Line fridge', at('10:16'), { value: 11_200 });
  kitchen.read('Fish fridge', at('10:20'));
  const [morning] = kitchen.day(at('16:51')).checks;
  assert.equal(describeCheck(morning!, DISPLAY), 'Late, 10:20 · 3 of 3 · 1 failed · Early shift');
  assert.deepEqual(
    morning!.items.map(({ late }) => late),
    [false, true, true],
  );
});

test('a check with nothing in use is not done, and Not in use cannot be said late', () => {
  const kitchen = createKitchen(fridgesAt('08:00', '20:00'));
  for (const label of ['Walk-in', 'Line fridge', 'Fish fridge'])
    for (const time of ['08:00', '22:00']) kitchen.notInUse(label, at(time));
  assert.deepEqual(kitchen.words(at('23:00')), ['Not in use · Late shift', 'Overdue · 0 of 3']);
});

test('both nights that the clocks change give each check once', () => {
  const [forward, back] = [Date.UTC(2027, 2, 28) / DAY_MS, Date.UTC(2027, 9, 31) / DAY_MS];
  const kitchen = createKitchen(fridgesAt('01:30', '07:00'));
  kitchen.readAll(at('02:10', forward, 60));
  kitchen.readAll(at('07:00', forward, 60));
  assert.deepEqual(kitchen.states(at('12:00', forward, 60), forward), ['done', 'done']);

  kitchen.readAll(at('01:30', back, 60));
  assert.deepEqual(kitchen.states(at('01:30', back, 0), back), ['done', 'later']);
  assert.deepEqual(kitchen.states(at('17:00', back, 0), back), ['done', 'missed']);
});

test('a group is owed only on its days', () => {
  const kitchen = createKitchen({ ...fridgesAt(), groups: [aGroup('fridges ', ['07:00'], [2, 4])] });
  assert.deepEqual(
    [TODAY - 1, TODAY, TODAY + 1].map((day) => kitchen.states(at('18:00'), day)),
    [['missed'], [], ['later']],
  );
});

test('after an import at 12:10 nothing before is missed', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00', '22:00'), at('12:10', TODAY, -300));
  assert.deepEqual(kitchen.states(at('15:00', TODAY, -300)), ['later']);
  assert.deepEqual(kitchen.states(at('15:00', TODAY, -300), TODAY - 1), []);
});

test("removing the 07:00 time at 10:00 leaves this morning's miss", () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00'));
  kitchen.edit(at('10:00'), retiming('12:00'));
  assert.deepEqual(kitchen.states(at('10:01')), ['missed', 'later']);
  assert.deepEqual(kitchen.states(at('10:01'), TODAY + 1), ['later']);
});

test('adding a time takes no reading from the check before it, and removing one reopens no miss', () => {
  const added = createKitchen(fridgesAt('07:00'));
  added.readAll(at('07:50'));
  added.edit(at('08:00'), retiming('07:00', '08:30'));
  assert.deepEqual(added.states(at('08:01')), ['done', 'due']);

  const removed = createKitchen(fridgesAt('07:00', '08:00'));
  removed.edit(at('07:50'), retiming('07:00'));
  removed.readAll(at('07:55'));
  assert.deepEqual(removed.states(at('07:56')), ['missed']);
});

test('when a time is moved while its check is open, one reading still answers for only one of the two', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.edit(at('07:10'), retiming('08:00'));
  kitchen.readAll(at('07:20'));
  assert.deepEqual(kitchen.states(at('07:29')), ['done', 'later']);
  assert.deepEqual(kitchen.states(at('07:30')), ['done', 'due']);
});

test('removing an unmeasured item at 08:55 is said, and the check is not done', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.read('Walk-in', at('07:00'));
  kitchen.read('Line fridge', at('07:01'));
  kitchen.edit(at('08:55'), changing('Fish fridge', { active: false }));
  assert.deepEqual(tasksOf(kitchen.agenda(at('08:56'))), []);
  assert.deepEqual(kitchen.words(at('19:00')), [
    'Missed · 1 of 3 not measured · 1 removed from the checklist',
  ]);
});

test('a deleted reading does not count for its check', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  const [first] = kitchen.readAll(at('07:00'));
  kitchen.remove(first!, at('07:05'));
  assert.deepEqual(kitchen.words(at('07:06')), ['Due · 2 of 3']);
});

test('Not in use answers for one item in one check, hides no reading, and can be taken back', () => {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00'));
  kitchen.read('Walk-in', at('07:00'));
  const said = kitchen.notInUse('Line fridge', at('07:01'));
  kitchen.notInUse('Fish fridge', at('07:02'));
  kitchen.read('Fish fridge', at('07:03'), { value: 9000 });
  const [morning, noon] = kitchen.day(at('11:00')).checks;
  assert.equal(
    describeCheck(morning!, DISPLAY),
    'Done · 3 of 3 · 1 failed · 1 not in use · Early shift, Late shift',
  );
  assert.equal(describeCheck(noon!, DISPLAY), 'Due · 0 of 3');
  kitchen.takeBack(said, at('11:00'));
  assert.deepEqual(kitchen.states(at('11:00')), ['missed', 'due']);
});

test("a check stops at its group's end, takes an item that asks, and leaves out one that cools", () => {
  const cooling = { stages: [{ to: 5000, minutes: 90 }] };
  const [walkIn, delivery, stock] = inGroup('Fridges', ['Walk-in', 'Delivery', 'Stock']);
  const kitchen = createKitchen({
    groups: [aGroup('Fridges', ['07:00']), aGroup('Hot wells', ['07:00'])],
    items: [
      walkIn!,
      ...inGroup('Hot wells', ['Soup']),
      { ...delivery!, ask: 'From?' },
      { ...stock!, cooling },
    ],
  });
  kitchen.read('Walk-in', at('07:00'));
  const check = checkFor(kitchen.agenda(at('07:00')), walkIn!.id)!;
  assert.equal(nextItem(check, walkIn!.id)?.label, 'Delivery');
  assert.equal(nextItem(check, delivery!.id), undefined);
});

test('To do has open fails first, then overdue checks, due checks and rechecks, and the card sums them up', () => {
  const kitchen = createKitchen({
    groups: [aGroup('Hot wells', ['12:30', '18:00']), aGroup('Fridges', ['07:00', '12:00'])],
    items: [...inGroup('Hot wells', ['Soup']), ...inGroup('Fridges', ['Walk-in', 'Line fridge'])],
  });
  kitchen.read('Walk-in', at('12:05'), { value: 9600 });
  const agenda = kitchen.agenda(at('12:40'));
  assert.deepEqual(kitchen.toDo(agenda.now), [
    { title: 'Walk-in failed', detail: '9.6 °C at 12:05 · No action recorded' },
    { title: 'Fridges, 12:00', detail: 'Overdue · 1 of 2' },
    { title: 'Hot wells, 12:30', detail: 'Due · 0 of 1' },
    { title: 'Recheck Walk-in', detail: '9.6 °C at 12:05 · No action recorded' },
  ]);
  assert.equal(
    describeAgenda(agenda, english),
    '1 open fail · Fridges overdue · Hot wells due · 1 check missed',
  );
  assert.equal(agenda.lastToday.get(kitchen.item('Walk-in').id)?.value, 9600);
  assert.equal(kitchen.agenda(at('05:00', TODAY + 1)).lastToday.size, 0);
});
