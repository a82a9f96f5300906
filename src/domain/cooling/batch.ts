// A batch's state follows from its entries and the clock alone, so it is the same on every phone.
import { byTime, ofKind, type Entry } from '../journal/entry';
import { isSettled, sortTimeOf, timeOf, type SeriesValue, type Timed } from '../measuring/series';
import type { MilliC } from '../basics/temperature';
import { DAY_MS, MINUTE_MS, MOST_CLOCK_DIFFERENCE_MS, type Stamp } from '../basics/time';
import {
  batchEndEntry,
  batchMeasurementEntry,
  batchNoteEntry,
  clockBackEntry,
  measurementDeletionEntry,
  type BatchStart,
  type MeasurementDeletion,
} from './entries';

export type BatchMeasurement = SeriesValue &
  Pick<BatchStart, 'probeName' | 'phoneId' | 'ahead' | 'deadlineOffsets'>;

export interface Stage {
  to: MilliC;
  minutes: number;
  deadline: Stamp;
  /** The measurement that shows the target reached in time, and kept. */
  proof?: BatchMeasurement;
}

type BatchFailure = { at: Stamp } & (
  | { cause: 'startedCool' }
  /** `warm` shows the food still above the target. Without it, nothing was measured in time. */
  | { cause: 'late'; stage: Stage; warm?: BatchMeasurement }
  /** A deadline was missed, but a wrong clock had a part in that. */
  | { cause: 'clock' }
  | { cause: 'warmed'; stage: Stage; measurement: BatchMeasurement }
);

export interface BatchNote extends Stamp {
  id: string;
  text?: string;
  /** Stands for the text when the app offered the words. */
  code?: string;
  by?: string;
  after?: number;
}

type BatchState =
  /** `toCome` are the stages not yet passed, `next` first, with their deadlines as the clock will read. */
  | { state: 'running'; next: Stage; toCome: Stage[] }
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
  /** Missed deadlines that no longer count, because the food was then found to be still hot. */
  withdrawn: Stamp[];
  /** Those added to the batch itself, oldest first. */
  notes: BatchNote[];
  /** What was noted once it had failed, oldest first. An answer to a miss that was withdrawn is not among them. */
  actions: BatchNote[];
  /** How far the clock has been put back since the start. Stages are timed as if it had not been. */
  behind: number;
  /** The furthest that it was ever found to be behind. */
  putBack: number;
  /** The latest time that any clock has shown for it. Its next entry stores this as `after`. */
  latest: number;
};

export type RunningBatch = Extract<Batch, { state: 'running' }>;

const MEASURABLE_AFTER_FAIL_MS = 12 * 60 * MINUTE_MS;

export const hasWrongClock = ({ doubts = [] }: SeriesValue) => doubts.includes('clock');

/** How far the time that a value counts at is ahead of the server's clock. */
const leadOf = ({ ahead = 0, behind = 0 }: BatchMeasurement) => ahead + behind;

/** Whether the time since `timedFrom` is unknown. A clock that was wrong all along still gives true lengths of time. */
export function isMistimed(measurement: BatchMeasurement, timedFrom: BatchMeasurement) {
  if (timeOf(measurement) < sortTimeOf(measurement)) return true;
  // A fast clock was put right while the app could not see it.
  if (leadOf(timedFrom) - leadOf(measurement) > MOST_CLOCK_DIFFERENCE_MS) return true;
  return hasWrongClock(timedFrom) ? measurement.phoneId !== timedFrom.phoneId : hasWrongClock(measurement);
}

/** Any measurement can fail a batch. Only a stable or typed one with a true time can pass it. */
const canProve = (measurement: BatchMeasurement, timedFrom: BatchMeasurement) =>
  isSettled(measurement) && !isMistimed(measurement, timedFrom);

// In a tie the warmer value counts as the later, so that a tie never passes a batch.
const inOrderTaken = (a: SeriesValue, b: SeriesValue) =>
  sortTimeOf(a) - sortTimeOf(b) || (a.after ?? 0) - (b.after ?? 0) || a.value - b.value || byTime(a, b);

