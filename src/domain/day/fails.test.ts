import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, changing, createKitchen, DISPLAY, TODAY } from '../../../test/support/dayFacts';
import { english } from '../../../test/support/language';
import type { Stamp } from '../basics/time';
import { tasksOf } from './agenda';
import { describeAgenda } from '../../language/day';
import { describeFailEnd } from '../../language/fails';

function failedKitchen(note: string | null = null, when = at('07:02')) {
  const kitchen = createKitchen();
  const fail = kitchen.read('Whole milk', when, { value: 9200, note });
  return {
    ...kitchen,
    fail,
    recheck: (value: number, now: Stamp, said: string | null = null) =>
      kitchen.read('Whole milk', now, { value, about: fail.id, note: said }),
    tasks: (now: Stamp) => tasksOf(kitchen.agenda(now)).map(({ kind }) => kind),
    ends: () => kitchen.fails().map((one) => describeFailEnd(one, DISPLAY)),
  };
}

test('food that was binned is not open, is on offer for 4 hours, and is never on the card', () => {
  const kitchen = failedKitchen('Binned', at('21:30'));
  assert.equal(describeAgenda(kitchen.agenda(at('21:31')), english), '');
  assert.deepEqual(kitchen.tasks(at('01:29', TODAY + 1)), ['recheck']);
  assert.deepEqual(kitchen.tasks(at('01:30', TODAY + 1)), []);
  assert.deepEqual(kitchen.ends(), ['Binned']);
});

test('a fail with no action stays open until one is noted, whatever is dismissed or passes', () => {
  const kitchen = failedKitchen();
  assert.deepEqual(kitchen.tasks(at('07:02')), ['fail', 'recheck']);
  kitchen.noRecheck(kitchen.fail, at('07:03'));
  assert.deepEqual(kitchen.tasks(at('07:03')), ['fail']);
  kitchen.read('Whole milk', at('09:00'));
  assert.deepEqual(kitchen.tasks(at('09:00', TODAY + 400)), ['olderFails']);
  assert.deepEqual(kitchen.ends(), ['No action recorded']);
  kitchen.note(kitchen.fail, 'Discarded', at('09:00', TODAY + 1));
  assert.deepEqual(kitchen.tasks(at('09:00', TODAY + 1)), []);
});

test('a later pass of the item ends the offer, unless it is deleted or the item asks a question', () => {
  const [plain, asking] = [failedKitchen('Moved'), failedKitchen('Sent back')];
  asking.edit(at('07:00'), changing('Whole milk', { ask: 'Which supplier?' }));
  plain.read('Whole milk', at('06:00'));
  plain.read('Sliced ham', at('07:10'));
  assert.deepEqual(plain.tasks(at('07:11')), ['recheck']);
  const [pass] = [plain, asking].map((kitchen) => kitchen.read('Whole milk', at('07:30')));
  assert.deepEqual([plain.tasks(at('07:31')), asking.tasks(at('07:31'))], [[], ['recheck']]);
  plain.remove(pass!, at('07:32'));
  assert.deepEqual(plain.tasks(at('07:33')), ['recheck']);
});

test('a fail from a clock that was a year ahead is not on offer for a year', () => {
  assert.deepEqual(failedKitchen('Moved', at('07:02', TODAY + 365)).tasks(at('08:00')), []);
});

test('a passing recheck ends the fail, and deleting the recheck undoes that', () => {
  const kitchen = failedKitchen('Door closed');
  const recheck = kitchen.recheck(3600, at('07:41'));
  assert.deepEqual(kitchen.tasks(at('07:42')), []);
  assert.deepEqual(kitchen.ends(), ['Door closed · 3.6 °C at 07:41']);
  kitchen.remove(recheck, at('07:43'));
  assert.deepEqual(kitchen.tasks(at('07:44')), ['recheck']);
});

test('a recheck ends its fail even if the clock was put back, and names its date if that is another', () => {
  const kitchen = failedKitchen();
  kitchen.recheck(3600, at('23:00', TODAY - 1));
  assert.deepEqual(kitchen.ends(), ['No action recorded · 3.6 °C at 23:00 on 5 Jan 2027']);
});

test('a failed recheck continues the same fail, which then needs a further action', () => {
  const kitchen = failedKitchen('Door closed');
  kitchen.recheck(5020, at('07:41'));
  assert.deepEqual(kitchen.tasks(at('07:42')), ['fail', 'recheck']);
  assert.deepEqual(kitchen.tasks(at('07:00', TODAY + 1)), ['fail']);
  assert.deepEqual(kitchen.ends(), ['Door closed · still 5.02 °C at 07:41 · No action recorded']);
  kitchen.note(kitchen.fail, 'Discarded', at('07:05', TODAY + 1));
  assert.deepEqual(kitchen.tasks(at('07:06', TODAY + 1)), []);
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
    assert.deepEqual(bare.tasks(at('08:01')), ['fail']);
    assert.deepEqual(noted.tasks(at('08:01')), []);
  });

test('open fails over a day old fold into one line', () => {
  const kitchen = failedKitchen(null, at('07:02', TODAY - 3));
  kitchen.read('Sliced ham', at('06:59', TODAY - 1), { value: 8000 });
  kitchen.read('Potato salad', at('07:01', TODAY - 1), { value: 8000, answer: 'vegan' });
  assert.deepEqual(kitchen.toDo(at('07:00')), [
    {
      title: 'Potato salad: vegan failed',
      detail: '8.0 °C at 07:01 on 5 Jan 2027 · No action recorded',
    },
    { title: '2 older fails', detail: 'No action recorded' },
  ]);
});

test('fails stored by 1.0.0 are neither open nor on offer', () => {
  const kitchen = createKitchen();
  for (const [time, note] of [
    ['07:00', null],
    ['07:01', 'Moved\nReheated'],
  ] as const)
    kitchen.read('Whole milk', at(time), { value: 9000, note, phoneId: undefined });
  assert.deepEqual(kitchen.toDo(at('07:02')), []);
  assert.deepEqual(
    kitchen.fails().map((fail) => describeFailEnd(fail, DISPLAY)),
    ['No action recorded', 'Moved; Reheated'],
  );
});
