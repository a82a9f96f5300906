import { describeValueAt } from '../../day/failWords';
import type { Display } from '../../basics/time';
import { decimalsFor } from '../../basics/limits';
import type { Reading } from '../../readings/reading';
import { wholeNote } from '../../readings/remarks';
import type { ListedReading } from '../../readings/rowWords';
import { fullLabel } from '../../basics/text';
import { formatNumber, type Unit } from '../../basics/temperature';
import { dayOf } from '../../basics/time';
import { isoDate } from '../calendar';
import { bracketedDoubts, describeRecheck, lines } from '../../../reports/notes';
import { clockTime, plainDisplay } from './words';
import { recordTitle, type RecordHeading } from '../record';
import { memoize } from '../../basics/memoize';
import { csvStart, textCell } from './cells';

export const CSV_START = csvStart(
  'profile,location,date,time,operator,item,low,high,value,unit,result,source,note',
);

/** Most readings have no answer, doubt, amendment or recheck, and this is all that their line needs. */
export type PlainReading = Pick<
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

/** What users wrote, then in brackets what the app knows. */
function noteOf(reading: ListedReading, display: Display): string {
  const { fail } = reading;
  const rechecks = fail?.first.id === reading.id ? fail.rechecks : [];
  const rechecked = rechecks.map((recheck) => `Rechecked: ${describeValueAt(recheck, reading, display)}`);
  const links = [describeRecheck(reading, fail, display), ...rechecked].map((link) => link && `[${link}]`);
  return lines(wholeNote(reading), ...links, ...bracketedDoubts(reading));
}

/** Returns the function that turns each page of one export into its lines. */
export function createCsvLines(profile: RecordHeading, unit: Unit) {
  const title = textCell(recordTitle(profile));
  const display = plainDisplay(unit);
  const name = memoize(textCell);
  const noteCell = memoize(textCell);
  const date = memoize(isoDate);
  const limit = memoize((value: number) => formatNumber(value, unit));

  function line(reading: PlainReading | ListedReading): string {
    const { low, high, value, result, location = '' } = reading;
    const whole = 'amendments' in reading;
    const label = whole ? fullLabel(reading) : reading.label;
    const note = whole ? noteOf(reading, display) : reading.note;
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

  return (page: (PlainReading | ListedReading)[]) => page.map(line).join('');
}
