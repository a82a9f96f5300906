import { DAY_MS, dayOf, MONDAY, wallClockMs, type Display, type Stamp } from '../../basics/time';
import type { Unit } from '../../basics/temperature';
import { isoDate } from '../calendar';

const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));

/** "16:04:07" on the stamp's own clock. Intl would take most of an export's time. */
export function clockTime(stamp: Stamp): string {
  const wallMs = wallClockMs(stamp);
  const second = Math.floor((wallMs - Math.floor(wallMs / DAY_MS) * DAY_MS) / 1000);
  return `${TWO_DIGITS[Math.floor(second / 3600)]}:${TWO_DIGITS[Math.floor(second / 60) % 60]}:${TWO_DIGITS[second % 60]}`;
}

/** "16:04" */
export const clockMinute = (stamp: Stamp) => clockTime(stamp).slice(0, 5);

/** For the words in a file, which must be the same whatever the phone's language and clock style. */
export const plainDisplay = (unit: Unit): Display => ({
  unit,
  firstWeekday: MONDAY,
  day: isoDate,
  dayAndMonth: isoDate,
  weekday: isoDate,
  date: (stamp) => isoDate(dayOf(stamp)),
  time: clockMinute,
});
