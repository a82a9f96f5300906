import { unparse } from 'papaparse';

import { decimalsFor } from '../limits';
import type { ProfileHeading } from '../profile';
import { formatNumber, type Unit } from '../temperature';
import { DAY_MS, wallClockMs } from '../time';
import { isoDate } from './calendar';
import { recordTitle, type ExportedReading } from './record';
import { remembering } from './remembering';

/** The byte-order mark is what makes Excel read the file as UTF-8. */
export const CSV_START =
  '\uFEFFprofile,location,date,time,operator,item,low,high,value,unit,result,source,note\r\n';

const TEXT_RULES = {
  // Papa's own pattern misses a formula that has a line break in it.
  escapeFormulae: /^(?:\s*[=+\-@]|[\t\r])/,
  // A spreadsheet may be set to split at these too, and what follows could then start a formula.
  quotes: (text: string) => /[;\t]/.test(text),
};

const textCell = (text: string) => unparse([[text]], TEXT_RULES);

const TWO_DIGITS = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));

const clockTime = (second: number) =>
  `${TWO_DIGITS[Math.floor(second / 3600)]}:${TWO_DIGITS[Math.floor(second / 60) % 60]}:${TWO_DIGITS[second % 60]}`;

/** Returns the function that turns each page of one export into its lines. */
export function createCsvLines(profile: ProfileHeading, unit: Unit) {
  const place = `${textCell(recordTitle(profile))},${textCell(profile.location)}`;
  const name = remembering(textCell);
  const noteCell = remembering(textCell);
  const date = remembering(isoDate);
  const limit = remembering((value: number) => formatNumber(value, unit));

  function line(reading: ExportedReading): string {
    const { low, high, value, result, note } = reading;
    const wallMs = wallClockMs(reading);
    const day = Math.floor(wallMs / DAY_MS);
    const time = clockTime(Math.floor((wallMs - day * DAY_MS) / 1000));
    const decimals = result === 'P' ? 1 : decimalsFor(value, reading, unit);
    const limits =
      decimals === 1
        ? `${limit(low)},${limit(high)}`
        : `${formatNumber(low, unit, decimals)},${formatNumber(high, unit, decimals)}`;
    return (
      `${place},${date(day)},${time},${name(reading.userName)},${name(reading.label)},${limits},` +
      `${formatNumber(value, unit, decimals)},${unit},${result},${reading.source},${note ? noteCell(note) : ''}\r\n`
    );
  }

  return (page: ExportedReading[]) => page.map(line).join('');
}
