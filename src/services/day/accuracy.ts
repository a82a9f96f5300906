import { accuracyTestsBetween, lastAccuracyTest } from '../../db/day/accuracy';
import type { Day } from '../../domain/basics/time';
import type { Core } from '../core';

/** Reads the accuracy tests that Measure has stored. */
export const createAccuracy = ({ db }: Core) => ({
  madeOn: (profileId: string, day: Day) => db.run((sql) => accuracyTestsBetween(sql, profileId, day, day)),

  last: async (profileId: string, probeId: string | null) =>
    (await db.run((sql) => lastAccuracyTest(sql, profileId, probeId))) ?? null,
});
