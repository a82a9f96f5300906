import type { AccuracyTest } from '../accuracy/accuracyTest';
import type { Batch } from '../cooling/batch';
import type { DayRecord } from '../day/days';
import type { Fail } from '../day/fails';
import type { KitchenClock } from '../day/zones';
import type { ReadingCounts, StoredReading } from '../readings/reading';
import { dayOf, type Day, type Stamp } from '../basics/time';

/** What stands beside the readings of some dates. Each list is in the order in which it is printed. */
export interface SideRecords {
  batches: Batch[];
  accuracyTests: AccuracyTest[];
  deleted: StoredReading[];
}

/** All that one week's sheet shows. */
export interface Week extends DaySpan, SideRecords {
  days: DayRecord[];
  counts: ReadingCounts;
  /** Those of its dates, oldest first. Only these are counted. */
  readings: StoredReading[];
  /** The ids of the readings that count for a check of the day before or after it. */
  forOtherChecks: Set<string>;
  /** Those that any reading on the sheet began or rechecks, by id. */
  fails: Map<string, Fail>;
  inKitchen: KitchenClock;
}

/** Nothing was done in it, and no check was due yet. */
export const isBlank = (week: Week) =>
  [week.batches, week.accuracyTests, week.deleted, week.readings].every(({ length }) => length === 0) &&
  week.days.every(
    ({ checks, closed, signOffs }) =>
      closed.length + signOffs.length === 0 && checks.every(({ state }) => state === 'later'),
  );

export interface DaySpan {
  fromDay: Day;
  toDay: Day;
  /** Years in which nothing was stored, as between a reading from a clock that was reset and the rest. */
  gaps?: DaySpan[];
}

export const isOutside = (stamp: Stamp, span: DaySpan) =>
  dayOf(stamp) < span.fromDay || dayOf(stamp) > span.toDay;

/** 4 January 1970 */
const A_SUNDAY = 3;

/** Up to seven days are one sheet, whichever they are. More are split before each `firstWeekday`. */
export function weeksOf({ fromDay, toDay, gaps = [] }: DaySpan, firstWeekday: number): DaySpan[] {
  if (toDay < fromDay) return [];
  if (toDay - fromDay < 7) return [{ fromDay, toDay }];
  const weeks: DaySpan[] = [];
  const aStart = A_SUNDAY + firstWeekday;
  for (let start = aStart + 7 * Math.floor((fromDay - aStart) / 7); start <= toDay; start += 7)
    if (!gaps.some((gap) => gap.fromDay <= start && start + 6 <= gap.toDay))
      weeks.push({ fromDay: Math.max(fromDay, start), toDay: Math.min(toDay, start + 6) });
  return weeks;
}
