import { countFinishedBatches, findBatch, finishedBatches, olderFailedBatches } from '../../db/day/batches';
import type { Sql } from '../../db/database';
import { readKitchenClock } from '../../db/day/days';
import { UserError } from '../../domain/basics/errors';
import { batchOf, hasWrongClock, isRunning, type Batch } from '../../domain/cooling/batch';
import type { DeletionDetails } from '../../domain/journal/amendments';
import type { EndReason } from '../../domain/cooling/entries';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Stamp } from '../../domain/basics/time';
import type { Core } from '../core';

const about = ({ id, start, latest }: Batch) => ({ profileId: start.profileId, about: id, after: latest });

/** Cooling batches, apart from measuring them. */
export function createBatches({ db, clock, journal, serverClock, watchClock }: Core) {
  const read = <Found>(job: (sql: Sql, now: Stamp) => Promise<Found>) =>
    db.run(async (sql) => job(sql, await watchClock(sql)));

  /** With its deadlines as the kitchen's clock will read. */
  const find = (id: string) =>
    read(async (sql, now) => {
      const batch = await findBatch(sql, id, now);
      if (!batch) throw new UserError('profileDeleted');
      const inKitchen = await readKitchenClock(sql, batch.start.profileId);
      return batchOf(batch.start, batch.entries, inKitchen(now));
    });

  /** A note from a fast clock would show every other phone that the deadline has passed. */
  function refuseIfClockIsFast({ start, entries, timedFrom }: Batch) {
    const now = clock.now();
    const instant = serverClock.timeAt(now.instant);
    if (instant >= now.instant || hasWrongClock(timedFrom)) return;
    if (isRunning(batchOf(start, entries, { ...now, instant }))) throw new UserError('batchStillCooling');
  }

  return {
    find,

    finished: (filter: ReadingFilter, most: number) =>
      read((sql, now) => finishedBatches(sql, filter, now, most)),

    counts: (filter: ReadingFilter) => read((sql, now) => countFinishedBatches(sql, filter, now)),

    olderFails: (profileId: string, most: number) =>
      read((sql, now) => olderFailedBatches(sql, profileId, now, most)),

    async addNote({ about: id, by, text }: { about: string; by: string; text: string }) {
      const batch = await find(id);
      refuseIfClockIsFast(batch);
      await journal.add({ kind: 'note', ...about(batch), by, text });
    },

    end: async (id: string, by: string, why: { reasonCode: EndReason } | { reason: string }) =>
      journal.add({ kind: 'batchEnd', ...about(await find(id)), by, ...why }),

    deleteMeasurement: (batch: Batch, measurementId: string, details: DeletionDetails) =>
      journal.add({ kind: 'measurementDeletion', ...about(batch), measurementId, ...details }),
  };
}
