import { z } from 'zod';

import { isInRange, toGrid, type MilliC } from '../basics/temperature';
import { wallClockMs, WIDEST_OFFSET_MIN, type Stamp } from '../basics/time';

/** Letter case is no part of a UUID, so it must not make one reading into two. */
export const uuid = z.guid('Write the id as a UUID').toLowerCase();

export const toCelsius = (value: MilliC) => value / 1000;
export const fromCelsius = (degrees: number) => toGrid(degrees, 'C');

export const celsius = z
  .number()
  .refine((degrees) => isInRange(fromCelsius(degrees)), 'Give a temperature from -50 to 300 °C');

export const limitsInOrder = z.refine<{ lowC: number; highC: number }>(
  ({ lowC, highC }) => fromCelsius(lowC) < fromCelsius(highC),
  { path: ['lowC'], error: 'The low limit must be less than the high limit' },
);

export const isoTime = z.iso
  .datetime({
    offset: true,
    error: 'Write the time like 2027-01-06T14:05:00+01:00',
  })
  .refine(
    (text) => Math.abs(readIsoTime(text).offsetMin) <= WIDEST_OFFSET_MIN,
    'Give an offset from -14:00 to +14:00',
  );

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function writeIsoTime(stamp: Stamp): string {
  const minutes = Math.abs(stamp.offsetMin);
  const offset = `${stamp.offsetMin < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  return new Date(wallClockMs(stamp)).toISOString().replace('Z', offset);
}

export function readIsoTime(text: string): Stamp {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(text) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  return { instant: Date.parse(text), offsetMin: sign === '-' ? 0 - size : size };
}
