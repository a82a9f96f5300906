// What the prints say of a reading or a cooling batch beside its figures.
import type { TFunction } from 'i18next';

import { formatAgainst } from '../domain/basics/limits';
import { isolated, lines } from '../domain/basics/text';
import { doubtsOnPass, isFail, type Batch, type BatchMeasurement } from '../domain/cooling/batch';
import { formatBatchValue } from '../domain/cooling/figures';
import type { Fail, ListedReading } from '../domain/day/fails';
import { deletionIn, laterNotes } from '../domain/journal/amendments';
import { byTime } from '../domain/journal/entry';
import { describeClockBack, describeVerdict, describeWithdrawn, noteText } from '../language/cooling';
import type { Display } from '../language/display';
import { describeValueAt } from '../language/fails';
import { describeDeletion, doubtWords, signature, wholeNote } from '../language/readings';

/** All that followed a fail, oldest first: a line for each action and recheck, with who and when. */
export function failStory({ first, rechecks, actions, end }: Fail, display: Display): string {
  const { t, unit } = display;
  const steps = [first, ...rechecks].flatMap((reading) => {
    const signed = { ...reading, by: reading.userName };
    const value = formatAgainst(reading.value, reading, unit);
    const notes = [{ ...signed, text: reading.note }, ...laterNotes(reading.amendments)];
    return [
      ...(reading === first ? [] : [{ ...signed, text: t(`export.recheck.${reading.result}`, { value }) }]),
      ...notes.flatMap((note) =>
        note.text ? { ...note, text: t('export.note', { text: isolated(note.text) }) } : [],
      ),
    ];
  });
  // The row itself says who made a note that stands alone.
  if (steps.length === 1 && first.note) return steps[0]!.text;
  return lines(
    actions.length === 0 && t('export.noAction'),
    ...steps
      .sort((a, b) => a.instant - b.instant)
      .map((step) => `${step.text} (${signature(step, display)})`),
    actions.length > 0 && end === 'noAction' && t('export.noFurtherAction'),
  );
}

const bracketedDoubts = (doubts: readonly string[] | undefined, t: TFunction) =>
  doubtWords(doubts, t).map((doubt) => `[${doubt}]`);

/** The heading has the profile's present location, so only another one is said. */
export function otherLocation({ location }: { location?: string }, present: string, t: TFunction) {
  if (location === undefined || location === present) return null;
  return location ? t('export.location.other', { location }) : t('export.location.none');
}

export function notesUnder(reading: ListedReading, display: Display): string {
  const { t } = display;
  const { fail } = reading;
  const doubts = bracketedDoubts(reading.doubts, t);
  if (fail?.first.id === reading.id) return lines(failStory(fail, display), ...doubts);
  const text = wholeNote(reading, display);
  const deletion = deletionIn(reading.amendments);
  return lines(
    deletion && describeDeletion(deletion, display),
    fail && t('export.recheck.of', { reading: describeValueAt(fail.first, reading, display) }),
    text && t('export.note', { text }),
    ...doubts,
  );
}

/** "68.0 °F (Early shift, 6 Jan 11:55), manual" */
export const describeMeasured = (batch: Batch, measurement: BatchMeasurement, display: Display) =>
  [
    `${formatBatchValue(batch, measurement.value, display.unit)} (${signature(measurement, display)})`,
    measurement.source === 'manual' && display.t('export.mark.manual.meaning'),
    ...bracketedDoubts(measurement.doubts, display.t),
    !batch.actions.some(({ id }) => id === measurement.id) && measurement.note,
  ]
    .filter(Boolean)
    .join(', ');

/** Why it failed, and what was noted with who and when. */
export function batchStory(batch: Batch, display: Display): string {
  const notes = new Map([...batch.notes, ...batch.actions].map((note) => [note.id, note]));
  const ender = batch.state === 'ended' ? ` (${signature(batch.end, display)})` : '';
  return lines(
    isFail(batch) && `${describeVerdict(batch, display)}${ender}`,
    ...bracketedDoubts(doubtsOnPass(batch), display.t),
    describeWithdrawn(batch, display),
    describeClockBack(batch, display.t),
    ...batch.deleted.map(
      ({ measurement, deletion }) =>
        `${describeMeasured(batch, measurement, display)} · ${describeDeletion(deletion, display)}`,
    ),
    batch.state === 'failed' && batch.actions.length === 0 && display.t('export.noAction'),
    ...[...notes.values()]
      .sort(byTime)
      .map((action) => `${noteText(action, display.t)} (${signature(action, display)})`),
  );
}
