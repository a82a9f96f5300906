import type { Database, Sql } from '../../db/database';
import { lastSeq } from '../../db/journal/journal';
import { pageWithFails, withFails } from '../../db/readings/fails';
import { instantsChangedAfter, readingsAt, regroupedAfter } from '../../db/readings/readingChanges';
import { countsByDay } from '../../db/readings/tallies';
import { extremesOf } from '../../domain/basics/plot';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import { dayOf } from '../../domain/basics/time';
import type { ListedReading } from '../../domain/day/fails';

const PAGE = 60;

/** After a restore, starting again is quicker than looking at each new entry. */
const MOST_PATCHED = 500;

const byListOrder = (a: ReadingCursor, b: ReadingCursor) =>
  b.instant - a.instant || b.ordinal - a.ordinal || Number(b.id > a.id) - Number(b.id < a.id);

/** A filter's readings as far as they have been scrolled. After a change, only the rows it touched are read again. */
export function createReadingFeed(db: Database, filter: ReadingFilter) {
  let readings: ListedReading[] = [];
  /** The last reading that was paged in. */
  let through: ReadingCursor | undefined;
  /** Whether they reach to the oldest reading. */
  let whole = false;
  /** The last entry of the journal that they reflect. */
  let seen: number | undefined;
  let wanted = PAGE;

  async function patch(sql: Sql, since: number) {
    const changed = new Set(await instantsChangedAfter(sql, since));
    const fresh = await withFails(sql, await readingsAt(sql, filter, [...changed]));
    readings = [
      ...readings.filter(({ instant }) => !changed.has(instant)),
      ...fresh.filter((reading) => whole || (through && byListOrder(reading, through) <= 0)),
    ].sort(byListOrder);
  }

  async function catchUp(sql: Sql) {
    const seq = await lastSeq(sql);
    if (seen !== undefined && seen !== seq) {
      if (seq - seen <= MOST_PATCHED && !(await regroupedAfter(sql, seen))) await patch(sql, seen);
      else [readings, through, whole] = [[], undefined, false];
    }
    seen = seq;
  }

  async function read(sql: Sql) {
    await catchUp(sql);
    const lacking = wanted - readings.length;
    if (!whole && lacking > 0) {
      const page = await pageWithFails(sql, filter, lacking, through);
      readings = [...readings, ...page];
      through = page.at(-1);
      whole = page.length < lacking;
    }
    if (readings.length === 0) return { readings, whole };
    const { least: fromDay, most: toDay } = extremesOf(readings.map(dayOf));
    return { readings, whole, dayCounts: await countsByDay(sql, { ...filter, fromDay, toDay }) };
  }

  return {
    read: () => db.run(read),

    /** Has the next read go a page further. False at the end. */
    extend(): boolean {
      if (!whole) wanted = readings.length + PAGE;
      return !whole;
    },
  };
}
