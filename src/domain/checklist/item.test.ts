import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { RANGE_HIGH, RANGE_LOW, UNITS } from '../temperature';
import { checkItemEntry } from './form';
import { checkItem, inUnit, typedItem } from './item';
import { lookalikeLabels, soleUnit } from './summary';

test('switching the unit converts the limits, and switching back gives what was typed', () => {
  const typed = { label: 'Gravy', low: '135', high: '572', unit: 'F' } as const;
  assert.deepEqual(inUnit(typed, 'C'), { label: 'Gravy', low: '57.222', high: '300', unit: 'C' });
  assert.deepEqual(inUnit(inUnit(typed, 'C'), 'F'), typed);
});

test('switching the unit leaves unfinished text alone', () => {
  const { low, high } = inUnit({ label: '', low: '-', high: '', unit: 'C' }, 'F');
  assert.deepEqual([low, high], ['-', '']);
});

test('a limit that is not retyped never moves, through any switches of unit and saves', () => {
  const limit = fc.integer({ min: RANGE_LOW, max: RANGE_HIGH });
  const unit = fc.constantFrom(...UNITS);
  fc.assert(
    fc.property(limit, limit, unit, fc.array(unit), (one, other, first, switches) => {
      fc.pre(one !== other);
      const item = { label: 'Gravy', low: Math.min(one, other), high: Math.max(one, other), unit: first };
      const saved = checkItem(switches.reduce(inUnit, typedItem(item))).item;
      assert.deepEqual(saved, { ...item, unit: switches.at(-1) ?? first });
    }),
    { seed: 5, numRuns: 3000 },
  );
});

const MILK = { id: 'milk', label: 'Milk', low: 0, high: 5000, unit: 'C' } as const;

test('the editor refuses the label of another item, but not an item its own', () => {
  const typed = { ...typedItem(MILK), label: ' MILK' };
  const { entry, faults } = checkItemEntry([MILK], 'new', typed);
  assert.deepEqual([entry, faults.label], [undefined, 'This is already in the list']);
  assert.deepEqual(checkItemEntry([MILK], MILK.id, typed).entry, { ...MILK, label: 'MILK' });
});

test('a file that mixes units has no unit to switch the app to', () => {
  assert.equal(soleUnit([{ ...MILK, unit: 'F' }, MILK]), undefined);
});

test('labels that share their first twelve characters are pointed out', () => {
  const labels = ['Chicken breast raw', 'Chicken soup', 'chicken breast cooked', 'Chicken sou🍲'];
  assert.deepEqual(lookalikeLabels(labels.map((label) => ({ label }))), [
    ['Chicken breast raw', 'chicken breast cooked'],
  ]);
});
