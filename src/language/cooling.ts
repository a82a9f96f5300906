import type { TFunction } from 'i18next';

import type { MilliC } from '../domain/basics/temperature';
import { dotted, fullLabel } from '../domain/basics/text';
import { DAY_MS, MINUTE_MS } from '../domain/basics/time';
import {
  doubtsOnPass,
  isMistimed,
  type Batch,
  type BatchMeasurement,
  type BatchNote,
  type RunningBatch,
  type Stage,
} from '../domain/cooling/batch';
import { END_REASONS } from '../domain/cooling/entries';
import { describeMinutes, describeTarget, formatBatchValue } from '../domain/cooling/figures';
import { isSettled, timeOf } from '../domain/measuring/series';
import type { Display } from './display';
import { doubtWords } from './readings';

export const batchTitle = ({ start }: Batch) => fullLabel(start);

export const describeBatchState = (batch: Batch, t: TFunction) =>
  doubtsOnPass(batch).length > 0 ? t('cooling.passedWithWarning') : t(`cooling.state.${batch.state}`);

/** A code from a later version shows as it is. */
export function noteText({ text, code = '' }: BatchNote, t: TFunction): string {
  const reason = [...END_REASONS, 'firstDeleted' as const].find((known) => known === code);
  return reason ? t(`cooling.reason.${reason}`) : text || code;
}

/** "18 min". Rounded down, so that it never promises time that is not there. */
export function timeLeft({ next }: RunningBatch, now: number, t: TFunction): string {
  const minutes = Math.floor((next.deadline.instant - now) / MINUTE_MS);
  return minutes < 1 ? t('cooling.underAMinute') : describeMinutes(minutes);
}

/** "24.5 °C at 11:55" */
export const describeMeasurement = (
  batch: Batch,
  measurement: BatchMeasurement,
  { t, unit, time }: Display,
) =>
  t('cooling.valueAt', { value: formatBatchValue(batch, measurement.value, unit), time: time(measurement) });

/** "70 °F or below by 12:00" */
export const describeGoal = ({ start }: Batch, { to, deadline }: Stage, { t, unit, time }: Display) =>
  t('cooling.goal', { target: describeTarget(to, start.unit, unit), time: time(deadline) });

/** "70 °F in 2 h: 68.0 °F at 11:55" */
export function describeStage(batch: Batch, { to, minutes, proof }: Stage, display: Display): string {
  const rule = {
    target: describeTarget(to, batch.start.unit, display.unit),
    within: describeMinutes(minutes),
  };
  return proof
    ? display.t('cooling.stage.passed', { ...rule, measurement: describeMeasurement(batch, proof, display) })
    : display.t(batch.state === 'running' ? 'cooling.stage.notYet' : 'cooling.stage.notPassed', rule);
}

/** A batch's next goal, what it reached, or why it failed. */
export function describeVerdict(batch: Batch, display: Display): string {
  const { t } = display;
  const target = (figure: MilliC) => describeTarget(figure, batch.start.unit, display.unit);
  const measured = (measurement: BatchMeasurement) => describeMeasurement(batch, measurement, display);
  const lastStage = batch.stages.at(-1)!;
  if (batch.state === 'running') return describeGoal(batch, batch.next, display);
  if (batch.state === 'ended') return t('cooling.verdict.ended', { reason: noteText(batch.end, t) });
  if (batch.state === 'passed') {
    const minutes = Math.ceil((timeOf(lastStage.proof!) - timeOf(batch.timedFrom)) / MINUTE_MS);
    return t('cooling.verdict.passed', { target: target(lastStage.to), time: describeMinutes(minutes) });
  }
  const { failure } = batch;
  switch (failure.cause) {
    case 'startedCool': {
      const { from } = batch.start.cooling;
      return from === undefined
        ? t('cooling.verdict.startedCold', { target: target(lastStage.to) })
        : t('cooling.verdict.startedBelow', { target: target(from) });
    }
    case 'late':
      return failure.warm
        ? t('cooling.verdict.notCooled', { measurement: measured(failure.warm) })
        : t('cooling.verdict.notMeasured', { time: display.time(failure.stage.deadline) });
    case 'clock':
      return t('cooling.verdict.clock');
    case 'warmed':
      return t('cooling.verdict.warmed', {
        target: target(failure.stage.to),
        measurement: measured(failure.measurement),
      });
  }
}

/** What was done about a failed batch. Null for any other. */
export const describeActions = ({ state, actions }: Batch, t: TFunction) =>
  state === 'failed'
    ? dotted(...actions.map((action) => noteText(action, t))) || t('cooling.action.none')
    : null;

/** "24.5 °C at 11:55 · 21 °C or below by 12:25", or how it ended and what was done. */
export function describeProgress(batch: Batch, display: Display): string {
  const { t } = display;
  const verdict = describeVerdict(batch, display);
  if (batch.state === 'running') return dotted(describeMeasurement(batch, batch.last, display), verdict);
  const state = batch.state !== 'ended' && describeBatchState(batch, t);
  return dotted(state, verdict, ...doubtWords(doubtsOnPass(batch), t), describeActions(batch, t));
}

/** "3 cooling batches, 1 failed". Empty when there are none. */
export const describeBatchCounts = ({ total, failed }: { total: number; failed: number }, t: TFunction) =>
  total === 0
    ? ''
    : `${t('cooling.batches', { count: total })}, ${t('cooling.failedCount', { count: failed })}`;

export const describeWithdrawn = ({ withdrawn }: Batch, { t, time }: Display) =>
  withdrawn.length === 0 ? null : t('cooling.withdrawn', { times: withdrawn.map(time).join(', ') });

/** Null for less than a minute: clocks correct themselves by that much. */
export function describeClockBack({ putBack }: Batch, t: TFunction): string | null {
  if (putBack < MINUTE_MS) return null;
  if (putBack > DAY_MS) return t('cooling.clockFarBack');
  return t('cooling.clockBack', { time: describeMinutes(Math.round(putBack / MINUTE_MS)) });
}

/** Why a measurement cannot pass a stage. Null if it can. */
export function whyNotCounted({ timedFrom }: Batch, measurement: BatchMeasurement, t: TFunction) {
  if (measurement.id === timedFrom.id) return null;
  if (isMistimed(measurement, timedFrom)) return t('cooling.notCounted.clock');
  return isSettled(measurement) ? null : t('cooling.notCounted.unstable');
}
