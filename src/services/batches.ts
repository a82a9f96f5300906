import {
  batchesMatching,
  countFinishedBatches,
  findBatch,
  finishedBatches,
  olderFailedBatches,
} from '../db/batches';
import type { Batch } from '../domain/cooling/batch';
import type { ReadingFilter } from '../domain/reading';
import type { Day } from '../domain/time';
import type { Core } from './core';

/** Cooling batches, apart from measuring them. */
export const createBatches = ({ db, clock, journal }: Core) => ({
  find: (id: string) => db.run((sql) => findBatch(sql, id, clock.now())),

  startedOn: (profileId: string, day: Day) =>
    db.run((sql) => batchesMatching(sql, { profileId, fromDay: day, toDay: day }, clock.now())),

  finished: (filter: ReadingFilter, most: number) =>
    db.run((sql) => finishedBatches(sql, filter, clock.now(), most)),

  counts: (filter: ReadingFilter) => db.run((sql) => countFinishedBatches(sql, filter, clock.now())),

  olderFails: (profileId: string, most: number) =>
    db.run((sql) => olderFailedBatches(sql, profileId, clock.now(), most)),

  end: ({ id, start, latest }: Batch, by: string, reason: string) =>
    journal.add({ kind: 'batchEnd', profileId: start.profileId, about: id, after: latest, by, reason }),
});
