import { accuracyTestsBetween, lastAccuracyTest } from '../../db/day/accuracy';
import type { Day } from '../../domain/basics/time';
import type { Core } from '../core';

/** Checks of a thermometer's accuracy, apart from making them. */
export const createAccuracy = ({ db }: Core) => ({
  madeOn: (profileId: string, day: Day) => db.run((sql) => accuracyTestsBetween(sql, profileId, day, day)),

  last: async (profileId: string, probeId: string | null) =>
    (await db.run((sql) => lastAccuracyTest(sql, profileId, probeId))) ?? null,
});