const deadlineOf = ({ cooling }: BatchStart, stage: number, timedFrom: BatchMeasurement): Stamp => ({
  instant: timeOf(timedFrom) + cooling.stages[stage]!.minutes * MINUTE_MS,
  offsetMin: timedFrom.deadlineOffsets?.[stage] ?? timedFrom.offsetMin,
});

/** The clock starts again at each measurement that shows the food still hot, until one shows that it is not. */
function startClock(start: BatchStart, [first, ...rest]: BatchMeasurement[]) {
  const { from } = start.cooling;
  let timedFrom = first!;
  const withdrawn: Stamp[] = [];
  if (from === undefined || timedFrom.value < from) return { timedFrom, withdrawn };
  for (const measurement of rest) {
    if (measurement.value < from) break;
    if (!canProve(measurement, timedFrom)) continue;
    const deadline = deadlineOf(start, 0, timedFrom);
    if (deadline.instant < timeOf(measurement)) withdrawn.push(deadline);
    timedFrom = measurement;
  }
  return { timedFrom, withdrawn };
}

/** What a stage is judged by. */
interface Course {
  timedFrom: BatchMeasurement;
  measurements: readonly BatchMeasurement[];
}

function proofOf({ to, deadline }: Stage, { timedFrom, measurements }: Course) {
  let proof: BatchMeasurement | undefined;
  for (const measurement of measurements) {
    if (measurement.value > to) proof = undefined;
    else if (canProve(measurement, timedFrom) && timeOf(measurement) <= deadline.instant)
      proof ??= measurement;
  }
  return proof;
}

/** `began` is the measurement with which the stage began: being above its target then is no fault. */
function failureOf(stage: Stage, began: BatchMeasurement, { timedFrom, measurements }: Course): BatchFailure {
  const inTime = measurements.filter((measurement) => sortTimeOf(measurement) <= stage.deadline.instant);
  const warmLater = measurements.slice(inTime.length).find(({ value }) => value > stage.to);
  if (warmLater && proofOf(stage, { timedFrom, measurements: inTime })) {
    const at = { instant: sortTimeOf(warmLater), offsetMin: warmLater.offsetMin };
    return { cause: 'warmed', at, stage, measurement: warmLater };
  }
  const warm = warmLater ?? inTime.slice(-1).find((last) => last !== began && last.value > stage.to);
  return { cause: 'late', at: stage.deadline, stage, warm };
}

/** Food that is first measured when it has already cooled shows nothing of how long that took. */
const coolestStart = ({ from, stages }: BatchStart['cooling']): MilliC => from ?? stages.at(-1)!.to + 1;

function firstMiss(stages: Stage[], course: Course, now: number) {
  return stages
    .flatMap((stage, index) =>
      !stage.proof && stage.deadline.instant <= now
        ? failureOf(stage, stages[index - 1]?.proof ?? course.timedFrom, course)
        : [],
    )
    .sort((a, b) => a.at.instant - b.at.instant)[0];
}

/**
 * Whether a cool value was ignored because its time was wrong, or a clock went past the deadline and then
 * came back.
 */
function isDueToClock({ to, deadline }: Stage, course: Course, seen: readonly Timed[]) {
  return (
    course.measurements.some((one) => one.value <= to && isMistimed(one, course.timedFrom)) ||
    seen.some((one) => one.instant < deadline.instant && deadline.instant <= sortTimeOf(one))
  );
}

function stateOf(
  stages: Stage[],
  onTheWall: (deadline: Stamp) => Stamp,
  failure?: BatchFailure,
  end?: BatchNote,
): BatchState {
  if (end && !(failure && failure.at.instant <= sortTimeOf(end))) return { state: 'ended', end };
  if (failure) return { state: 'failed', failure };
  const toCome = stages.flatMap((stage) =>
    stage.proof ? [] : { ...stage, deadline: onTheWall(stage.deadline) },
  );
  return toCome[0] ? { state: 'running', next: toCome[0], toCome } : { state: 'passed' };
}

/** Moves a value from a phone with a fast clock to its true time, `after`, so that it cannot end a stage early. */
function atTrueTime<One extends SeriesValue>(measurement: One, start: BatchStart): One {
  const { instant, after = Infinity } = measurement;
  const fast = hasWrongClock(measurement) && !hasWrongClock(start) && after < timeOf(measurement);
  return fast ? { ...measurement, behind: after - instant } : measurement;
}

