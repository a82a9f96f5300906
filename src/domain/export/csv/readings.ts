import { decimalsFor } from '../../basics/limits';
import { memoize } from '../../basics/memoize';
import { formatNumber, type Unit } from '../../basics/temperature';
import { fullLabel } from '../../basics/text';
import { dayOf } from '../../basics/time';
import type { ListedReading } from '../../day/fails';
import type { Reading } from '../../readings/reading';
import { clockTime, isoDate } from '../calendar';
import { recordTitle, type RecordHeading } from '../record';
import { csvStart, textCell } from './cells';
import { readingNote } from './words';

export const CSV_START = csvStart(
  'profile,location,date,time,operator,item,low,high,value,unit,result,source,note',
);

/** Most readings have no answer, warning, amendment or recheck, and this is all that their line needs. */
export type BareReading = Pick<
  Reading,
  | 'instant'
  | 'offsetMin'
  | 'location'
  | 'userName'
  | 'label'
  | 'low'
  | 'high'
  | 'value'
  | 'result'
  | 'source'
  | 'note'
>;

/** Returns the function that turns each page of one export into its lines. */
export function createCsvLines(profile: RecordHeading, unit: Unit) {
  const title = textCell(recordTitle(profile));
  const name = memoize(textCell);
  const noteCell = memoize(textCell);
  const date = memoize(isoDate);
  const limit = memoize((value: number) => formatNumber(value, unit));

  function line(reading: BareReading | ListedReading): string {
    const { low, high, value, result, location = '' } = reading;
    const whole = 'amendments' in reading;
    const label = whole ? fullLabel(reading) : reading.label;
    const note = whole ? readingNote(reading, reading.fail, unit) : reading.note;
    const decimals = result === 'P' ? 1 : decimalsFor(value, reading, unit);
    const limits =
      decimals === 1
        ? `${limit(low)},${limit(high)}`
        : `${formatNumber(low, unit, decimals)},${formatNumber(high, unit, decimals)}`;
    return (
      `${title},${name(location)},${date(dayOf(reading))},${clockTime(reading)},${name(reading.userName)},${name(label)},` +
      `${limits},${formatNumber(value, unit, decimals)},${unit},${result},${reading.source},${note ? noteCell(note) : ''}\r\n`
    );
  }

  return (page: (BareReading | ListedReading)[]) => page.map(line).join('');
}
