import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, createKitchen, DISPLAY, fridgesAt, retiming, TODAY } from '../../../test/support/dayFacts';
import { DAY_MS } from '../basics/time';
import { describeKitchenTime } from '../../language/day';
import { kitchenClock } from './zones';

const CHICAGO = -360;

function inChicago() {
  const kitchen = createKitchen(fridgesAt('07:00', '12:00', '22:00'), at('00:00', TODAY - 7, CHICAGO));
  kitchen.setZone('America/Chicago', at('07:00', TODAY - 7, CHICAGO));
  return kitchen;
}

test('seen from London at 09:35, a Chicago kitchen has nothing overdue, also after a reading from there', () => {
  const kitchen = inChicago();
  kitchen.readAll(at('07:05'));
  kitchen.setZone('Europe/London', at('07:05'));
  assert.deepEqual(kitchen.states(at('09:35')), ['later', 'later', 'later']);
  assert.equal(describeKitchenTime(kitchen.agenda(at('09:35')), DISPLAY), 'Kitchen time 03:35');
  assert.equal(describeKitchenTime(kitchen.agenda(at('03:35', TODAY, CHICAGO)), DISPLAY), undefined);
});

test("readings, edits and Closed from another zone are judged by the kitchen's clock", () => {
  const kitchen = inChicago();
  kitchen.readAll(at('13:05'));
  kitchen.edit(at('14:00'), retiming('07:00', '11:00', '22:00'));
  kitchen.close(TODAY, at('01:00', TODAY + 1));
  assert.deepEqual(kitchen.states(at('12:00', TODAY + 1)), ['done', 'missed', 'closed']);
});

test('a zone that is chosen later leaves the checks before it as they were', () => {
  const kitchen = inChicago();
  kitchen.readAll(at('07:00', TODAY - 1, CHICAGO));
  kitchen.setZone('Europe/London', at('05:00'), true);
  assert.equal(kitchen.states(at('09:35'), TODAY - 1)[0], 'done');
  assert.deepEqual(kitchen.states(at('07:35')), ['overdue', 'later', 'later']);
});

test("the kitchen's clock changes at its own moment, and an unknown zone changes nothing", () => {
  const [chicago, unknown] = [inChicago(), createKitchen()];
  unknown.setZone('Nowhere/Town', at('00:00'));
  const forward = Date.UTC(2027, 2, 14) / DAY_MS;
  const offsets = ({ facts }: typeof chicago) =>
    ['07:59', '08:00'].map((time) => kitchenClock(facts.zones)(at(time, forward)).offsetMin);
  assert.deepEqual(offsets(chicago), [-360, -300]);
  assert.deepEqual(offsets(unknown), [0, 0]);
});
