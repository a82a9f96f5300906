import { batchOf, hasWrongClock, isRunning, type Batch } from '../../domain/cooling/batch';
import type { BatchStart } from '../../domain/cooling/entries';
import { MINUTE_MS, type Stamp } from '../../domain/basics/time';
import type { Entry } from '../../domain/journal/entry';
import type { Measurement, Outcome } from '../../domain/measuring/measurement';
import type { Cooling, FoodItem, Profile } from '../../domain/profile/profile';
import { seriesValueOf } from '../../domain/measuring/series';
import { RANGE_HIGH, RANGE_LOW } from '../../domain/basics/temperature';
import { describeMinutes, describeTarget } from '../../domain/cooling/figures';
import { batchTitle, describeMeasurement, describeVerdict, timeLeft } from '../../language/cooling';
import type { Display } from '../../language/display';
import type { Core } from '../core';
import type { Subject } from './subject';

/** The phone that measures. */
export interface Phone extends Pick<Core, 'clock' | 'serverClock'> {
  id?: string;
}

function measured(measurement: Measurement, { stages }: Cooling, { id, clock, serverClock }: Phone) {
  const { instant, offsetMin, probeName } = measurement;
  const ahead = Math.round(instant - serverClock.timeAt(instant));
  const deadlineOffsets = stages.map(({ minutes }) => clock.offsetAt(instant + minutes * MINUTE_MS));
  return {
    ...seriesValueOf(measurement),
    ...(id && { phoneId: id }),
    ...(ahead > 0 && { ahead }),
    ...(probeName && { probeName }),
    ...(deadlineOffsets.some((offset) => offset !== offsetMin) && { deadlineOffsets }),
  };
}

const bandsOf = (stages: readonly Cooling['stages'][number][]) =>
  stages.map(({ to }) => ({ low: RANGE_LOW, high: to }));

/** The P or F is the batch's, as it stands with the last of its entries. */
function outcomeOf(start: BatchStart, entries: Entry[]): Outcome {
  const entry = entries.at(-1) ?? start;
  const { state } = batchOf(start, entries, entry);
  return {
    entry,
    batch: { start, entries },
    result: state === 'running' ? null : state === 'passed' ? 'P' : 'F',
  };
}

/** With `from`, a first value below it fails the batch, so it is red before it is stored. */
export function newBatchSubject(profile: Profile, item: FoodItem, cooling: Cooling, phone: Phone): Subject {
  const { id: itemId, label, unit, ask } = item;
  const [first, ...later] = bandsOf(cooling.stages);
  const { to, minutes } = cooling.stages[0]!;
  return {
    key: itemId,
    itemId,
    label,
    caption: ({ t }) => t('measuring.batch.new'),
    offer: ({ t }) => ({ title: t('measuring.batch.new'), detail: t('measuring.batch.newDetail') }),
    ...(cooling.from === undefined
      ? {
          limits: first!,
          laterLimits: later,
          aim: ({ t, unit: shown }) =>
            t('measuring.batch.aim', {
              target: describeTarget(to, unit, shown),
              time: describeMinutes(minutes),
            }),
        }
      : { limits: { low: cooling.from, high: RANGE_HIGH } }),
    outcomeOf(measurement) {
      const snapshot = { itemId, label, unit, cooling, location: profile.location };
      const start: BatchStart = { ...measured(measurement, cooling, phone), kind: 'batch', ...snapshot };
      return { ...outcomeOf(start, []), ...(ask && { ask }) };
    },
  };
}

/** A subject is not renewed while a sheet is open, so a value is judged against the `newest` that is known. */
export function batchSubject(
  batch: Batch,
  now: Stamp,
  phone: Phone,
  newest: () => Batch | undefined,
): Subject {
  const { id, start, stages } = batch;
  const [limits = bandsOf(stages).at(-1)!, ...laterLimits] = bandsOf(stages.filter(({ proof }) => !proof));
  const caption = ({ t, time }: Display) =>
    isRunning(batch)
      ? t('measuring.batch.running', { time: time(start), left: timeLeft(batch, now.instant, t) })
      : t('measuring.batch.over', { time: time(start) });
  return {
    key: id,
    itemId: start.itemId,
    label: batchTitle(batch),
    caption,
    offer: (display) => ({
      title: batchTitle(batch),
      detail: `${caption(display)}\n${describeMeasurement(batch, batch.last, display)}`,
    }),
    limits,
    laterLimits,
    aim: (display) => describeVerdict(batch, display),
    outcomeOf(measurement) {
      const { entries, behind, latest, timedFrom } = newest() ?? batch;
      // On a phone whose clock is wrong, the server's time shows which deadlines have really passed.
      const instant = hasWrongClock(timedFrom)
        ? measurement.instant
        : phone.serverClock.timeAt(measurement.instant);
      const after =
        instant < measurement.instant
          ? batchOf(start, entries, { ...now, instant }).latest
          : Math.max(latest, instant);
      const entry = {
        ...measured(measurement, start.cooling, phone),
        kind: 'batchMeasurement',
        about: id,
        after,
        ...(behind > 0 && { behind }),
      };
      return outcomeOf(start, [...entries, entry]);
    },
  };
}
