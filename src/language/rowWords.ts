import { decimalsFor, describeBreach, formatAgainst, resultWord } from '../domain/basics/limits';
import { formatTemperature } from '../domain/basics/temperature';
import { fullLabel } from '../domain/basics/text';
import { shortDate, type Day, type Display } from '../domain/basics/time';
import type { Fail } from '../domain/day/fails';
import { describeFailEnd } from '../domain/day/failWords';
import { laterNotes } from '../domain/journal/amendments';
import { joinNote, type StoredReading } from '../domain/readings/reading';
import { doubtWords } from '../domain/readings/remarks';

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
