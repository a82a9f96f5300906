import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chilledItems } from '../../../test/support/builders';
import { aGroup, at, createKitchen, inGroup, TODAY } from '../../../test/support/dayFacts';
import type { Stamp } from '../basics/time';
import { progressFor, progressOf, resumeAt, toDoOf } from './agenda';
import { describeCount, describeTally, itemsLeft, nextItem } from './progress';

const plainKitchen = () => createKitchen({ items: chilledItems(['Milk', 'Ham', 'Egg', 'Rice']) });
const roundAt = (kitchen: ReturnType<typeof createKitchen>, now: Stamp) => kitchen.agenda(now).rounds[0]!;

test("half of yesterday's round is no part of today's", () => {
  const kitchen = plainKitchen();
  kitchen.read('Milk', at('16:00', TODAY - 1), { value: 9000 });
  kitchen.read('Ham', at('16:01', TODAY - 1));
  assert.equal(describeCount(roundAt(kitchen, at('07:00'))), '0 of 4');
  kitchen.read('Egg', at('07:00'));
  assert.equal(describeTally(roundAt(kitchen, at('07:00'))), '1 passed, 0 failed');
});

test('a skipped item keeps the round unfinished until it is measured', () => {
  const kitchen = plainKitchen();
  for (const label of ['Milk', 'Egg', 'Rice']) kitchen.read(label, at('07:00'));
  const round = roundAt(kitchen, at('07:01'));
  assert.equal(nextItem(round, kitchen.item('Rice').id), undefined);
  assert.equal(describeCount(round), '3 of 4');
  assert.equal(resumeAt(round)?.label, 'Ham');

  const { id } = kitchen.read('Ham', at('07:02'));
  const finished = progressOf(kitchen.agenda(at('07:02')), id)!;
  assert.equal(nextItem(finished, kitchen.item('Ham').id), undefined);
  assert.deepEqual(itemsLeft(finished), []);
});

test('a round goes on from the record alone, over midnight too, until an hour passes without a reading', () => {
  const kitchen = plainKitchen();
  kitchen.read('Ham', at('23:50'));
  const [round] = toDoOf(kitchen.agenda(at('00:49', TODAY + 1)));
  assert.equal(round?.kind === 'round' && resumeAt(round)?.label, 'Egg');
  assert.deepEqual(toDoOf(kitchen.agenda(at('00:50', TODAY + 1))), []);
  kitchen.read('Egg', at('00:50', TODAY + 1));
  assert.equal(describeCount(roundAt(kitchen, at('00:50', TODAY + 1))), '1 of 4');
});

test('a second reading of an item begins a new round, and a recheck does not', () => {
  const kitchen = plainKitchen();
  const fail = kitchen.read('Milk', at('07:00'), { value: 9000 });
  kitchen.read('Ham', at('07:01'));
  kitchen.read('Milk', at('07:02'), { about: fail.id });
  assert.equal(describeTally(roundAt(kitchen, at('07:03'))), '1 passed, 1 failed');
  assert.equal(describeCount(progressFor(kitchen.agenda(at('07:03')), kitchen.item('Milk').id)!), '0 of 4');
  kitchen.read('Milk', at('07:04'));
  assert.equal(describeCount(roundAt(kitchen, at('07:04'))), '1 of 4');
});

test('a deleted reading does not count, and nor does one timed far ahead', () => {
  const kitchen = plainKitchen();
  kitchen.read('Milk', at('07:00'));
  kitchen.remove(kitchen.read('Ham', at('07:01')), at('07:02'));
  kitchen.read('Egg', at('19:00'));
  const round = roundAt(kitchen, at('07:03'));
  assert.equal(describeCount(round), '1 of 4');
  assert.equal(resumeAt(round)?.label, 'Ham');
});

test('each group without times has its own round, which items that ask, cool or have times stay out of', () => {
  const [poultry, stock, gravy] = inGroup('Cooking', ['Poultry', 'Stock', 'Gravy']);
  const kitchen = createKitchen({
    groups: [aGroup('Fridges', ['07:00']), aGroup('Cooking', [])],
    items: [
      ...chilledItems(['Milk']),
      { ...poultry!, ask: 'Which dish?' },
      { ...stock!, cooling: { stages: [{ to: 5000, minutes: 90 }] } },
      gravy!,
      ...inGroup('Fridges', ['Walk-in']),
      ...chilledItems(['Ham']),
    ],
  });
  const agenda = kitchen.agenda(at('15:00'));
  assert.deepEqual(
    agenda.rounds.map((round) => itemsLeft(round).map(({ label }) => label)),
    [['Milk', 'Ham'], ['Gravy']],
  );
  for (const label of ['Poultry', 'Stock', 'Walk-in'])
    assert.equal(progressFor(agenda, kitchen.item(label).id), undefined);
});
