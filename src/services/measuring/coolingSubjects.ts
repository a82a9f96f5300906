import { batchOf, doubtsOnPass, isRunning, type Batch } from '../../domain/cooling/batch';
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
import type { Display, Stamp } from '../../domain/basics/time';
import type { Entry } from '../../domain/journal/entry';
import type { Measurement } from '../../domain/measuring/measurement';
import type { Cooling, FoodItem, Profile } from '../../domain/profile/profile';
import { seriesValueOf } from '../../domain/measuring/series';
import { RANGE_HIGH, RANGE_LOW } from '../../domain/basics/temperature';
import { doubtWords } from '../../domain/readings/remarks';
import type { Outcome, Subject } from './subject';

const measured = (measurement: Measurement) => ({
  ...seriesValueOf(measurement),
  ...(measurement.probeName && { probeName: measurement.probeName }),
});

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
export function newBatchSubject(
  profile: Profile,
  item: FoodItem,
  cooling: Cooling,
  display: Display,
): Subject {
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
      const start: BatchStart = { ...measured(measurement), kind: 'batch', ...snapshot };
      return { ...outcomeOf(start, batchOf(start, [], measurement), null, display), ...(ask && { ask }) };
    },
  };
}

/** A subject is not renewed while a sheet is open, so a value is judged against the `newest` that is known. */
export function batchSubject(
  batch: Batch,
  now: Stamp,
  display: Display,
  newest: () => Batch | undefined,
): Subject {
  const { id, start, stages } = batch;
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
      const { entries, behind, latest } = before;
      const entry = {
        ...measured(measurement),
        kind: 'batchMeasurement',
        about: id,
        after: latest,
        ...(behind > 0 && { behind }),
      };
      return outcomeOf(entry, batchOf(start, [...entries, entry], measurement), before, display);
    },
  };
}
