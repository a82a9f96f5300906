import type { Database, Sql } from '../../db/database';
import { withFails } from '../../db/readings/listedReadings';
import {
  instantsChangedAfter,
  journalMark,
  readingsAt,
  regroupedAfter,
  type JournalMark,
} from '../../db/readings/readingChanges';
import { pageOfReadings } from '../../db/readings/readings';
import { countsByDay } from '../../db/readings/tallies';
import { extremesOf } from '../../domain/basics/plot';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import type { ListedReading } from '../../domain/readings/rowWords';
import { dayOf } from '../../domain/basics/time';

const PAGE = 60;

/** After a restore, starting again is quicker than looking at each new entry. */
const MOST_PATCHED = 500;

interface Loaded {
  readings: ListedReading[];
  /** The last reading that was paged in, or null when there is none beyond it. */
  through: ReadingCursor | null;
  /** The state of the journal that they reflect. */
  mark: JournalMark;
}

const newestFirst = (a: ReadingCursor, b: ReadingCursor) =>
  b.instant - a.instant || b.ordinal - a.ordinal || Number(b.id > a.id) - Number(b.id < a.id);

/** A filter's readings as far as they have been scrolled. After a change, only the rows it touched are read again. */
export function createReadingFeed(db: Database, filter: ReadingFilter) {
  let loaded: Loaded | undefined;
  let wanted = PAGE;

  async function pageIn(
    sql: Sql,
    before: ListedReading[],
    mark: JournalMark,
    after?: ReadingCursor,
  ): Promise<Loaded> {
    const size = wanted - before.length;
    const page = await withFails(sql, await pageOfReadings(sql, filter, size, after));
    return { readings: [...before, ...page], through: page[size - 1] ?? null, mark };
  }

  async function patched(
    sql: Sql,
    { readings, through, mark: since }: Loaded,
    mark: JournalMark,
  ): Promise<Loaded> {
    const changed = new Set(await instantsChangedAfter(sql, since.seq));
    const fresh = await withFails(sql, await readingsAt(sql, filter, [...changed]));
    return {
      readings: [
        ...readings.filter(({ instant }) => !changed.has(instant)),
        ...fresh.filter((reading) => !through || newestFirst(reading, through) <= 0),
      ].sort(newestFirst),
      through,
      mark,
    };
  }

  async function upToDate(sql: Sql): Promise<Loaded> {
    const mark = await journalMark(sql);
    if (loaded?.mark.completions !== mark.completions) return pageIn(sql, [], mark);
    const since = loaded.mark.seq;
    if (since === mark.seq) return loaded;
    if (mark.seq - since > MOST_PATCHED || (await regroupedAfter(sql, since))) return pageIn(sql, [], mark);
    return patched(sql, loaded, mark);
  }

  return {
    /** Has the next read go a page further. False at the end. */
    extend(): boolean {
      if (!loaded?.through) return false;
      wanted = loaded.readings.length + PAGE;
      return true;
    },

    read: () =>
      db.run(async (sql) => {
        loaded = await upToDate(sql);
        if (loaded.through && loaded.readings.length < wanted)
          loaded = await pageIn(sql, loaded.readings, loaded.mark, loaded.through);
        const { readings, through } = loaded;
        const days = readings.length > 0 && extremesOf(readings.map(dayOf));
        return {
          readings,
          /** Whether they reach to the oldest reading. */
          whole: through === null,
          dayCounts: days
            ? await countsByDay(sql, { ...filter, fromDay: days.least, toDay: days.most })
            : undefined,
        };
      }),
  };
}
