import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, changing, createKitchen, DISPLAY, TODAY } from '../../../test/support/dayFacts';
import type { Stamp } from '../basics/time';
import { describeToDo, rechecksFor, toDoOf } from './agenda';
import { describeFailEnd } from './fails';

function failedKitchen(note: string | null = null, when = at('07:02')) {
  const kitchen = createKitchen();
  const fail = kitchen.read('Whole milk', when, { value: 9200, note });
  return {
    ...kitchen,
    fail,
    recheck: (value: number, now: Stamp, said: string | null = null) =>
      kitchen.read('Whole milk', now, { value, about: fail.id, note: said }),
    toDo: (now: Stamp) => toDoOf(kitchen.agenda(now)).filter(({ kind }) => kind !== 'round'),
    open: (now: Stamp) =>
      kitchen.openFails(now).map(({ canRecheck }) => (canRecheck ? 'recheck' : 'needs an action')),
    ends: () => kitchen.fails().map((one) => describeFailEnd(one, DISPLAY)),
  };
}

test('two failed items are both offered, each under its own item', () => {
  const kitchen = failedKitchen('Moved');
  const ham = kitchen.read('Sliced ham', at('07:03'), { value: 8000 });
  assert.deepEqual(kitchen.open(at('08:00')), ['recheck', 'recheck']);
  assert.deepEqual(
    rechecksFor(kitchen.agenda(at('08:00')), ham.itemId).map(({ id }) => id),
    [ham.id],
  );
});

test('a fail with an action is on offer for 12 hours, so nothing is open the next morning', () => {
  const kitchen = failedKitchen('Moved to the walk-in');
  assert.deepEqual(kitchen.open(at('19:01')), ['recheck']);
  assert.deepEqual(kitchen.open(at('19:02')), []);
  assert.deepEqual(kitchen.ends(), ['Moved to the walk-in · not rechecked']);
});

test('a fail with no action stays open until one is noted, and no other pass closes it', () => {
  const kitchen = failedKitchen();
  kitchen.noRecheck(kitchen.fail, at('07:03'));
  kitchen.read('Whole milk', at('09:00'));
  assert.deepEqual(kitchen.open(at('09:00')), ['recheck']);
  assert.deepEqual(kitchen.open(at('09:00', TODAY + 400)), ['needs an action']);
  assert.deepEqual(kitchen.ends(), ['No action recorded']);
  kitchen.note(kitchen.fail, 'Discarded', at('09:00', TODAY + 1));
  assert.deepEqual(kitchen.open(at('09:00', TODAY + 1)), []);
});

test('No recheck needed ends a fail that has an action', () => {
  const kitchen = failedKitchen('Discarded');
  kitchen.noRecheck(kitchen.fail, at('07:03'));
  assert.deepEqual(kitchen.open(at('07:04')), []);
  assert.deepEqual(kitchen.ends(), ['Discarded']);
});

test('a passing recheck ends the fail, and deleting the recheck undoes that', () => {
  const kitchen = failedKitchen('Door closed');
  const recheck = kitchen.recheck(3600, at('07:41'));
  assert.deepEqual(kitchen.open(at('07:42')), []);
  assert.deepEqual(kitchen.ends(), ['Door closed · 3.6 °C at 07:41']);
  kitchen.remove(recheck, at('07:43'));
  assert.deepEqual(kitchen.open(at('07:44')), ['recheck']);
});

test('a recheck ends its fail even if the clock was put back, and names its date if that is another', () => {
  const kitchen = failedKitchen();
  kitchen.recheck(3600, at('23:00', TODAY - 1));
  assert.deepEqual(kitchen.ends(), ['No action recorded · 3.6 °C at 23:00 on 5 Jan 2027']);
});

test('a failed recheck continues the same fail, which then needs a further action', () => {
  const kitchen = failedKitchen('Door closed');
  kitchen.recheck(5020, at('07:41'));
  assert.deepEqual(kitchen.open(at('07:42')), ['recheck']);
  assert.deepEqual(kitchen.open(at('07:00', TODAY + 1)), ['needs an action']);
  assert.deepEqual(kitchen.ends(), ['Door closed · still 5.02 °C at 07:41 · No action recorded']);
  kitchen.note(kitchen.fail, 'Discarded', at('07:05', TODAY + 1));
  assert.deepEqual(kitchen.open(at('07:06', TODAY + 1)), []);
  assert.deepEqual(kitchen.ends(), ['Door closed · still 5.02 °C at 07:41 · Discarded']);
});

test('deleting a fail closes it, unless a recheck failed too', () => {
  const kitchen = failedKitchen();
  const again = kitchen.recheck(8000, at('07:30'));
  kitchen.remove(kitchen.fail, at('07:31'));
  assert.deepEqual(
    kitchen.agenda(at('07:32')).openFails.map(({ id, first }) => [id, first.id]),
    [[kitchen.fail.id, again.id]],
  );
  kitchen.remove(again, at('07:33'));
  assert.deepEqual(kitchen.fails(), []);
});

for (const change of [{ label: 'Oat milk' }, { high: 10_000 }, { low: -1000 }, { active: false }])
  test(`no recheck is offered once the item has ${JSON.stringify(change)}`, () => {
    const [bare, noted] = [failedKitchen(), failedKitchen('Moved')];
    for (const kitchen of [bare, noted]) kitchen.edit(at('08:00'), changing('Whole milk', change));
    assert.deepEqual(bare.open(at('08:01')), ['needs an action']);
    assert.deepEqual(noted.open(at('08:01')), []);
  });

test('open fails over a day old fold into one line', () => {
  const kitchen = failedKitchen(null, at('07:02', TODAY - 3));
  kitchen.read('Sliced ham', at('06:59', TODAY - 1), { value: 8000 });
  kitchen.read('Potato salad', at('07:01', TODAY - 1), { value: 8000, answer: 'vegan' });
  assert.deepEqual(
    kitchen.toDo(at('07:00')).map((one) => describeToDo(one, at('07:00'), DISPLAY)),
    [
      {
        title: 'Note an action for Potato salad: vegan',
        detail: '8.0 °C at 07:01 on 5 Jan 2027 · No action recorded',
      },
      { title: '2 older fails', detail: 'No action recorded' },
    ],
  );
});

test('fails stored by 1.0.0 are not open, and nothing is claimed of their rechecks', () => {
  const kitchen = createKitchen();
  for (const [time, note] of [
    ['07:00', null],
    ['07:01', 'Moved\nReheated'],
  ] as const)
    kitchen.read('Whole milk', at(time), { value: 9000, note, phoneId: undefined });
  assert.deepEqual(kitchen.agenda(at('07:02')).openFails, []);
  assert.deepEqual(
    kitchen.fails().map((fail) => describeFailEnd(fail, DISPLAY)),
    ['No action recorded', 'Moved; Reheated'],
  );
});
