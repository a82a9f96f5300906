// A batch's state follows from its entries and the clock alone, so it is the same on every phone.
import { byTime, ofKind, type Entry } from '../journal/entry';
import { isSettled, sortTimeOf, timeOf, type SeriesValue } from '../measuring/series';
import type { MilliC } from '../basics/temperature';
import { DAY_MS, MINUTE_MS, type Stamp } from '../basics/time';
import {
  batchEndEntry,
  batchMeasurementEntry,
  batchNoteEntry,
  clockBackEntry,
  measurementDeletionEntry,
  type BatchStart,
  type MeasurementDeletion,
} from './entries';

export type BatchMeasurement = SeriesValue & { probeName?: string };

export interface Stage {
  to: MilliC;
  minutes: number;
  deadline: Stamp;
  /** The measurement that shows the target reached in time, and kept. */
  proof?: BatchMeasurement;
}

type BatchFailure = { at: Stamp } & (
  | { cause: 'startedCool' }
  | { cause: 'late'; stage: Stage }
  | { cause: 'warmed'; stage: Stage; measurement: BatchMeasurement }
);

interface BatchNote extends Stamp {
  id: string;
  text: string;
  by?: string;
  after?: number;
}

type BatchState =
  | { state: 'running'; next: Stage }
  | { state: 'passed' }
  | { state: 'failed'; failure: BatchFailure }
  | { state: 'ended'; end: BatchNote };

export type Batch = BatchState & {
  id: string;
  start: BatchStart;
  /** All that are about the start. */
  entries: readonly Entry[];
  /** It may have been ended after it had failed. */
  end?: BatchNote;
  /** In the order in which they were taken, from the start on. The start stays even when it is deleted. */
  measurements: BatchMeasurement[];
  deleted: { measurement: BatchMeasurement; deletion: MeasurementDeletion }[];
  last: BatchMeasurement;
  /** The measurement from which the stages are timed. */
  timedFrom: BatchMeasurement;
  stages: Stage[];
  /** Deadlines that had passed when the food proved to be still hot. */
  withdrawn: Stamp[];
  /** Those added to the batch itself, oldest first. */
  notes: BatchNote[];
  /** What was noted once it had failed, oldest first. An answer to a miss that was withdrawn is not among them. */
  actions: BatchNote[];
  /** How far the clock has been put back since the start. Stages are timed as if it had not been. */
  behind: number;
  /** The furthest that it was ever found to be behind. */
  putBack: number;
  /** The latest time that it is known to have reached, which is its next entry's `after`. */
  latest: number;
};

export type RunningBatch = Extract<Batch, { state: 'running' }>;

/** As long as a failed reading stays on offer for a recheck. */
const MEASURABLE_AFTER_FAIL_MS = 12 * 60 * MINUTE_MS;

export const isMistimed = (measurement: SeriesValue) => timeOf(measurement) < sortTimeOf(measurement);

/** Any measurement can tell against a batch. Only these can tell for it. */
const canProve = (measurement: SeriesValue) => isSettled(measurement) && !isMistimed(measurement);

// Where nothing shows which came last, the warmer did, so that a tie never passes a batch.
const inOrderTaken = (a: SeriesValue, b: SeriesValue) =>
  sortTimeOf(a) - sortTimeOf(b) || (a.after ?? 0) - (b.after ?? 0) || a.value - b.value || byTime(a, b);

const minutesAfter = (measurement: SeriesValue, minutes: number): Stamp => ({
  instant: timeOf(measurement) + minutes * MINUTE_MS,
  offsetMin: measurement.offsetMin,
});

/** The clock starts again at each measurement that shows the food still hot, until one shows that it is not. */
function startClock({ cooling: { from, stages } }: BatchStart, [first, ...rest]: BatchMeasurement[]) {
  let timedFrom = first!;
  const withdrawn: Stamp[] = [];
  if (from === undefined || timedFrom.value < from) return { timedFrom, withdrawn };
  for (const measurement of rest) {
    if (measurement.value < from) break;
    if (!canProve(measurement)) continue;
    const deadline = minutesAfter(timedFrom, stages[0]!.minutes);
    if (deadline.instant < timeOf(measurement)) withdrawn.push(deadline);
    timedFrom = measurement;
  }
  return { timedFrom, withdrawn };
}

function proofOf({ to, deadline }: Stage, measurements: readonly BatchMeasurement[]) {
  let proof: BatchMeasurement | undefined;
  for (const measurement of measurements) {
    if (measurement.value > to) proof = undefined;
    else if (canProve(measurement) && timeOf(measurement) <= deadline.instant) proof ??= measurement;
  }
  return proof;
}

function failureOf(stage: Stage, measurements: readonly BatchMeasurement[]): BatchFailure {
  const inTime = measurements.filter((measurement) => sortTimeOf(measurement) <= stage.deadline.instant);
  const warm = measurements.slice(inTime.length).find(({ value }) => value > stage.to);
  return warm && proofOf(stage, inTime)
    ? {
        cause: 'warmed',
        at: { instant: sortTimeOf(warm), offsetMin: warm.offsetMin },
        stage,
        measurement: warm,
      }
    : { cause: 'late', at: stage.deadline, stage };
}

/** Food that is first measured when it has already cooled shows nothing of how long that took. */
const coolestStart = ({ from, stages }: BatchStart['cooling']): MilliC => from ?? stages.at(-1)!.to + 1;

