import type { Display } from '../basics/time';
import { formatAgainst } from '../basics/limits';
import { isSettled, timeOf } from '../measuring/series';
import { fullLabel } from '../basics/text';
import {
  formatTemperature,
  RANGE_HIGH,
  RANGE_LOW,
  toGrid,
  toSteps,
  toTypedDegrees,
  unitSign,
  type MilliC,
  type Unit,
} from '../basics/temperature';
import { DAY_MS, MINUTE_MS } from '../basics/time';
import { doubtWords } from '../readings/remarks';
import {
  doubtsOnPass,
  isMistimed,
  type Batch,
  type BatchMeasurement,
  type BatchNote,
  type RunningBatch,
  type Stage,
} from './batch';
import type { EndReason } from './entries';

const STATE_WORDS: Record<Batch['state'], string> = {
  running: 'Cooling',
  passed: 'Passed',
  failed: 'Failed',
  ended: 'Ended early',
};

export const describeBatchState = (batch: Batch) =>
  doubtsOnPass(batch).length > 0 ? 'Passed with a warning' : STATE_WORDS[batch.state];

export const END_WORDS: Record<EndReason | 'firstDeleted', string> = {
  discarded: 'Discarded',
  reheated: 'Reheated',
  served: 'Served',
  mistake: 'Started by mistake',
  firstDeleted: 'The first measurement was deleted',
};

/** A code from a later version shows as it is. */
export const noteText = ({ text = '', code }: BatchNote) =>
  code && Object.hasOwn(END_WORDS, code) ? END_WORDS[code as EndReason] : text || (code ?? '');

/** "Cooling: chicken stock" */
export const batchTitle = ({ start }: Batch) => fullLabel(start);

/** "70 °F", or "21.1 °C (70 °F)" where the figure is not exact in the unit shown. */
export function describeTarget(target: MilliC, writtenIn: Unit, unit: Unit): string {
  const typed = (as: Unit) => `${toTypedDegrees(target, as)} ${unitSign(as)}`;
  const exact = unit === writtenIn || toGrid(toSteps(target, unit, 1) / 10, unit) === target;
  return exact ? typed(unit) : `${formatTemperature(target, unit)} (${typed(writtenIn)})`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function describeMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

/** "18 min". Rounded down, so that it never promises time that is not there. */
export function timeLeft({ next }: RunningBatch, now: number): string {
  const minutes = Math.floor((next.deadline.instant - now) / MINUTE_MS);
  return minutes < 1 ? 'under 1 min' : describeMinutes(minutes);
}

/** With the decimals that tell it from a figure of the rule that it only just missed. */
export function formatBatchValue({ start: { cooling } }: Batch, value: MilliC, unit: Unit): string {
  const missed = cooling.stages.map(({ to }) => ({ low: RANGE_LOW, high: to }));
  if (cooling.from !== undefined) missed.push({ low: cooling.from, high: RANGE_HIGH });
  return missed
    .map((limits) => formatAgainst(value, limits, unit))
    .reduce((longest, text) => (text.length > longest.length ? text : longest));
}

/** "24.5 °C at 11:55" */
export const describeMeasurement = (batch: Batch, measurement: BatchMeasurement, display: Display) =>
  `${formatBatchValue(batch, measurement.value, display.unit)} at ${display.time(measurement)}`;

/** "70 °F or below by 12:00" */
export const describeGoal = ({ start }: Batch, { to, deadline }: Stage, display: Display) =>
  `${describeTarget(to, start.unit, display.unit)} or below by ${display.time(deadline)}`;

/** "70 °F in 2 h: 68.0 °F at 11:55" */
export function describeStage(batch: Batch, { to, minutes, proof }: Stage, display: Display): string {
  const unproven = batch.state === 'running' ? 'not yet' : 'not passed';
  const shown = proof ? describeMeasurement(batch, proof, display) : unproven;
  return `${describeTarget(to, batch.start.unit, display.unit)} in ${describeMinutes(minutes)}: ${shown}`;
}

/** Why it stands as it does: its next goal, its proof, or the cause of its fail. */
export function describeVerdict(batch: Batch, display: Display): string {
  const target = (figure: MilliC) => describeTarget(figure, batch.start.unit, display.unit);
  if (batch.state === 'running') return describeGoal(batch, batch.next, display);
  if (batch.state === 'ended') return `Ended early: ${noteText(batch.end)}`;
  if (batch.state === 'passed') {
    const { to, proof } = batch.stages.at(-1)!;
    const minutes = Math.ceil((timeOf(proof!) - timeOf(batch.timedFrom)) / MINUTE_MS);
    return `Reached ${target(to)} in ${describeMinutes(minutes)}`;
  }
  const { failure } = batch;
  switch (failure.cause) {
    case 'startedCool': {
      const { from, stages } = batch.start.cooling;
      const cool = from === undefined ? `at ${target(stages.at(-1)!.to)} or below` : `below ${target(from)}`;
      return `First measured ${cool}, so its cooling time is unknown`;
    }
    case 'late':
      return failure.warm
        ? `Not cooled in time: ${describeMeasurement(batch, failure.warm, display)}`
        : `Not measured by ${display.time(failure.stage.deadline)}`;
    case 'clock':
      return "A phone's clock was wrong, so the cooling time is unknown";
    case 'warmed':
      return `Back above ${target(failure.stage.to)}: ${describeMeasurement(batch, failure.measurement, display)}`;
  }
}

/** What was done about a failed batch. Null for any other. */
export const describeActions = ({ state, actions }: Batch) =>
  state === 'failed' ? actions.map(noteText).join(' · ') || 'No action recorded' : null;

/** "24.5 °C at 11:55 · 21 °C or below by 12:25", or how it ended and what was done. */
export function describeProgress(batch: Batch, display: Display): string {
  const verdict = describeVerdict(batch, display);
  if (batch.state === 'running') return `${describeMeasurement(batch, batch.last, display)} · ${verdict}`;
  const state = batch.state !== 'ended' && describeBatchState(batch);
  return [state, verdict, ...doubtWords(doubtsOnPass(batch)), describeActions(batch)]
    .filter(Boolean)
    .join(' · ');
}

/** "3 cooling batches, 1 failed". Empty when there are none. */
export const describeBatchCounts = ({ total, failed }: { total: number; failed: number }) =>
  total === 0
    ? ''
    : `${total.toLocaleString('en')} cooling ${total === 1 ? 'batch' : 'batches'}, ${failed.toLocaleString('en')} failed`;

export const describeWithdrawn = ({ withdrawn }: Batch, display: Display) =>
  withdrawn.length === 0
    ? null
    : `The food was still hot, so the miss at ${withdrawn.map((deadline) => display.time(deadline)).join(' and ')} no longer counts`;

/** Null for less than a minute: clocks correct themselves by that much. */
export function describeClockBack({ putBack }: Batch): string | null {
  if (putBack < MINUTE_MS) return null;
  const far = putBack > DAY_MS ? 'over a day' : describeMinutes(Math.round(putBack / MINUTE_MS));
  return `A phone's clock was put back ${far}. The batch gets no extra time`;
}

/** Why a measurement cannot pass a stage. Null if it can. */
export function whyNotCounted({ timedFrom }: Batch, measurement: BatchMeasurement): string | null {
  if (measurement.id === timedFrom.id) return null;
  if (isMistimed(measurement, timedFrom)) return "Not counted: the phone's clock was wrong";
  return isSettled(measurement) ? null : 'Not counted: the value was not stable';
}
