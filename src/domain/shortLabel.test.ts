import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { holds } from '../../test/support/property';
import { shortLabel } from './shortLabel';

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
