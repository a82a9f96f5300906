// What the prints and the file say of a reading beside its figures.
import { formatAgainst } from '../domain/basics/limits';
import { isolated } from '../domain/basics/text';
import type { Display } from '../domain/basics/time';
import type { Fail } from '../domain/day/fails';
import { describeValueAt } from '../domain/day/failWords';
import { laterNotes } from '../domain/journal/amendments';
import type { StoredReading } from '../domain/readings/reading';
import { doubtWords, signature, wholeNote } from '../domain/readings/remarks';
import { doubtsOnPass, isFail, type Batch, type BatchMeasurement } from '../domain/cooling/batch';
import {
  describeActions,
  describeClockBack,
  describeVerdict,
  describeWithdrawn,
  formatBatchValue,
  noteText,
} from '../domain/cooling/words';
import { byTime } from '../domain/journal/entry';
import { describeDeletion, doubtWords, signature } from '../domain/readings/remarks';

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

// What the prints and the file say of a cooling batch beside its figures.

/** "68.0 °F (Early shift, 6 Jan 11:55), manual" */
export const describeMeasured = (batch: Batch, measurement: BatchMeasurement, { unit }: Display) =>
  [
    `${formatBatchValue(batch, measurement.value, unit)} (${signature(measurement)})`,
    measurement.source === 'manual' && 'manual',
    ...doubtWords(measurement.doubts).map((doubt) => `[${doubt}]`),
    !batch.actions.some(({ id }) => id === measurement.id) && measurement.note,
  ]
    .filter(Boolean)
    .join(', ');

/** Why it failed, and what was noted with who and when. */
export function batchNotes(batch: Batch, display: Display): string[] {
  const notes = new Map([...batch.notes, ...batch.actions].map((note) => [note.id, note]));
  const ender = batch.state === 'ended' ? ` (${signature(batch.end)})` : '';
  return [
    isFail(batch) && `${describeVerdict(batch, display)}${ender}`,
    ...doubtWords(doubtsOnPass(batch)).map((doubt) => `[${doubt}]`),
    describeWithdrawn(batch, display),
    describeClockBack(batch),
    ...batch.deleted.map(
      ({ measurement, deletion }) =>
        `${describeMeasured(batch, measurement, display)} · ${describeDeletion(deletion)}`,
    ),
    batch.actions.length === 0 && describeActions(batch),
    ...[...notes.values()].sort(byTime).map((action) => `${noteText(action)} (${signature(action)})`),
  ].flatMap((line) => line || []);
}