function firstMiss(stages: Stage[], measurements: BatchMeasurement[], now: number) {
  return stages
    .filter(({ proof, deadline }) => !proof && deadline.instant <= now)
    .map((stage) => failureOf(stage, measurements))
    .sort((a, b) => a.at.instant - b.at.instant)[0];
}

function stateOf(
  stages: Stage[],
  now: Stamp,
  behind: number,
  failure?: BatchFailure,
  end?: BatchNote,
): BatchState {
  if (end && !(failure && failure.at.instant <= sortTimeOf(end))) return { state: 'ended', end };
  if (failure) return { state: 'failed', failure };
  const next = stages.find(({ proof }) => !proof);
  if (!next) return { state: 'passed' };
  // A deadline to come is read against the clock on the wall, which may have changed since the start.
  const deadline = { instant: next.deadline.instant - behind, offsetMin: now.offsetMin };
  return { state: 'running', next: { ...next, deadline } };
}

/** Deleting the first measurement ends the batch: timed from a later one, late food could pass. */
function measurementsOf(start: BatchStart, entries: readonly Entry[]) {
  const later = ofKind(batchMeasurementEntry, entries).sort(inOrderTaken);
  const deletions = ofKind(measurementDeletionEntry, entries).sort(byTime);
  const deletionOf = ({ id }: BatchMeasurement) =>
    deletions.find(({ measurementId }) => measurementId === id);
  return {
    measurements: [start, ...later.filter((measurement) => !deletionOf(measurement))],
    deleted: [start, ...later].flatMap((measurement) => {
      const deletion = deletionOf(measurement);
      return deletion ? { measurement, deletion } : [];
    }),
    cancelled: deletionOf(start),
    latestTaken: Math.max(...[start, ...later].map(sortTimeOf)),
  };
}

/** `entries` are those about the start, in any order. */
export function batchOf(start: BatchStart, entries: readonly Entry[], now: Stamp): Batch {
  const { measurements, deleted, cancelled, latestTaken } = measurementsOf(start, entries);
  const ends: BatchNote[] = ofKind(batchEndEntry, entries).map((one) => ({ ...one, text: one.reason }));
  if (cancelled) ends.push({ ...cancelled, text: 'Its first measurement was deleted' });
  const [end] = ends.sort(byTime);
  const notes = ofKind(batchNoteEntry, entries);
  const clockBacks = ofKind(clockBackEntry, entries);
  const behind = Math.max(0, ...clockBacks.map((one) => one.behind));
  // Putting the clock back does not undo a deadline that the record shows to have passed.
  const latest = Math.max(now.instant + behind, latestTaken, ...[...notes, ...clockBacks].map(sortTimeOf));
  const { timedFrom, withdrawn } = startClock(start, measurements);
  const stages = start.cooling.stages.map(({ to, minutes }): Stage => {
    const stage = { to, minutes, deadline: minutesAfter(timedFrom, minutes) };
    return { ...stage, proof: proofOf(stage, measurements) };
  });
  const failure: BatchFailure | undefined =
    start.value < coolestStart(start.cooling) && !cancelled
      ? { cause: 'startedCool', at: minutesAfter(start, 0) }
      : firstMiss(stages, measurements, latest);
  const outcome = stateOf(stages, now, behind, failure, end);

  const said: BatchNote[] = [
    ...notes,
    ...measurements.flatMap(({ note, ...measurement }) => (note ? { ...measurement, text: note } : [])),
    ...(end ? [end] : []),
  ];
  const failedAt = outcome.state === 'failed' ? outcome.failure.at.instant : Infinity;
  return {
    end,
    ...outcome,
    id: start.id,
    start,
    entries,
    measurements,
    deleted,
    last: measurements.at(-1)!,
    timedFrom,
    stages,
    withdrawn,
    notes: notes.sort(byTime),
    actions: said.filter((note) => sortTimeOf(note) >= failedAt).sort(byTime),
    behind,
    putBack: Math.max(0, ...clockBacks.map((one) => sortTimeOf(one) - one.instant)),
    latest,
  };
}

export const isRunning = (batch: Batch): batch is RunningBatch => batch.state === 'running';

/** A batch that was ended early is no pass, so it counts among the fails. */
export const isFail = ({ state }: Batch) => state === 'failed' || state === 'ended';

export const isOpenFail = ({ state, actions }: Batch) => state === 'failed' && actions.length === 0;

/** A late batch can still be measured: the value belongs in its record, and may show that it is still hot. */
export function canMeasure(batch: Batch, now: number): boolean {
  if (batch.state !== 'failed') return isRunning(batch);
  const { cause, at } = batch.failure;
  return isOpenFail(batch) && cause !== 'startedCool' && now - at.instant < MEASURABLE_AFTER_FAIL_MS;
}

/**
 * What a batch records of a clock that has just lost this much. One that lost over a day has been reset, as by a flat
 * battery, and is expected to come right: until it has, its measurements are mistimed.
 */
export const afterClockBack = ({ behind }: Batch, now: number, lost: number) => ({
  after: now + behind + lost,
  behind: lost > DAY_MS ? behind : behind + lost,
});

/** How much of the time to the next deadline has gone, from 0 to 1. */
export const timeUsed = ({ next }: RunningBatch, now: number) =>
  Math.min(1, Math.max(0, 1 - (next.deadline.instant - now) / (next.minutes * MINUTE_MS)));
