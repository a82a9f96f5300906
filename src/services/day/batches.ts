import { countFinishedBatches, findBatch, finishedBatches, olderFailedBatches } from '../../db/day/batches';
import type { Sql } from '../../db/database';
import { readKitchenClock } from '../../db/day/days';
import { UserError } from '../../domain/basics/errors';
import { batchOf, type Batch } from '../../domain/cooling/batch';
import type { DeletionDetails } from '../../domain/journal/amendments';
import type { EndReason } from '../../domain/cooling/entries';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Stamp } from '../../domain/basics/time';
import type { Core } from '../core';

const about = ({ id, start, latest }: Batch) => ({ profileId: start.profileId, about: id, after: latest });

/** Cooling batches, apart from measuring them. */
export function createBatches({ db, journal, watchClock }: Core) {
  const read = <Found>(job: (sql: Sql, now: Stamp) => Promise<Found>) =>
    db.run(async (sql) => job(sql, await watchClock(sql)));
  /** With its deadlines as the kitchen's clock will read. */
  const find = (id: string) =>
    read(async (sql, now) => {
      const batch = await findBatch(sql, id, now);
      if (!batch) return null;
      const inKitchen = await readKitchenClock(sql, batch.start.profileId);
      return batchOf(batch.start, batch.entries, inKitchen(now));
    });

  return {
    find,

    finished: (filter: ReadingFilter, most: number) =>
      read((sql, now) => finishedBatches(sql, filter, now, most)),

    counts: (filter: ReadingFilter) => read((sql, now) => countFinishedBatches(sql, filter, now)),

    olderFails: (profileId: string, most: number) =>
      read((sql, now) => olderFailedBatches(sql, profileId, now, most)),

    async end(id: string, by: string, why: { reasonCode: EndReason } | { reason: string }) {
      const batch = await find(id);
      if (!batch) throw new UserError('profileDeleted');
      await journal.add({ kind: 'batchEnd', ...about(batch), by, ...why });
    },

    deleteMeasurement: (batch: Batch, measurementId: string, details: DeletionDetails) =>
      journal.add({ kind: 'measurementDeletion', ...about(batch), measurementId, ...details }),
  };
}