/** Deleting the first measurement ends the batch: timed from a later one, late food could pass. */
function measurementsOf(start: BatchStart, entries: readonly Entry[]) {
  const later = ofKind(batchMeasurementEntry, entries)
    .map((one) => atTrueTime(one, start))
    .sort(inOrderTaken);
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

/** `entries` are those about the start, in any order. Deadlines to come are shown in the time zone of `now`. */
export function batchOf(start: BatchStart, entries: readonly Entry[], now: Stamp): Batch {
  const { measurements, deleted, cancelled, latestTaken } = measurementsOf(start, entries);
  const ends: BatchNote[] = ofKind(batchEndEntry, entries).map((one) => ({
    ...one,
    text: one.reason,
    code: one.reasonCode,
  }));
  if (cancelled) ends.push({ ...cancelled, code: 'firstDeleted' });
  const [end] = ends.sort(byTime);
  const notes = ofKind(batchNoteEntry, entries);
  const clockBacks = ofKind(clockBackEntry, entries);
  const behind = Math.max(0, ...clockBacks.map((one) => one.behind));
  // Putting the clock back does not undo a deadline that the record shows to have passed.
  const latest = Math.max(now.instant + behind, latestTaken, ...[...notes, ...clockBacks].map(sortTimeOf));
  const { timedFrom, withdrawn } = startClock(start, measurements);
  const course = { timedFrom, measurements };
  const stages = start.cooling.stages.map(({ to, minutes }, index): Stage => {
    const stage = { to, minutes, deadline: deadlineOf(start, index, timedFrom) };
    return { ...stage, proof: proofOf(stage, course) };
  });
  let failure: BatchFailure | undefined =
    start.value < coolestStart(start.cooling) && !cancelled
      ? { cause: 'startedCool', at: { instant: start.instant, offsetMin: start.offsetMin } }
      : firstMiss(stages, course, latest);
  const clockReadings = [...notes, ...clockBacks, { instant: now.instant + behind, after: latest }];
  if (failure?.cause === 'late' && isDueToClock(failure.stage, course, clockReadings))
    failure = { cause: 'clock', at: failure.at };
  const onTheWall = ({ instant, offsetMin }: Stamp) => ({
    instant: instant - behind,
    offsetMin: now.offsetMin === timedFrom.offsetMin ? offsetMin : now.offsetMin,
  });
  const outcome = stateOf(stages, onTheWall, failure, end);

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

/** The warnings stored with the values that a pass rests on, such as a probe that had failed its accuracy test. */
export const doubtsOnPass = ({ state, timedFrom, stages }: Batch) =>
  state === 'passed'
    ? [...new Set([timedFrom, ...stages.map(({ proof }) => proof!)].flatMap(({ doubts = [] }) => doubts))]
    : [];

/** A batch that was ended early has not passed, so it counts among the fails. */
export const isFail = ({ state }: Batch) => state === 'failed' || state === 'ended';

export const isOpenFail = ({ state, actions }: Batch) => state === 'failed' && actions.length === 0;

/** A late batch can still be measured: the value belongs in its record, and may show that it is still hot. */
export function canMeasure(batch: Batch, now: number): boolean {
  if (batch.state !== 'failed') return isRunning(batch);
  const { cause, at } = batch.failure;
  return isOpenFail(batch) && cause !== 'startedCool' && now - at.instant < MEASURABLE_AFTER_FAIL_MS;
}

/**
 * What a batch records when the clock is put back by `lost`. A clock that lost over a day was probably reset by a flat
 * battery and will be put right, so deadlines do not move for it. Until then its measurements do not count.
 */
export const afterClockBack = ({ behind }: Batch, now: number, lost: number) => ({
  after: now + behind + lost,
  behind: lost > DAY_MS ? behind : behind + lost,
});

/** How much of the time to the next deadline has gone, from 0 to 1. */
export const timeUsed = ({ next }: RunningBatch, now: number) =>
  Math.min(1, Math.max(0, 1 - (next.deadline.instant - now) / (next.minutes * MINUTE_MS)));
