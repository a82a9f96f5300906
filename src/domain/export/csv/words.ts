// The words in the CSV files and the API. Programs read them, so they follow neither the language nor the screens' wording.
import { formatAgainst } from '../../basics/limits';
import type { Unit } from '../../basics/temperature';
import { lines } from '../../basics/text';
import { DAY_MS, dayOf, MINUTE_MS, wallClockMs, type Stamp } from '../../basics/time';
import { doubtsOnPass, type Batch, type BatchMeasurement, type BatchNote } from '../../cooling/batch';
import { describeMinutes, describeTarget, formatBatchValue } from '../../cooling/figures';
import type { Fail } from '../../day/fails';
import { laterNotes } from '../../journal/amendments';
import { byTime } from '../../journal/entry';
import { joinNote, type Doubt, type StoredReading } from '../../readings/reading';
import { clockMinute, isoDate } from '../calendar';

const DOUBTS = new Map<string, string>(
  Object.entries({
    unstable: 'Stored before stable',
    rising: 'Stored while still rising',
    falling: 'Stored while still falling',
    unmoved: 'Probe had not moved since the last reading',
    infrared: 'Infrared, surface only',
    clock: "Phone's clock in doubt",
    inaccurate: 'Probe had failed its accuracy check',
  } satisfies Record<Doubt, string>),
);

const REASONS = new Map(
  Object.entries({
    wrongItem: 'Wrong item',
    wrongBatch: 'Wrong batch',
    duplicate: 'Duplicate',
    mistyped: 'Mistyped',
    notInFood: 'Probe not in the food',
    discarded: 'Discarded',
    reheated: 'Reheated',
    served: 'Served',
    mistake: 'Started by mistake',
    firstDeleted: 'The first measurement was deleted',
  }),
);

/** A code from a later version stays as it is. */
const reasonOf = ({ text = '', code = '' }: Pick<BatchNote, 'text' | 'code'>) =>
  REASONS.get(code) ?? (text || code);

export const doubtNotes = (doubts: readonly string[] = []) =>
  doubts.map((doubt) => `[${DOUBTS.get(doubt) ?? `In doubt: ${doubt}`}]`);

/** "Door closed (Late shift, 6 Jan 16:04)" */
export function signed(text: string, entry: Stamp & { by?: string }) {
  const [, day, month] = new Date(wallClockMs(entry)).toUTCString().split(' ');
  return `${text} (${entry.by ? `${entry.by}, ` : ''}${Number(day)} ${month} ${clockMinute(entry)})`;
}

/** What users wrote, then in brackets what the app knows. `fail` is the one that the reading began or rechecks. */
export function readingNote(reading: StoredReading, fail: Fail | undefined, unit: Unit): string {
  const valueAt = (other: StoredReading) =>
    `${formatAgainst(other.value, other, unit)} at ${clockMinute(other)}` +
    (dayOf(other) === dayOf(reading) ? '' : ` on ${isoDate(dayOf(other))}`);
  const links =
    fail && fail.first.id !== reading.id
      ? [`[Recheck of ${valueAt(fail.first)}]`]
      : (fail?.rechecks.map((recheck) => `[Rechecked: ${valueAt(recheck)}]`) ?? []);
  const later = laterNotes(reading.amendments).map((note) => signed(note.text, note));
  return lines(joinNote(reading.note, ...later), ...links, ...doubtNotes(reading.doubts));
}

export const measurementNote = (batch: Batch, measurement: BatchMeasurement, unit: Unit) =>
  [
    signed(formatBatchValue(batch, measurement.value, unit), measurement),
    measurement.source === 'manual' && 'manual',
    ...doubtNotes(measurement.doubts),
    !batch.actions.some(({ id }) => id === measurement.id) && measurement.note,
  ]
    .filter(Boolean)
    .join(', ');

function whyFailed(batch: Batch, unit: Unit) {
  if (batch.state === 'ended') return signed(`Ended early: ${reasonOf(batch.end)}`, batch.end);
  if (batch.state !== 'failed') return null;
  const { failure, start } = batch;
  const target = (figure: number) => describeTarget(figure, start.unit, unit);
  const valueAt = (one: BatchMeasurement) =>
    `${formatBatchValue(batch, one.value, unit)} at ${clockMinute(one)}`;
  switch (failure.cause) {
    case 'startedCool': {
      const { from, stages } = start.cooling;
      const cool = from === undefined ? `at ${target(stages.at(-1)!.to)} or below` : `below ${target(from)}`;
      return `First measured ${cool}, so its cooling time is unknown`;
    }
    case 'late':
      return failure.warm
        ? `Not cooled in time: ${valueAt(failure.warm)}`
        : `Not measured by ${clockMinute(failure.stage.deadline)}`;
    case 'clock':
      return "A phone's clock was wrong, so the cooling time is unknown";
    case 'warmed':
      return `Back above ${target(failure.stage.to)}: ${valueAt(failure.measurement)}`;
  }
}

export function batchNote(batch: Batch, unit: Unit): string {
  const { withdrawn, putBack, actions } = batch;
  const far = putBack > DAY_MS ? 'over a day' : describeMinutes(Math.round(putBack / MINUTE_MS));
  const notes = new Map([...batch.notes, ...actions].map((note) => [note.id, note]));
  return lines(
    whyFailed(batch, unit),
    ...doubtNotes(doubtsOnPass(batch)),
    withdrawn.length > 0 &&
      `The food was still hot, so the miss at ${withdrawn.map(clockMinute).join(' and ')} no longer counts`,
    putBack >= MINUTE_MS && `A phone's clock was put back ${far}. The batch gets no extra time`,
    ...batch.deleted.map(({ measurement, deletion }) => {
      const reason = reasonOf({ text: deletion.reason, code: deletion.reasonCode });
      const deleted = reason ? `Deleted: ${reason}` : 'Deleted';
      return `${measurementNote(batch, measurement, unit)} · ${deletion.by ? signed(deleted, deletion) : deleted}`;
    }),
    batch.state === 'failed' && actions.length === 0 && 'No action recorded',
    ...[...notes.values()].sort(byTime).map((note) => signed(reasonOf(note), note)),
  );
}
