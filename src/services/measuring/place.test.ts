import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, createKitchen, fridgesAt, inGroup, TODAY } from '../../../test/support/dayFacts';
import { placeAfterReading, placeOnOpening, placeOnReturn, progressAt } from './place';

function afterWalkIn(kitchen: ReturnType<typeof createKitchen>, taken: string, now: string) {
  const { id } = kitchen.read('Walk-in', at(taken));
  const item = kitchen.item('Walk-in');
  const agenda = kitchen.agenda(at(taken));
  const place = placeAfterReading(agenda.profile, agenda, { itemId: item.id }, { id, item });
  return placeOnReturn(kitchen.agenda(at(now)), place).itemId;
}

test('on a day that was called closed, a check still goes down its group', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.close(TODAY, at('05:00'));
  assert.equal(afterWalkIn(kitchen, '07:00', '07:00'), kitchen.item('Line fridge').id);
});

test('opening a profile takes up a round only if nothing else is under way', () => {
  const kitchen = createKitchen({
    items: [...inGroup('Bar', ['Milk', 'Cream']), ...inGroup('Deli', ['Ham', 'Brie'])],
  });
  kitchen.read('Milk', at('07:00'));
  assert.equal(placeOnOpening(kitchen.agenda(at('07:05'))).itemId, kitchen.item('Cream').id);
  kitchen.read('Ham', at('07:10'));
  assert.deepEqual(placeOnOpening(kitchen.agenda(at('07:15'))), {});
});

test("a finished check's tally leaves the item box when the check ends", () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.readAll(at('07:00'));
  const place = { progressId: kitchen.day(at('07:00')).checks[0]!.id };
  const shown = (time: string) => !!progressAt(kitchen.agenda(at(time)), place);
  assert.deepEqual([shown('07:01'), shown('09:15')], [true, false]);
});

test('a check that has ended is not returned to', () => {
  assert.equal(afterWalkIn(createKitchen(fridgesAt('07:00')), '08:50', '09:15'), undefined);
});
