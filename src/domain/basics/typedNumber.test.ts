import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { gridValue, holds } from '../../../test/support/property';
import { parseTypedNumber } from './typedNumber';

test('reads numbers as people type them', () => {
  const typed = ['3,5', ' 3.5 ', '-18', '−18', '- 18', '+4', '.5', '4.', '－１８．５', '-0'];
  assert.deepEqual(typed.map(parseTypedNumber), [3.5, 3.5, -18, -18, -18, 4, 0.5, 4, -18.5, 0]);
});

test('reads the digits of any script, and the marks that right-to-left keyboards add', () => {
  assert.deepEqual(['۳٫۵', '٣٫٥', '३.५', '๓,๕', '𝟥.𝟧'].map(parseTypedNumber), [3.5, 3.5, 3.5, 3.5, 3.5]);
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
    const text = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(-98765.432);
    if (numberingSystem !== 'hanidec') assert.equal(parseTypedNumber(text), -98765.432, numberingSystem);
  }
});

test('refuses whatever is not plainly one number', () => {
  for (const text of [
    '',
    ' ',
    '-',
    '.',
    '1e2',
    '4.5.1',
    '4,5.1',
    '4 5',
    '0x10',
    'Infinity',
    '4°C',
    '--4',
    '4²',
    '9'.repeat(400),
  ]) {
    assert.equal(parseTypedNumber(text), null, text);
  }
});

test('a comma and a point give the same number', () =>
  holds(
    fc.property(gridValue, (value) => {
      const text = (value / 1000).toFixed(3);
      return (
        parseTypedNumber(text) === value / 1000 && parseTypedNumber(text.replace('.', ',')) === value / 1000
      );
    }),
  ));
