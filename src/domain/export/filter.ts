import type { ReadingFilter } from '../readings/reading';
import type { Day } from '../basics/time';

export type DayRange = Pick<ReadingFilter, 'fromDay' | 'toDay'>;

/** The ranges that take one tap. Each ends with today, and counts it. */
export const quickRanges = (today: Day) =>
  [
    { name: 'all', range: { fromDay: undefined, toDay: undefined } },
    { name: 'today', range: { fromDay: today, toDay: today } },
    { name: 'week', range: { fromDay: today - 6, toDay: today } },
    { name: 'month', range: { fromDay: today - 29, toDay: today } },
  ] as const;

/** Two picked dates make a range in whichever order they come. */
export const rangeBetween = (one: Day, other: Day): DayRange => ({
  fromDay: Math.min(one, other),
  toDay: Math.max(one, other),
});

export const quickRangeName = ({ fromDay, toDay }: DayRange, today: Day) =>
  quickRanges(today).find(({ range }) => range.fromDay === fromDay && range.toDay === toDay)?.name;
