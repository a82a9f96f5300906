import { DAY_MS, dayOf, stampOf, type Day } from '../basics/time';

/** "2027-01-06" */
export const isoDate = (day: Day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** A date picker works in the phone's zone. Noon, because some days have no midnight. */
export const toPickerDate = (day: Day) => new Date(`${isoDate(day)}T12:00`);

export const fromPickerDate = (date: Date): Day => dayOf(stampOf(date));
