import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, createKitchen, fridgesAt, TODAY } from '../../../test/support/dayFacts';
import { checkAt, placeAfterReading, placeOnReturn } from './place';

function afterWalkIn(kitchen: ReturnType<typeof createKitchen>, taken: string, now: string) {
  const { id } = kitchen.read('Walk-in', at(taken));
  const item = kitchen.item('Walk-in');
  const agenda = kitchen.agenda(at(taken));
  const place = placeAfterReading(agenda.profile.items, agenda, { itemId: item.id }, { id, item });
  return placeOnReturn(kitchen.agenda(at(now)), place).itemId;
}

test('on a day that was called closed, a check still goes down its group', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.close(TODAY, at('05:00'));
  assert.equal(afterWalkIn(kitchen, '07:00', '07:00'), kitchen.item('Line fridge').id);
});

test('a second walk, after the check is done, goes down the group again', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.readAll(at('07:00'));
  assert.equal(afterWalkIn(kitchen, '07:20', '07:20'), kitchen.item('Line fridge').id);
});

test('a finished check leaves the item box when the check ends', () => {
  const kitchen = createKitchen(fridgesAt('07:00'));
  kitchen.readAll(at('07:00'));
  const place = { checkId: kitchen.day(at('07:00')).checks[0]!.id };
  const shown = (time: string) => !!checkAt(kitchen.agenda(at(time)), place);
  assert.deepEqual([shown('07:01'), shown('09:15')], [true, false]);
});

test('a check that has ended is not returned to', () => {
  assert.equal(afterWalkIn(createKitchen(fridgesAt('07:00')), '08:50', '19:00'), undefined);
});
