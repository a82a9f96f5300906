import type { Sql } from '../../db/database';
import { batchesMatching } from '../../db/day/batches';
import { lastSeq } from '../../db/journal/journal';
import { contentsOf } from '../../db/readings/exports';
import { UserError } from '../../domain/basics/errors';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import { watched, type Watch } from '../backup/file/watch';
import type { Core } from '../core';

/** Each page is one turn in the database's queue, and so the longest that a store can be kept waiting. */
export const PAGE_SIZE = 500;

type PageReader<Row> = (
  sql: Sql,
  filter: ReadingFilter,
  size: number,
  after?: ReadingCursor,
) => Promise<(Row & ReadingCursor & { seq: number })[]>;

/** A filter's readings as they are at one moment, without holding the database for longer than a page. */
export async function takeSnapshot({ db, clock }: Core, filter: ReadingFilter, watch: Watch) {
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
      const rows = await db.run((sql) => read(sql, filter, PAGE_SIZE, after));
      after = rows.at(-1);
      // The rows have run out short of the counts that the heading gives.
      if (!after) throw new UserError('deletedMeanwhile');
      const readings = rows.filter(({ seq }) => seq <= newestSeq);
      yield readings;
      done += readings.length;
    }
  }

  return { ...contents, pages: <Row>(read: PageReader<Row>) => watched(pages(read), total, watch) };
}

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;
