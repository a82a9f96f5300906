import { decimalsFor, describeBreach, formatAgainst, resultWord } from '../basics/limits';
import { formatTemperature } from '../basics/temperature';
import { fullLabel } from '../basics/text';
import { shortDate, type Day, type Display } from '../basics/time';
import type { Fail } from '../day/fails';
import { describeFailEnd } from '../day/failWords';
import { laterNotes } from '../journal/amendments';
import { joinNote, type StoredReading } from './reading';
import { doubtWords } from './remarks';

/** A reading with the fail that it began or rechecked. */
export interface ListedReading extends StoredReading {
  fail?: Fail;
}

/** A fail's end is told on its first row, and holds that row's notes. */
function noteOrEnd({ id, note, amendments, fail }: ListedReading, display: Display) {
  if (fail?.first.id === id) return describeFailEnd(fail, display);
  if (fail?.latest.id === id && fail.end === 'noAction') return 'No action recorded';
  return joinNote(note, ...laterNotes(amendments).map(({ text }) => text))?.replaceAll('\n', '; ');
}

/** All that a reading's row says. */
export function rowWords(reading: ListedReading, display: Display, today: Day) {
  const { label, result, value } = reading;
  const { unit } = display;
  const time = display.time(reading);
  const manual = reading.source === 'manual';
  const story = [reading.about && 'Recheck', noteOrEnd(reading, display)];
  const printsAsLimit = decimalsFor(value, reading, unit) > 1;
  const doubts = doubtWords(reading.doubts);
  return {
    label,
    result,
    user: reading.userName,
    date: shortDate(reading, today, display),
    time,
    value: formatTemperature(value, unit),
    underValue: manual ? 'manual' : undefined,
    remarks: [
      reading.answer,
      printsAsLimit && describeBreach(value, reading, unit)?.comparison,
      ...story,
    ].flatMap((remark) => remark || []),
    doubts,
    spoken: [
      fullLabel(reading),
      resultWord(result),
      formatAgainst(value, reading, unit),
      `${display.date(reading)} ${time}`,
      manual && 'manual entry',
      ...story,
      ...doubts,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
