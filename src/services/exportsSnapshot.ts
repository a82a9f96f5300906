import type { Database } from '../db/database';
import { pageToExport } from '../db/exports';
import { lastSeq } from '../db/journal';
import { loadProfile } from '../db/wholeProfiles';
import { countReadings } from '../db/tallies';
import type { ExportedReading } from '../domain/export/record';
import type { ReadingFilter } from '../domain/reading';

/** Each page is one turn in the database's queue, and so the longest that a store can be kept waiting. */
export const PAGE_SIZE = 500;

export interface Watch {
  onProgress?(done: number, total: number): void;
  signal?: AbortSignal;
}

class DeletedMeanwhile extends Error {
  constructor() {
    super('Readings were deleted meanwhile.');
  }
}

/** A filter's readings as they are at one moment, without holding the database for longer than a page. */
async function takeSnapshot(db: Database, filter: ReadingFilter, { onProgress, signal }: Watch = {}) {
  const { profile, counts, newestSeq } = await db.run(async (sql) => ({
    profile: await loadProfile(sql, filter.profileId),
    counts: await countReadings(sql, filter),
    newestSeq: await lastSeq(sql),
  }));
  if (!profile) throw new Error('This profile has been deleted.');

  async function* pages(): AsyncGenerator<ExportedReading[]> {
    let last: ExportedReading | undefined;
    for (let done = 0; done < counts.total;) {
      // SQLite works off the JavaScript thread, so touches and samples are served during this wait.
      const page = await db.run((sql) => pageToExport(sql, filter, PAGE_SIZE, last));
      if (signal?.aborted) throw new Error('The export was stopped.');
      last = page.at(-1);
      if (!last) throw new DeletedMeanwhile();
      const readings = page.filter(({ seq }) => seq <= newestSeq);
      yield readings;
      done += readings.length;
      onProgress?.(done, counts.total);
    }
  }

  return { profile, counts, pages };
}

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

const MOST_TRIES = 3;

/** A reading that is deleted before its page is read would leave the rows short of the counts, so start again. */
export async function withSnapshot<Made>(
  db: Database,
  filter: ReadingFilter,
  watch: Watch | undefined,
  make: (snapshot: Snapshot) => Promise<Made>,
): Promise<Made> {
  for (let tries = 1; ; tries++) {
    try {
      const snapshot = await takeSnapshot(db, filter, watch);
      if (snapshot.counts.total === 0) throw new Error('No readings to send.');
      return await make(snapshot);
    } catch (error) {
      if (!(error instanceof DeletedMeanwhile) || tries === MOST_TRIES) throw error;
    }
  }
}
