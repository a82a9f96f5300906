// A thermometer is checked against water. Its values are never adjusted: one that is off is doubted.
import { z } from 'zod';

import { byTime, entryKind } from '../journal/entry';
import { judge, type Limits } from '../basics/limits';
import { isSettled, seriesFields, sortTimeOf } from '../measuring/series';
import type { MilliC } from '../basics/temperature';
import { nameKey } from '../basics/text';
import { dayOf, type Day, type Stamp } from '../basics/time';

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
  location: z.string(),
  /** The water's true temperature. */
  expected: z.int(),
});
export type AccuracyPoint = z.infer<typeof accuracyEntry>;

export type Thermometer = Pick<AccuracyPoint, 'thermometerId' | 'thermometerName'>;

/** A thermometer without Bluetooth is known by its name. */
export const typedThermometer = (name: string): Thermometer => ({
  thermometerId: `typed:${nameKey(name)}`,
  thermometerName: name,
});

export interface AccuracyTest extends Thermometer, Stamp {
  id: string;
  profileId: string;
  by?: string;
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
      const { id, profileId, by, instant, offsetMin, thermometerId, thermometerName, source } = iced;
      const own = [iced, ...points.filter(({ about }) => about === id).sort(byTime)];
      return {
        ...{ id, profileId, by, instant, offsetMin, thermometerId, thermometerName },
        typed: source === 'manual',
        points: own,
        passed: own.every(isAccurate),
      };
    });
}

/** Each thermometer's last test, the most recent first. */
export const lastOfEach = (tests: readonly AccuracyTest[]): AccuracyTest[] =>
  tests
    .filter((test, at) => !tests.slice(at + 1).some((later) => later.thermometerId === test.thermometerId))
    .reverse();

export const dueDay = (test: AccuracyTest): Day => dayOf(test) + DAYS_BETWEEN_TESTS;

/** After a fail it is due at once. So it is after a test dated in the future, which would put off the next. */
export const isDue = (last: AccuracyTest, today: Day) =>
  !last.passed || today >= dueDay(last) || today < dayOf(last) - 1;
