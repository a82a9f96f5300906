import { DAY_MS, dayOf, stampOf, wallClockMs, type Day, type Stamp } from '../basics/time';

/** "2027-01-06" */
export const isoDate = (day: Day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));

/** "16:04:07" on the stamp's own clock. Intl would take most of an export's time. */
export function clockTime(stamp: Stamp): string {
  const wallMs = wallClockMs(stamp);
  const second = Math.floor((wallMs - Math.floor(wallMs / DAY_MS) * DAY_MS) / 1000);
  return `${TWO_DIGITS[Math.floor(second / 3600)]}:${TWO_DIGITS[Math.floor(second / 60) % 60]}:${TWO_DIGITS[second % 60]}`;
}

/** "16:04" */
export const clockMinute = (stamp: Stamp) => clockTime(stamp).slice(0, 5);

/** A date picker works in the phone's zone. Noon, because some days have no midnight. */
export const toPickerDate = (day: Day) => new Date(`${isoDate(day)}T12:00`);

export const fromPickerDate = (date: Date): Day => dayOf(stampOf(date));
