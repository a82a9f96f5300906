import type { Profile } from '../profile/profile';
import type { ReadingFilter } from '../readings/reading';
import type { DateStyle, Day } from '../basics/time';

export type DayRange = Pick<ReadingFilter, 'fromDay' | 'toDay'>;

/** The ranges that take one tap. Each ends with today, and counts it. */
export const quickRanges = (today: Day): { name: string; range: DayRange }[] => [
  { name: 'All dates', range: { fromDay: undefined, toDay: undefined } },
  { name: 'Today', range: { fromDay: today, toDay: today } },
  { name: '7 days', range: { fromDay: today - 6, toDay: today } },
  { name: '30 days', range: { fromDay: today - 29, toDay: today } },
];

/** Two picked dates make a range in whichever order they come. */
export const rangeBetween = (one: Day, other: Day): DayRange => ({
  fromDay: Math.min(one, other),
  toDay: Math.max(one, other),
});

export const quickRangeName = ({ fromDay, toDay }: DayRange, today: Day) =>
  quickRanges(today).find(({ range }) => range.fromDay === fromDay && range.toDay === toDay)?.name;

export function describeDates({ fromDay, toDay }: DayRange, dates: DateStyle): string {
  if (fromDay === undefined) return toDay === undefined ? 'All dates' : `Up to ${dates.day(toDay)}`;
  if (toDay === undefined) return `From ${dates.day(fromDay)}`;
  return fromDay === toDay ? dates.day(fromDay) : `${dates.day(fromDay)} to ${dates.day(toDay)}`;
}

export const describeUser = ({ userName }: ReadingFilter) => userName ?? 'All users';

export const describeItem = ({ itemId }: ReadingFilter, { items }: Profile) =>
  itemId ? (items.find(({ id }) => id === itemId)?.label ?? 'One item') : 'All items';
