// What the prints and the file say of a reading beside its figures.
import { describeFailEnd, describeValueAt, type Fail } from '../day/fails';
import type { Display } from '../basics/time';
import type { StoredReading } from '../readings/reading';
import { doubtWords, signature, wholeNote } from '../readings/remarks';

/** The words of the failed row on screen, with who added each later note and when. */
export function signedFailEnd(fail: Fail, display: Display): string {
  const readings = [fail.first, ...fail.rechecks];
  const actions = fail.actions.map((action) =>
    readings.some(({ instant, note }) => instant === action.instant && note === action.text)
      ? action
      : { ...action, text: `${action.text} (${signature(action)})` },
  );
  return describeFailEnd({ ...fail, actions }, display);
}

/** "Recheck of 9.2 °C at 07:02". Nothing, for a reading that is no recheck. */
export const describeRecheck = (reading: StoredReading, fail: Fail | undefined, display: Display) =>
  fail && fail.first.id !== reading.id && `Recheck of ${describeValueAt(fail.first, reading, display)}`;

export const lines = (...texts: (string | false | null | undefined)[]) => texts.filter(Boolean).join('\n');

export const bracketedDoubts = ({ doubts }: Pick<StoredReading, 'doubts'>) =>
  doubtWords(doubts).map((doubt) => `[${doubt}]`);

/** The heading has the profile's present location, so only another one is said. */
export const otherLocation = ({ location }: { location?: string }, present: string) =>
  location !== undefined && location !== present && `Location: ${location || 'none'}`;

/** `fail` is the one that the reading began or rechecks. */
export function notesUnder(reading: StoredReading, fail: Fail | undefined, display: Display): string {
  const note = wholeNote(reading);
  const said =
    fail?.first.id === reading.id
      ? `${fail.actions.length > 0 ? 'Note: ' : ''}${signedFailEnd(fail, display)}`
      : note && `Note: ${note}`;
  return lines(describeRecheck(reading, fail, display), said, ...bracketedDoubts(reading));
}
