// What the prints and the file say of a reading beside its figures.
import { formatAgainst } from '../basics/limits';
import { isolated } from '../basics/text';
import type { Display } from '../basics/time';
import type { Fail } from '../day/fails';
import { describeValueAt } from '../day/failWords';
import { laterNotes } from '../journal/amendments';
import type { StoredReading } from '../readings/reading';
import { doubtWords, signature, wholeNote } from '../readings/remarks';

/** All that followed a fail, oldest first: a line for each action and recheck, with who and when. */
export function failStory({ first, rechecks, actions, end }: Fail, { unit }: Display): string {
  const steps = [first, ...rechecks].flatMap((reading) => {
    const signed = { ...reading, by: reading.userName };
    const verdict = reading.result === 'P' ? 'passed' : 'failed';
    const value = formatAgainst(reading.value, reading, unit);
    const notes = [{ ...signed, text: reading.note }, ...laterNotes(reading.amendments)];
    return [
      ...(reading === first ? [] : [{ ...signed, text: `Recheck ${verdict}: ${value}` }]),
      ...notes.flatMap((note) => (note.text ? { ...note, text: `Note: ${isolated(note.text)}` } : [])),
    ];
  });
  // The row itself says who made a note that stands alone.
  if (steps.length === 1 && first.note) return steps[0]!.text;
  return lines(
    actions.length === 0 && 'No action recorded',
    ...steps.sort((a, b) => a.instant - b.instant).map((step) => `${step.text} (${signature(step)})`),
    actions.length > 0 && end === 'noAction' && 'No further action recorded',
  );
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
  const said = fail?.first.id === reading.id ? failStory(fail, display) : note && `Note: ${note}`;
  return lines(describeRecheck(reading, fail, display), said, ...bracketedDoubts(reading));
}
