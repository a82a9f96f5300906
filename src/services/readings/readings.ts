import { chartedReadings } from '../../db/readings/chart';
import { findWithFails, withFails } from '../../db/readings/fails';
import { deletedReadings } from '../../db/readings/readings';
import { latestStored } from '../../db/readings/storingOrder';
import { countReadings, signedNames } from '../../db/readings/tallies';
import type { DeletionDetails } from '../../domain/journal/amendments';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Core } from '../core';
import { createReadingFeed } from './readingFeed';

/** What a user says afterwards about an entry. */
interface Amendment {
  profileId: string;
  about: string;
  by: string;
}

export const createReadings = ({ db, journal }: Core) => ({
  feed: (filter: ReadingFilter) => createReadingFeed(db, filter),

  latest: (profileId: string, count: number) =>
    db.run(async (sql) => withFails(sql, await latestStored(sql, profileId, count))),

  counts: (filter: ReadingFilter) => db.run((sql) => countReadings(sql, filter)),

  charted: (filter: ReadingFilter) => db.run((sql) => chartedReadings(sql, filter)),

  deleted: (filter: ReadingFilter) => db.run((sql) => deletedReadings(sql, filter)),

  signedNames: (profileId: string) => db.run((sql) => signedNames(sql, profileId)),

  find: (id: string) => db.run(async (sql) => (await findWithFails(sql, [id]))[0] ?? null),

  addNote: (note: Amendment & { text: string }) => journal.add({ kind: 'note', ...note }),

  remove: (deletion: Amendment & DeletionDetails) => journal.add({ kind: 'deletion', ...deletion }),
});
