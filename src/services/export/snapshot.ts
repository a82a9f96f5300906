import { batchesMatching } from '../../db/day/batches';
import { lastSeq } from '../../db/journal/journal';
import { contentsOf, type PageReader } from '../../db/readings/exports';
import { UserError } from '../../domain/basics/errors';
import { messageOf } from '../../domain/basics/text';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import type { Core } from '../core';

/** Each page is one turn in the database's queue, and so the longest that a store can be kept waiting. */
export const PAGE_SIZE = 500;

export interface Watch {
  onProgress?(done: number, total: number): void;
  signal?: AbortSignal;
}

export function stopIfAsked({ signal }: Watch) {
  if (signal?.aborted) throw new Error('stopped');
}

/** A filter's readings as they are at one moment, without holding the database for longer than a page. */
async function takeSnapshot({ db, clock }: Core, filter: ReadingFilter, watch: Watch) {
  const { newestSeq, ...contents } = await db.run(async (sql) => ({
    ...(await contentsOf(sql, filter, clock.now())),
    batches: (await batchesMatching(sql, filter, clock.now())).reverse(),
    newestSeq: await lastSeq(sql),
  }));
  const { total } = contents.counts;

  async function* pages<Row>(read: PageReader<Row>): AsyncGenerator<Row[]> {
    let after: ReadingCursor | undefined;
    for (let done = 0; done < total;) {
      // SQLite works off the JavaScript thread, so touches and samples are served during this wait.
      const { rows, last } = await db.run((sql) => read(sql, filter, PAGE_SIZE, after));
      stopIfAsked(watch);
      if (!last) throw new UserError('deletedMeanwhile');
      after = last;
      const readings = rows.filter(({ seq }) => seq <= newestSeq);
      yield readings;
      done += readings.length;
      watch.onProgress?.(done, total);
    }
  }

  return { ...contents, pages };
}

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

const MOST_TRIES = 3;

/** A reading that is deleted before its page is read would leave the rows short of the counts, so start again. */
export async function withSnapshot<Made>(
  core: Core,
  filter: ReadingFilter,
  watch: Watch,
  make: (snapshot: Snapshot) => Promise<Made>,
): Promise<Made> {
  for (let tries = 1; ; tries++) {
    try {
      return await make(await takeSnapshot(core, filter, watch));
    } catch (error) {
      if (messageOf(error) !== 'deletedMeanwhile' || tries === MOST_TRIES) throw error;
    }
  }
}
