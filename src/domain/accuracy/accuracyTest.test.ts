import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { NOON } from '../../../test/support/builders';
import { anAccuracyPoint } from '../../../test/support/cooling';
import { displayIn } from '../../../test/support/language';
import { describePoints, describeStanding } from '../../language/accuracy';
import { toGrid } from '../basics/temperature';
import { DAY_MS, dayOf } from '../basics/time';
import { testsOf, isDue, lastOfEach, typedThermometer, type AccuracyPoint } from './accuracyTest';
import { firstPlan, readPlan } from './plan';

const PROFILE = randomUUID();
const point = (changes: Partial<AccuracyPoint> = {}) => anAccuracyPoint(PROFILE, changes);
const passes = (changes: Partial<AccuracyPoint>) => testsOf([point(changes)])[0]!.passed;
const TODAY = dayOf({ instant: NOON, offsetMin: 0 });

test('iced water passes within 1 °C, in either unit', () => {
  const inC = [-2, -1.001, -1, 0, 1, 1.001].map((degrees) => passes({ value: toGrid(degrees, 'C') }));
  const inF = [28.4, 30.1, 30.2, 32, 33.8, 33.9].map((degrees) => passes({ value: toGrid(degrees, 'F') }));
  assert.deepEqual(inC, [false, false, true, true, true, false]);
  assert.deepEqual(inF, inC);
});

test('a value that was not stable is no pass', () => {
  assert.equal(passes({ value: 0, doubts: ['unstable'] }), false);
});

test('boiling water is judged against the boiling point that was given, and can fail the check', () => {
  const iced = point();
  const withBoiling = (expected: number, value: number) =>
    testsOf([point({ about: iced.id, expected, value }), iced]);
  assert.equal(withBoiling(100_000, toGrid(210.2, 'F'))[0]!.passed, true);
  assert.equal(withBoiling(100_000, 95_000)[0]!.passed, false);
  const [high, ...others] = withBoiling(95_000, 94_600);
  assert.deepEqual([high!.passed, others], [true, []]);
  assert.equal(
    describePoints(high!, displayIn('en', 'C')),
    'Iced water: 0.2 °C · Boiling water at 95.0 °C: 94.6 °C',
  );
  assert.equal(
    describePoints(high!, displayIn('en', 'F')),
    'Iced water: 32.4 °F · Boiling water at 203.0 °F: 202.3 °F',
  );
});

test('a fail never reads like a pass', () => {
  assert.equal(
    describePoints(testsOf([point({ value: 1020 })])[0]!, displayIn('en', 'C')),
    'Iced water: 1.02 °C',
  );
});

test('a check is due again in 7 days, and at once after a fail', () => {
  const [passed] = testsOf([point()]);
  assert.deepEqual([isDue(passed!, TODAY + 6), isDue(passed!, TODAY + 7)], [false, true]);
  assert.ok(isDue(lastOfEach(testsOf([point({ value: -2000 })]))[0]!, TODAY));
  const display = displayIn('en');
  assert.equal(describeStanding(passed!, TODAY, display), 'Passed on 6 Jan 2027 · due 13 Jan 2027');
});

test('each thermometer stands on its own last check', () => {
  const typed = { ...typedThermometer('Red dial'), source: 'manual' as const };
  const last = lastOfEach(
    testsOf([
      point({ value: -2000 }),
      point({ instant: NOON + 1 }),
      point({ ...typed, instant: NOON + 2 }),
      point({ ...typed, ...typedThermometer('red  DIAL'), instant: NOON + 3, value: 3000 }),
    ]),
  );
  assert.deepEqual(
    last.map(({ typed, passed }) => ({ typed, passed })),
    [
      { typed: true, passed: false },
      { typed: false, passed: true },
    ],
  );
});

test('a fail in boiling water outlasts a pass in ice, stays due, and is offered again', () => {
  const iced = point();
  const failed = point({ about: iced.id, expected: 100_000, value: 96_500 });
  const last = lastOfEach(testsOf([iced, failed, point({ instant: NOON + DAY_MS })]));
  const display = displayIn('en');
  assert.equal(
    describeStanding(last[0]!, TODAY + 1, display),
    'Failed in boiling water on 6 Jan 2027 · due now',
  );
  assert.ok(firstPlan(last, 'C').boils);
});

test('a pass dated by a clock that ran ahead neither hides a later fail nor puts off the next check', () => {
  const ahead = point({ instant: NOON + 365 * DAY_MS });
  assert.ok(isDue(testsOf([ahead])[0]!, TODAY));
  assert.equal(lastOfEach(testsOf([ahead, point({ value: -2000, after: ahead.instant })]))[0]!.passed, false);
});

test('a plan starts from the boiling point last used, and refuses one that no kitchen has', () => {
  const iced = point();
  const after = (value: number) =>
    firstPlan(lastOfEach(testsOf([iced, point({ about: iced.id, expected: 95_000, value })])), 'F');
  assert.ok(after(92_000).boils, 'a thermometer that failed in boiling water is offered it again');
  const form = after(95_000);
  assert.deepEqual(readPlan(form, 'F').plan, {});
  assert.deepEqual(readPlan({ ...form, boils: true }, 'F').plan, { boilingAt: 95_000 });
  for (const boilingAt of ['', '100', 'hot']) {
    const { plan, problems } = readPlan({ ...form, boils: true, boilingAt }, 'F');
    assert.deepEqual([plan, problems.boilingAt], [null, { low: 176, high: 221, unit: '°F' }]);
  }
});

test('a thermometer without Bluetooth must be named', () => {
  assert.equal(readPlan(firstPlan([], 'C', ' '), 'C').problems.name?.code, 'empty');
  assert.deepEqual(readPlan(firstPlan([], 'C', ' Red  dial '), 'C').plan, { typedName: 'Red dial' });
});
