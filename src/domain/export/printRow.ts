import type { Display } from '../display';
import { decimalsFor, describeLimits, formatAgainst } from '../limits';
import type { ExportedReading } from './record';

/** One web view lays the whole print out at once, and it has no time limit. */
export const MOST_PRINTED = 5000;

/** A reading in the words of the print, which its preview shows too. */
export function printRow(reading: Omit<ExportedReading, 'seq'>, { unit, date, time }: Display) {
  return {
    date: date(reading),
    time: time(reading),
    item: reading.label,
    user: reading.userName,
    limits: describeLimits(reading, unit, decimalsFor(reading.value, reading, unit)),
    value: formatAgainst(reading.value, reading, unit),
    result: reading.result,
    source: reading.source === 'manual' ? 'Manual' : 'Probe',
    note: reading.note,
  };
}

export type PrintRow = ReturnType<typeof printRow>;
