import { decimalsFor, formatAgainst } from '../domain/basics/limits';
import { formatTemperature } from '../domain/basics/temperature';
import { fullLabel } from '../domain/basics/text';
import { shortDate, type Day } from '../domain/basics/time';
import { describeFailEnd } from './fails';
import type { ListedReading } from '../domain/day/fails';
import { laterNotes } from '../domain/journal/amendments';
import { joinNote } from '../domain/readings/reading';
import { describeBreach, resultWord } from './common';
import type { Display } from './display';
import { doubtWords } from './readings';

/** A fail's end is told on its first row, and holds that row's notes. */
function noteOrEnd({ id, note, amendments, fail }: ListedReading, display: Display) {
  if (fail?.first.id === id) return describeFailEnd(fail, display);
  if (fail?.latest.id === id && fail.end === 'noAction') return display.t('day.fail.noAction');
  return joinNote(note, ...laterNotes(amendments).map(({ text }) => text))?.replaceAll('\n', '; ');
}

/** All that a reading's row says. */
export function rowWords(reading: ListedReading, display: Display, today: Day) {
  const { label, result, value } = reading;
  const { t, unit } = display;
  const time = display.time(reading);
  const manual = reading.source === 'manual';
  const story = [reading.about && t('readings.row.recheck'), noteOrEnd(reading, display)];
  const printsAsLimit = decimalsFor(value, reading, unit) > 1;
  const doubts = doubtWords(reading.doubts, t);
  return {
    label,
    result,
    user: reading.userName,
    date: shortDate(reading, today, display),
    time,
    value: formatTemperature(value, unit),
    underValue: manual ? t('readings.row.manual') : undefined,
    remarks: [
      reading.answer,
      printsAsLimit && describeBreach(value, reading, unit, t)?.comparison,
      ...story,
    ].flatMap((remark) => remark || []),
    doubts,
    spoken: [
      fullLabel(reading),
      resultWord(result, t),
      formatAgainst(value, reading, unit),
      `${display.date(reading)} ${time}`,
      manual && t('readings.row.manualEntry'),
      ...story,
      ...doubts,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
