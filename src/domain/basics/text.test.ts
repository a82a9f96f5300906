import assert from 'node:assert/strict';
import { test } from 'node:test';

import { counted, nameKey, shortLabel, tidy } from './text';
import * as fc from 'fast-check';
import { holds } from '../../../test/support/property';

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

test('keeps twelve characters as a person counts them', () => {
  assert.equal(shortLabel('Milk'), 'Milk');
  assert.equal(shortLabel('Tuna mayonnaise'), 'Tuna mayonna');
  assert.equal(shortLabel('Chicken sou🍲p'), 'Chicken sou🍲');
  assert.equal(shortLabel('Crème brûlée tart'.normalize('NFD')).normalize(), 'Crème brûlée');
});

test('never cuts inside a character', () => {
  const character = fc.constantFrom('a', ' ', 'e\u0301', '鶏', '👩‍🍳', '🇫🇷', 'कि', '한');
  holds(
    fc.property(
      fc.array(character, { maxLength: 30 }),
      (parts) => shortLabel(parts.join('')) === parts.slice(0, 12).join(''),
    ),
  );
});
