// What the prints and the file say of a cooling batch beside its figures.
import { doubtsOnPass, isFail, type Batch, type BatchMeasurement } from '../cooling/batch';
import {
  describeActions,
  describeClockBack,
  describeVerdict,
  describeWithdrawn,
  formatBatchValue,
  noteText,
} from '../cooling/words';
import type { Display } from '../basics/time';
import { byTime } from '../journal/entry';
import { describeDeletion, doubtWords, signature } from '../readings/remarks';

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
