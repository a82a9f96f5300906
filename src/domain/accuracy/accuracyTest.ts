// An accuracy test tries a thermometer in water. Screens call it an accuracy check. No value is ever adjusted.
import { z } from 'zod';

import { byTime, entryKind, shortText } from '../journal/entry';
import { judge, type Limits } from '../basics/limits';
import { isSettled, seriesFields, sortTimeOf } from '../measuring/series';
import { milliC } from '../profile/profile';
import type { MilliC } from '../basics/temperature';
import { nameKey } from '../basics/text';
import { dayOf, type Day } from '../basics/time';

export const ICED_WATER: MilliC = 0;
export const BOILING_AT_SEA_LEVEL: MilliC = 100_000;
export const ACCURATE_WITHIN: MilliC = 1000;
const DAYS_BETWEEN_TESTS = 7;

/** One value in water. A test begins in iced water, and its value in boiling water is about that entry. */
export const accuracyEntry = entryKind('accuracy', {
  ...seriesFields,
  /** The same on every phone: see `probeIdentity` and `typedThermometer`. */
  thermometerId: z.string(),
  thermometerName: z.string(),
  location: shortText,
  /** The water's true temperature. */
  expected: milliC,
});
export type AccuracyPoint = z.infer<typeof accuracyEntry>;

export type Thermometer = Pick<AccuracyPoint, 'thermometerId' | 'thermometerName'>;

/** A thermometer without Bluetooth is known by its name. */
export const typedThermometer = (name: string): Thermometer => ({
  thermometerId: `typed:${nameKey(name)}`,
  thermometerName: name,
});

/** Its id, time and thermometer are those of its value in iced water. */
export interface AccuracyTest extends AccuracyPoint {
  typed: boolean;
  /** Iced water first. */
  points: AccuracyPoint[];
  passed: boolean;
}

export const limitsAround = (expected: MilliC): Limits => ({
  low: expected - ACCURATE_WITHIN,
  high: expected + ACCURATE_WITHIN,
});

/** A value that was still moving may only have been passing through the right figure. */
export const isAccurate = (point: Pick<AccuracyPoint, 'value' | 'expected' | 'doubts'>) =>
  isSettled(point) && judge(point.value, limitsAround(point.expected)) === 'P';

/** The tests that these entries make up, in the order in which they were made. */
export function testsOf(points: readonly AccuracyPoint[]): AccuracyTest[] {
  return points
    .filter(({ about }) => about === undefined)
    .sort((a, b) => sortTimeOf(a) - sortTimeOf(b) || (a.after ?? 0) - (b.after ?? 0) || byTime(a, b))
    .map((iced) => {
      const own = [iced, ...points.filter(({ about }) => about === iced.id).sort(byTime)];
      return { ...iced, typed: iced.source === 'manual', points: own, passed: own.every(isAccurate) };
    });
}

/** A thermometer's last test, with what its earlier tests still count for. */
export interface LastTest extends AccuracyTest {
  /** Its latest value in boiling water, which may be from an earlier test. */
  boiling?: AccuracyPoint;
  /** A fail stands until the thermometer passes in the same water. */
  failedIn?: AccuracyPoint;
}

/** One for each thermometer, the most recent first. The tests are oldest first. */
export function lastOfEach(tests: readonly AccuracyTest[]): LastTest[] {
  const last = new Map<string, LastTest>();
  for (const test of tests) {
    const [iced, boiling = last.get(test.thermometerId)?.boiling] = test.points;
    const failedIn = [boiling, iced].find((point) => point && !isAccurate(point));
    last.delete(test.thermometerId);
    last.set(test.thermometerId, { ...test, boiling, failedIn });
  }
  return [...last.values()].reverse();
}

export const dueDay = (test: AccuracyTest): Day => dayOf(test) + DAYS_BETWEEN_TESTS;

/** After a fail it is due at once. So it is after a test dated in the future, which would put off the next. */
export const isDue = (last: LastTest, today: Day) =>
  !!last.failedIn || today >= dueDay(last) || today < dayOf(last) - 1;
