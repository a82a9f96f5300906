import { describeFailEnd, type Fail } from '../day/fails';
import { fullLabel, isolated, shortLabel } from '../basics/text';
import type { Display } from '../basics/time';
import { laterNotes } from '../journal/amendments';
import { decimalsFor, describeBreach, formatAgainst, resultWord } from '../basics/limits';
import { joinNote, type StoredReading } from './reading';
import { doubtWords } from './remarks';
import { formatTemperature } from '../basics/temperature';

/** A reading with the fail that it began or rechecked. */
export interface ListedReading extends StoredReading {
  fail?: Fail;
}

const inALine = (parts: (string | false | null | undefined)[], between: string) =>
  parts.filter(Boolean).join(between);

/** All that a reading's row says. `alike` is for a label that shortens to the same as another. */
export function rowWords(reading: ListedReading, display: Display, alike = false) {
  const { value, fail } = reading;
  const { unit } = display;
  const label = fullLabel(reading);
  const [date, time] = [display.date(reading), display.time(reading)];
  const note = joinNote(reading.note, ...laterNotes(reading.amendments).map(({ text }) => text));
  // The end is told once, on the first of a fail's rows. It holds that row's notes.
  const told =
    fail?.first.id === reading.id
      ? describeFailEnd(fail, display)
      : note && isolated(note.replaceAll('\n', '; '));
  const story = [reading.about && 'Recheck', told];
  const doubts = doubtWords(reading.doubts).join(' · ');
  return {
    label,
    date,
    time,
    value: formatTemperature(value, unit),
    /** "Line fridge 2 · 5.02 °C is above 5.00 °C · Door closed · 3.6 °C at 07:41" */
    remark: inALine(
      [
        (alike || !!reading.answer) && shortLabel(label) !== label && isolated(label),
        decimalsFor(value, reading, unit) > 1 && describeBreach(value, reading, unit)?.comparison,
        ...story,
      ],
      ' · ',
    ),
    noted: note !== null,
    doubts,
    spoken: inALine(
      [
        label,
        resultWord(reading.result),
        formatAgainst(value, reading, unit),
        `${date} ${time}`,
        reading.source === 'manual' && 'manual entry',
        ...story,
        doubts,
      ],
      ', ',
    ),
  };
}
