import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { anyUnit, gridValue, holds } from '../../../test/support/property';
import {
  formatDifference,
  formatNumber,
  formatTemperature,
  isInRange,
  toGrid,
  toTypedDegrees,
} from './temperature';

test('the grid removes binary noise and nothing more', () => {
  assert.equal(toGrid(Math.fround(4.4), 'C'), 4400);
  assert.equal(toGrid(39.2, 'F'), 4000);
  assert.equal(toGrid(135, 'F'), 57_222);
  assert.equal(toGrid(5.001, 'C'), 5001);
  assert.ok(Object.is(toGrid(-0.0001, 'C'), 0));
});

test('each tenth of a degree Fahrenheit, sent by a probe as float32, lands on its own limit', () => {
  for (let tenths = -580; tenths <= 5720; tenths++) {
    const sent = Math.fround(((tenths / 10 - 32) * 5) / 9);
    assert.equal(toGrid(sent, 'C'), toGrid(tenths / 10, 'F'), String(tenths));
  }
});

test('a value is converted, then rounded once with halves away from zero, and is never minus zero', () => {
  assert.equal(formatTemperature(4350, 'C'), '4.4 °C');
  assert.equal(formatTemperature(-18_250, 'C'), '-18.3 °C');
  assert.equal(formatTemperature(-40, 'C'), '0.0 °C');
  assert.equal(formatTemperature(-17_800, 'F'), '0.0 °F');
  assert.equal(formatTemperature(4000, 'F'), '39.2 °F');
  assert.equal(formatTemperature(4049, 'F'), '39.3 °F');
});

test('what is shown is within half a step of the true value', () =>
  holds(
    fc.property(gridValue, anyUnit, (value, unit) => {
      const exact = unit === 'C' ? value / 1000 : (value / 1000) * 1.8 + 32;
      const text = formatNumber(value, unit);
      return /^(?!-0\.0)-?\d+\.\d$/.test(text) && Math.abs(Number(text) - exact) <= 0.05 + 1e-9;
    }),
  ));

test('a limit that is written out and typed back in does not move', () => {
  assert.equal(toTypedDegrees(57_222, 'F'), 135);
  holds(
    fc.property(gridValue, anyUnit, (value, unit) => toGrid(toTypedDegrees(value, unit), unit) === value),
  );
});

test('a tolerance is a difference, with no zero point', () => {
  assert.equal(formatDifference(200, 'F'), '0.36 °F');
  assert.equal(formatDifference(200, 'C'), '0.2 °C');
});

test('the ends of the range can be stored, and nothing past them', () => {
  assert.deepEqual(
    [-50.001, -50, 300, 300.1, NaN].map((c) => isInRange(toGrid(c, 'C'))),
    [false, true, true, false, false],
  );
});
