import { dayOf, type DateStyle, type Day, type Stamp } from './time';

export interface DayHeading {
  id: string;
  heads: Day;
}

/** Puts a heading before each day's rows. After a journey west, a day can come twice. */
export const withDayHeadings = <Row extends Stamp & { id: string }>(rows: readonly Row[]) =>
  rows.flatMap((row, n): (Row | DayHeading)[] =>
    n > 0 && dayOf(rows[n - 1]!) === dayOf(row)
      ? [row]
      : [{ id: `before ${row.id}`, heads: dayOf(row) }, row],
  );

/** "Today", "Yesterday", "Mon 4 Jan 2027" */
export const nameDay = (day: Day, today: Day, dates: DateStyle) =>
  day === today ? 'Today' : day === today - 1 ? 'Yesterday' : `${dates.weekday(day)} ${dates.day(day)}`;
