// A batch's state follows from its entries and the clock alone, so it is the same on every phone.
import { byTime, ofKind, type Entry } from '../journal/entry';
import { isSettled, placeOf, type SeriesValue } from '../series';
import type { MilliC } from '../temperature';
import { MINUTE_MS, type Stamp } from '../time';
import {
  batchEndEntry,
  batchMeasurementEntry,
  batchNoteEntry,
  type BatchEnd,
  type BatchStart,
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
  | { cause: 'startedCool'; from: MilliC }
  | { cause: 'late'; stage: Stage }
  | { cause: 'warmed'; stage: Stage; measurement: BatchMeasurement }
);

interface BatchNote extends Stamp {
  id: string;
  text: string;
  by?: string;
  after?: number;
}

type Outcome =
  | { state: 'running'; next: Stage }
  | { state: 'passed' }
  | { state: 'failed'; failure: BatchFailure }
  | { state: 'ended'; end: BatchEnd };

export type Batch = Outcome & {
  id: string;
  start: BatchStart;
  /** All that are about the start. */
  entries: readonly Entry[];
  /** It may have been ended after it had failed. */
  end?: BatchEnd;
  /** In the order in which they were taken, from the start on. */
  measurements: BatchMeasurement[];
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
  /** The latest instant in its record, which is the next measurement's `after`. */
  latest: number;
};

export type RunningBatch = Extract<Batch, { state: 'running' }>;

/** As long as a failed reading stays on offer for a recheck. */
const MEASURABLE_AFTER_FAIL_MS = 12 * 60 * MINUTE_MS;

export const isMistimed = (measurement: SeriesValue) => measurement.instant < placeOf(measurement);

/** Any measurement can tell against a batch. Only these can tell for it. */
const canProve = (measurement: SeriesValue) => isSettled(measurement) && !isMistimed(measurement);

// Where nothing shows which came last, the warmer did, so that a tie never passes a batch.
const inOrderTaken = (a: SeriesValue, b: SeriesValue) =>
  placeOf(a) - placeOf(b) || (a.after ?? 0) - (b.after ?? 0) || a.value - b.value || byTime(a, b);

const minutesAfter = ({ instant, offsetMin }: Stamp, minutes: number): Stamp => ({
  instant: instant + minutes * MINUTE_MS,
  offsetMin,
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
    if (deadline.instant < measurement.instant) withdrawn.push(deadline);
    timedFrom = measurement;
  }
  return { timedFrom, withdrawn };
}

function proofOf({ to, deadline }: Stage, measurements: readonly BatchMeasurement[]) {
  let proof: BatchMeasurement | undefined;
  for (const measurement of measurements) {
    if (measurement.value > to) proof = undefined;
    else if (canProve(measurement) && measurement.instant <= deadline.instant) proof ??= measurement;
  }
  return proof;
}

function failureOf(stage: Stage, measurements: readonly BatchMeasurement[]): BatchFailure {
  const inTime = measurements.filter((measurement) => placeOf(measurement) <= stage.deadline.instant);
  const warm = measurements.slice(inTime.length).find(({ value }) => value > stage.to);
  return warm && proofOf(stage, inTime)
    ? { cause: 'warmed', at: { instant: placeOf(warm), offsetMin: warm.offsetMin }, stage, measurement: warm }
    : { cause: 'late', at: stage.deadline, stage };
}

function firstFailure(start: BatchStart, stages: Stage[], measurements: BatchMeasurement[], now: number) {
  const { from } = start.cooling;
  if (from !== undefined && start.value < from)
    return { cause: 'startedCool', at: minutesAfter(start, 0), from } satisfies BatchFailure;
  return stages
    .filter(({ proof, deadline }) => !proof && deadline.instant <= now)
    .map((stage) => failureOf(stage, measurements))
    .sort((a, b) => a.at.instant - b.at.instant)[0];
}

function outcomeOf(stages: Stage[], now: Stamp, failure?: BatchFailure, end?: BatchEnd): Outcome {
  if (end && !(failure && failure.at.instant <= placeOf(end))) return { state: 'ended', end };
  if (failure) return { state: 'failed', failure };
  const next = stages.find(({ proof }) => !proof);
  if (!next) return { state: 'passed' };
  // A deadline to come is read against the clock on the wall, which may have changed since the start.
  return { state: 'running', next: { ...next, deadline: { ...next.deadline, offsetMin: now.offsetMin } } };
}

/** `entries` are those about the start, in any order. */
export function batchOf(start: BatchStart, entries: readonly Entry[], now: Stamp): Batch {
  const measurements = [start, ...ofKind(batchMeasurementEntry, entries).sort(inOrderTaken)];
  const [end] = ofKind(batchEndEntry, entries).sort(byTime);
  const notes = ofKind(batchNoteEntry, entries);
  const latest = Math.max(...measurements.map(placeOf), ...notes.map(placeOf));
  const { timedFrom, withdrawn } = startClock(start, measurements);
  const stages = start.cooling.stages.map(({ to, minutes }): Stage => {
    const stage = { to, minutes, deadline: minutesAfter(timedFrom, minutes) };
    return { ...stage, proof: proofOf(stage, measurements) };
  });
  // Putting the clock back does not undo a deadline that the record shows to have passed.
  const failure = firstFailure(start, stages, measurements, Math.max(now.instant, latest));
  const outcome = outcomeOf(stages, now, failure, end);

  const said: BatchNote[] = [
    ...notes,
    ...measurements.flatMap(({ note, ...measurement }) => (note ? { ...measurement, text: note } : [])),
    ...(end ? [{ ...end, text: end.reason }] : []),
  ];
  const failedAt = outcome.state === 'failed' ? outcome.failure.at.instant : Infinity;
  return {
    end,
    ...outcome,
    id: start.id,
    start,
    entries,
    measurements,
    last: measurements.at(-1)!,
    timedFrom,
    stages,
    withdrawn,
    notes: notes.sort(byTime),
    actions: said.filter((note) => placeOf(note) >= failedAt).sort(byTime),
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

/** How much of the time to the next deadline has gone, from 0 to 1. */
export const timeUsed = ({ next }: RunningBatch, now: number) =>
  Math.min(1, Math.max(0, 1 - (next.deadline.instant - now) / (next.minutes * MINUTE_MS)));
