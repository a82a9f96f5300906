import { isolated } from './text';

/** An instant together with the offset of the clock that saw it. */
export interface Stamp {
  /** Milliseconds since 1970, UTC. */
  instant: number;
  /** Minutes east of UTC. */
  offsetMin: number;
}

/** A calendar date, as days since 1 January 1970. */
export type Day = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
/** Two clocks agree while they are no further apart than this. */
export const MOST_CLOCK_DIFFERENCE_MS = 5 * MINUTE_MS;
/** No clock on Earth is set further from UTC. */
export const WIDEST_OFFSET_MIN = 14 * 60;

export interface Clock {
  now(): Stamp;
  /** The offset from UTC that the phone's time zone has at that instant. */
  offsetAt(instant: number): number;
  /** The name of the phone's time zone, such as "America/Chicago". */
  zone(): string | undefined;
  /** Milliseconds that never jump when someone sets the time. */
  monotonic(): number;
  /** Calls back once, and returns the way to cancel. */
  after(ms: number, callback: () => void): () => void;
}

export const stampOf = (date: Date): Stamp => ({
  instant: date.getTime(),
  offsetMin: 0 - date.getTimezoneOffset(),
});

/** Hermes keeps the time zone that it started in for `Date`'s own fields. Its formatting asks the system each time. */
export function offsetAt(instant: number, timeZone?: string): number {
  const date = new Date(instant);
  const text = date.toLocaleString('en-US', timeZone ? { timeZone } : undefined);
  const [, day, , hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  // The phone's 24-hour setting can override the locale's.
  const hours = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  const ahead = (hours - date.getUTCHours()) * 60 + minute - date.getUTCMinutes();
  return day === date.getUTCDate() ? ahead : ahead - (Math.sign(ahead) * DAY_MS) / MINUTE_MS;
}

export const systemZone = (): string | undefined => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Shifted so that its UTC fields read what the kitchen's clock read, wherever the phone is now. */
export const wallClockMs = ({ instant, offsetMin }: Stamp) => instant + offsetMin * MINUTE_MS;

export const dayOf = (stamp: Stamp): Day => Math.floor(wallClockMs(stamp) / DAY_MS);

export const MONDAY = 1;

export interface DateStyle {
  /** The day that weeks start on. Sunday is 0. */
  firstWeekday: number;
  day(day: Day): string;
  /** "6 Jan" */
  dayAndMonth(day: Day): string;
  /** "Wed" */
  weekday(day: Day): string;
  date(stamp: Stamp): string;
  time(stamp: Stamp): string;
}

/** Dates and times in the phone's own style. `uses24Hours` is null where the system does not tell. */
export function createDateStyle(
  locale: string,
  uses24Hours: boolean | null,
  firstWeekday = MONDAY,
): DateStyle {
  function daysWith(parts: Intl.DateTimeFormatOptions) {
    const style = new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' });
    return (day: Day) => isolated(style.format(day * DAY_MS));
  }
  const day = daysWith({ day: 'numeric', month: 'short', year: 'numeric' });
  const twelveHours =
    uses24Hours === null
      ? new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12
      : !uses24Hours;
  const times = new Intl.DateTimeFormat(locale, {
    ...(twelveHours ? { hour: 'numeric', hourCycle: 'h12' } : { hour: '2-digit', hourCycle: 'h23' }),
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return {
    firstWeekday,
    day,
    dayAndMonth: daysWith({ day: 'numeric', month: 'short' }),
    weekday: daysWith({ weekday: 'short' }),
    date: (stamp) => day(dayOf(stamp)),
    // Whatever the hour cycle, Hermes on Android asks for the hours 1 to 24, so 00:30 would read 24:30.
    time: (stamp) => isolated(times.format(wallClockMs(stamp)).replace(/^24/, '00')),
  };
}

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

const yearOf = (day: Day) => new Date(day * DAY_MS).getUTCFullYear();

/** "6 Jan", with the year only when that is not this year. */
export const shortDate = (stamp: Stamp, today: Day, dates: DateStyle) =>
  yearOf(dayOf(stamp)) === yearOf(today) ? dates.dayAndMonth(dayOf(stamp)) : dates.date(stamp);

/** A touch this soon after something appears was meant for what was there before. */
export const DOUBLE_TAP_MS = 400;
