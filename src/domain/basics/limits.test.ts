import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { english } from '../../../test/support/language';
import { anyUnit, gridValue, holds } from '../../../test/support/property';
import { describeBreach, describeLimits } from '../../language/common';
import { formatAgainst, judge } from './limits';
import { toGrid, type Unit } from './temperature';

const CHILLED = { low: 0, high: 5000 };

test('both limits pass, and a thousandth past either fails', () => {
  assert.deepEqual(
    [-1, 0, 5000, 5001].map((value) => judge(value, CHILLED)),
    ['F', 'P', 'P', 'F'],
  );
});

test('an alert says which way and by how much', () => {
  assert.equal(describeBreach(9200, CHILLED, 'C', english)?.alert, 'Too warm: 4.2 °C above the limit');
  assert.equal(describeBreach(-1000, CHILLED, 'F', english)?.alert, 'Too cold: 1.8 °F below the limit');
  assert.equal(describeBreach(5000, CHILLED, 'C', english), null);
});

test('a narrow fail gets the fewest decimals that tell it from its limit', () => {
  assert.equal(describeBreach(5020, CHILLED, 'C', english)?.comparison, '5.02 °C is above 5.00 °C');
  assert.equal(describeBreach(5001, CHILLED, 'C', english)?.alert, 'Too warm: 0.001 °C above the limit');
  assert.equal(formatAgainst(57_200, { low: 57_222, high: 300_000 }, 'F'), '134.96 °F');
  assert.equal(formatAgainst(4980, CHILLED, 'C'), '5.0 °C');
});

test('a fail never prints as inside its limit, however close', () =>
  holds(
    fc.property(
      gridValue,
      fc.integer({ min: 1, max: 120 }),
      fc.boolean(),
      anyUnit,
      (limit, gap, above, unit) => {
        const breach = above
          ? describeBreach(limit + gap, { low: limit - 1, high: limit }, unit, english)
          : describeBreach(limit - gap, { low: limit, high: limit + 1 }, unit, english);
        const [value, shownLimit] = breach!.comparison.match(/-?\d+\.\d+/g)!.map(Number) as [number, number];
        return above ? value > shownLimit : value < shownLimit;
      },
    ),
  ));

test('a limit at the end of the range reads as one-sided', () => {
  assert.equal(describeLimits(CHILLED, 'C', english), '0.0 to 5.0 °C');
  assert.equal(describeLimits({ low: -50_000, high: 5000 }, 'C', english), '5.0 °C or below');
  assert.equal(describeLimits({ low: 57_222, high: 300_000 }, 'F', english), '135.0 °F or above');
});

test('a limit that is not exact in the shown unit is followed by the figure as typed', () => {
  assert.equal(describeLimits({ low: 57_222, high: 300_000 }, 'C', english), '57.2 °C (135 °F) or above');
  assert.equal(describeLimits({ low: 556, high: 5000 }, 'C', english), '0.6 to 5.0 °C (33 to 41 °F)');
  assert.equal(describeLimits({ low: -50_000, high: 4400 }, 'F', english), '39.9 °F (4.4 °C) or below');
  assert.equal(describeLimits(CHILLED, 'F', english), '32.0 to 41.0 °F');
  assert.equal(describeLimits({ low: 0, high: 4250 }, 'C', english), '0.00 to 4.25 °C');
});

test('the last figure given for a limit is the limit itself, so typing it passes', () =>
  holds(
    fc.property(fc.integer({ min: -49_999, max: 299_999 }), anyUnit, (low, unit) => {
      const [, figure, typedIn] = /(-?[\d.]+) °(.)\)? or above$/.exec(
        describeLimits({ low, high: 300_000 }, unit, english),
      )!;
      return toGrid(Number(figure), typedIn as Unit) === low;
    }),
  ));
