import type { Database, Sql } from '../../db/database';
import { lastSeq } from '../../db/journal/journal';
import { withFails } from '../../db/readings/listedReadings';
import { instantsChangedAfter, readingsAt, regroupedAfter } from '../../db/readings/readingChanges';
import { pageOfReadings } from '../../db/readings/readings';
import { countsByDay } from '../../db/readings/tallies';
import { extremesOf } from '../../domain/basics/plot';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import { dayOf } from '../../domain/basics/time';
import type { ListedReading } from '../../domain/day/fails';

const PAGE = 60;

/** After a restore, starting again is quicker than looking at each new entry. */
const MOST_PATCHED = 500;

interface Loaded {
  readings: ListedReading[];
  /** The last reading that was paged in, or null when there is none beyond it. */
  through: ReadingCursor | null;
  /** The last entry of the journal that they reflect. */
  seq: number;
}

const byListOrder = (a: ReadingCursor, b: ReadingCursor) =>
  b.instant - a.instant || b.ordinal - a.ordinal || Number(b.id > a.id) - Number(b.id < a.id);

/** A filter's readings as far as they have been scrolled. After a change, only the rows it touched are read again. */
export function createReadingFeed(db: Database, filter: ReadingFilter) {
  let loaded: Loaded | undefined;
  let wanted = PAGE;

  async function pageIn(
    sql: Sql,
    before: ListedReading[],
    seq: number,
    after?: ReadingCursor,
  ): Promise<Loaded> {
    const size = wanted - before.length;
    const page = await withFails(sql, await pageOfReadings(sql, filter, size, after));
    return { readings: [...before, ...page], through: page[size - 1] ?? null, seq };
  }

  async function patched(sql: Sql, { readings, through, seq: since }: Loaded, seq: number): Promise<Loaded> {
    const changed = new Set(await instantsChangedAfter(sql, since));
    const fresh = await withFails(sql, await readingsAt(sql, filter, [...changed]));
    return {
      readings: [
        ...readings.filter(({ instant }) => !changed.has(instant)),
        ...fresh.filter((reading) => !through || byListOrder(reading, through) <= 0),
      ].sort(byListOrder),
      through,
      seq,
    };
  }

  async function upToDate(sql: Sql): Promise<Loaded> {
    const seq = await lastSeq(sql);
    if (!loaded) return pageIn(sql, [], seq);
    const since = loaded.seq;
    if (since === seq) return loaded;
    if (seq - since > MOST_PATCHED || (await regroupedAfter(sql, since))) return pageIn(sql, [], seq);
    return patched(sql, loaded, seq);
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
          loaded = await pageIn(sql, loaded.readings, loaded.seq, loaded.through);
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
