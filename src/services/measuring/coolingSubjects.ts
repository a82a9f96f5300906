import { batchOf, doubtsOnPass, hasWrongClock, isRunning, type Batch } from '../../domain/cooling/batch';
import type { BatchStart } from '../../domain/cooling/entries';
import {
  batchTitle,
  describeClockBack,
  describeMeasurement,
  describeMinutes,
  describeTarget,
  describeVerdict,
  describeWithdrawn,
  timeLeft,
  whyNotCounted,
} from '../../domain/cooling/words';
import { MINUTE_MS, type Display, type Stamp } from '../../domain/basics/time';
import type { Entry } from '../../domain/journal/entry';
import type { Measurement } from '../../domain/measuring/measurement';
import type { Cooling, FoodItem, Profile } from '../../domain/profile/profile';
import { seriesValueOf } from '../../domain/measuring/series';
import { RANGE_HIGH, RANGE_LOW } from '../../domain/basics/temperature';
import { doubtWords } from '../../domain/readings/remarks';
import type { Core } from '../core';
import type { Outcome, Subject } from './subject';

/** The phone that measures. */
export interface Phone extends Pick<Core, 'clock' | 'serverClock'> {
  id?: string;
  display(): Display;
}

function measured(measurement: Measurement, { stages }: Cooling, { id, clock }: Phone) {
  const { instant, offsetMin, probeName } = measurement;
  const deadlineOffsets = stages.map(({ minutes }) => clock.offsetAt(instant + minutes * MINUTE_MS));
  return {
    ...seriesValueOf(measurement),
    ...(id && { phoneId: id }),
    ...(probeName && { probeName }),
    ...(deadlineOffsets.some((offset) => offset !== offsetMin) && { deadlineOffsets }),
  };
}

const bandsOf = (stages: readonly Cooling['stages'][number][]) =>
  stages.map(({ to }) => ({ low: RANGE_LOW, high: to }));

const TITLES = { passed: 'Cooling passed', failed: 'Cooling failed', ended: 'Measurement stored' };

/** The P or F is the batch's, as it stands with this entry. */
function outcomeOf(entry: Entry, batch: Batch, before: Batch | null, display: Display): Outcome {
  const verdict = describeVerdict(batch, display);
  const own = batch.measurements.find(({ id }) => id === entry.id)!;
  const sentences = [
    before && batch.withdrawn.length > before.withdrawn.length && describeWithdrawn(batch, display),
    describeClockBack(batch),
    whyNotCounted(batch, own),
    isRunning(batch) ? `Next: ${verdict}` : verdict,
    ...doubtWords(doubtsOnPass(batch)),
  ];
  return {
    entry,
    result: isRunning(batch) ? null : batch.state === 'passed' ? 'P' : 'F',
    title: isRunning(batch) ? (before ? 'Still cooling' : 'Cooling started') : TITLES[batch.state],
    detail: sentences.filter(Boolean).join('. '),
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
    caption: 'New batch',
    offer: { title: 'New batch', detail: 'Starts its own clock' },
    ...(cooling.from === undefined
      ? {
          limits: first!,
          laterLimits: later,
          aim: (shown) => `To ${describeTarget(to, unit, shown)} in ${describeMinutes(minutes)}`,
        }
      : { limits: { low: cooling.from, high: RANGE_HIGH } }),
    outcomeOf(measurement) {
      const snapshot = { itemId, label, unit, cooling, location: profile.location };
      const start: BatchStart = { ...measured(measurement, cooling, phone), kind: 'batch', ...snapshot };
      return {
        ...outcomeOf(start, batchOf(start, [], measurement), null, phone.display()),
        ...(ask && { ask }),
      };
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
  const display = phone.display();
  const [limits = bandsOf(stages).at(-1)!, ...laterLimits] = bandsOf(stages.filter(({ proof }) => !proof));
  const state = isRunning(batch) ? `${timeLeft(batch, now.instant)} left` : 'failed';
  const caption = `Batch from ${display.time(start)} · ${state}`;
  return {
    key: id,
    itemId: start.itemId,
    label: batchTitle(batch),
    caption,
    offer: {
      title: batchTitle(batch),
      detail: `${caption}\n${describeMeasurement(batch, batch.last, display)}`,
    },
    limits,
    laterLimits,
    aim: (unit) => describeVerdict(batch, { ...display, unit }),
    outcomeOf(measurement) {
      const before = newest() ?? batch;
      const { entries, behind, latest, timedFrom } = before;
      // On a slow phone, the server's time shows which deadlines have really passed.
      const trueTime = hasWrongClock(timedFrom) ? -Infinity : phone.serverClock.timeAt(measurement.instant);
      const entry = {
        ...measured(measurement, start.cooling, phone),
        kind: 'batchMeasurement',
        about: id,
        after: Math.max(latest, trueTime),
        ...(behind > 0 && { behind }),
      };
      return outcomeOf(entry, batchOf(start, [...entries, entry], measurement), before, display);
    },
  };
}
