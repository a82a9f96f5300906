import assert from 'node:assert/strict';
import { test } from 'node:test';

import { counted, nameKey, tidy } from './text';

test('names match whatever their case, spacing or way of writing an accent', () => {
  assert.equal(nameKey(' whole   MILK '), nameKey('Whole milk'));
  assert.equal(nameKey('Pâté'.normalize('NFD')), nameKey('Pâté'));
  assert.notEqual(nameKey('Pate'), nameKey('Pâté'));
});

test('names match whatever the kind of apostrophe, quote or dash', () => {
  assert.equal(nameKey('Joe’s Café'), nameKey("Joe's Café"));
  assert.equal(nameKey('4” pan – “top”'), nameKey('4" pan - "top"'));
  assert.ok(nameKey("Shepherd's pie").includes(nameKey('Shepherd’s')));
});

test('invisible characters go, and those that join an emoji stay', () => {
  assert.equal(tidy('Milk\u200b\u0000\ud800'), 'Milk');
  assert.equal(tidy('👩‍🍳'), '👩‍🍳');
});

test('counts read naturally', () => {
  assert.deepEqual(
    [0, 1, 1_204_000].map((count) => counted(count, 'reading')),
    ['0 readings', '1 reading', '1,204,000 readings'],
  );
});
