import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { holds } from '../../../test/support/property';
import { slowProbeRates } from '../../../test/support/slowProbe';
import { addSample, creepTowardLimit, isStable, type Sample } from './stability';

const RULE = { windowS: 3, tolerance: 200 };
const CHILLED = { low: 0, high: 5000 };

const runOf = (values: number[], everyMs = 1000) =>
  values.reduce<Sample[]>((run, value, index) => addSample(run, { value, at: index * everyMs }), []);

test('stable means within the tolerance of the latest sample', () => {
  assert.equal(isStable(runOf([4000, 4200, 4000, 4200]), RULE), true);
  assert.equal(isStable(runOf([3800, 4000, 4100, 4200]), RULE), false);
  assert.equal(isStable(runOf([20_000, 4000, 4000, 4000, 4000]), RULE), true);
});

test('the samples must span the whole window', () => {
  assert.equal(isStable([], RULE), false);
  assert.equal(isStable(runOf([4000, 4000, 4000]), RULE), false);
  assert.equal(isStable(runOf([4000, 4000, 4000, 4000]), RULE), true);
  assert.equal(isStable(runOf([9000, 4000, 4000, 4000, 4000], 990), RULE), false);
});

test('a short window reaches back for three samples', () => {
  const short = { ...RULE, windowS: 1 };
  assert.equal(isStable(runOf([4000, 4000]), short), false);
  assert.equal(isStable(runOf([9000, 4000, 4000]), short), false);
  assert.equal(isStable(runOf([4000, 4000, 4000]), short), true);
});

test('a gap restarts the window', () => {
  const run = runOf([4000, 4000, 4000, 4000]);
  assert.equal(isStable(addSample(run, { value: 4000, at: 5500 }), RULE), true);
  assert.equal(isStable(addSample(run, { value: 4000, at: 5501 }), RULE), false);
});

test('a steady probe becomes stable under any window, and one stray sample inside it undoes that', () =>
  holds(
    fc.property(
      fc.integer({ min: 1, max: 30 }),
      fc.integer({ min: 200, max: 2500 }),
      fc.nat(),
      (windowS, everyMs, pick) => {
        const rule = { ...RULE, windowS };
        const values = Array<number>(Math.ceil(36_000 / everyMs)).fill(4000);
        const steady = isStable(runOf(values, everyMs), rule);
        values[values.length - 1 - (pick % Math.ceil((windowS * 1000) / everyMs))] = 4201;
        return steady && !isStable(runOf(values, everyMs), rule);
      },
    ),
  ));

test('a pass that is on course to cross a limit is creeping', () => {
  assert.equal(creepTowardLimit(runOf([4720, 4790, 4850, 4900]), RULE, CHILLED), 'rising');
  assert.equal(creepTowardLimit(runOf([280, 210, 150, 100]), RULE, CHILLED), 'falling');
  assert.equal(creepTowardLimit(runOf([2720, 2790, 2850, 2900]), RULE, CHILLED), null);
  assert.equal(creepTowardLimit(runOf([5000, 5000, 5000, 5000]), RULE, CHILLED), null);
});

test('a slow probe seldom passes bad food unwarned, and seldom nags about good food', () => {
  const { unguarded, unwarnedPasses, needlessWarnings } = slowProbeRates(300);
  assert.ok(unguarded > 0.5, 'without the guard the simulation must show the danger');
  assert.ok(unwarnedPasses < 0.05, String(unwarnedPasses));
  assert.ok(needlessWarnings < 0.01, String(needlessWarnings));
});
