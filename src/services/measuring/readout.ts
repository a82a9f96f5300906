import { createStore } from 'zustand/vanilla';

import { judge } from '../../domain/basics/limits';
import {
  addSample,
  creepTowardLimit,
  isStable,
  LONGEST_GAP_MS,
  type Creep,
  type Sample,
  type StabilityRule,
} from '../../domain/measuring/stability';
import type { Measurement } from '../../domain/measuring/measurement';
import { isInRange, type MilliC } from '../../domain/basics/temperature';
import type { Clock } from '../../domain/basics/time';
import type { Subject } from './subject';

/** A probe that has changed this much has been somewhere else. */
const MOVED_BY: MilliC = 500;

/** One long gap is a hiccup. This many in a row is the probe's own pace. */
const SELDOM_AFTER_GAPS = 2;

export interface ReadoutState {
  /** The latest sample, when it can be stored. */
  sample: Sample | null;
  outOfRange: boolean;
  /** The latest samples, back to the last gap. */
  run: readonly Sample[];
  stable: boolean;
  /** The samples come too far apart for the value ever to be stable. */
  seldom: boolean;
  creep: Creep | null;
  /** The food that the probe seems still to be in. */
  unmovedSince: Subject | null;
  /** The value is outside the subject's limits, and that is a fail. */
  failing: boolean;
}

/** A recheck is of the food that failed. Two batches may share a label. */
const isSameFood = (one: Subject, other: Subject) =>
  one.key === other.key || (!one.aim && one.label === other.label);

/** Turns the probe's samples into what the cook is told about them. */
export function createReadout(clock: Clock, current: () => { rule: StabilityRule; subject: Subject | null }) {
  const store = createStore<ReadoutState>(() => ({
    sample: null,
    outOfRange: false,
    run: [],
    stable: false,
    seldom: false,
    creep: null,
    unmovedSince: null,
    failing: false,
  }));
  /** The readings since the probe last moved, the latest first. */
  let unmovedFor: { id: string; subject: Subject; value: MilliC }[] = [];
  let longGaps = 0;
  let stopWaiting = () => {};

  function publish(sample: Sample | null, run: readonly Sample[], outOfRange = false) {
    const { rule, subject } = current();
    const stable = isStable(run, rule);
    const other = sample && subject && unmovedFor.find((earlier) => !isSameFood(earlier.subject, subject));
    const bands = stable && subject ? [subject.limits, ...(subject.laterLimits ?? [])] : [];
    store.setState({
      sample,
      outOfRange,
      run,
      stable,
      seldom: longGaps >= SELDOM_AFTER_GAPS,
      creep: bands.map((limits) => creepTowardLimit(run, rule, limits)).find(Boolean) ?? null,
      unmovedSince: other?.subject ?? null,
      failing: !!sample && !!subject && !subject.aim && judge(sample.value, subject.limits) === 'F',
    });
  }

  return {
    store,

    take(sample: Sample | null) {
      const { sample: before, run } = store.getState();
      longGaps = sample && before && sample.at - before.at > LONGEST_GAP_MS ? longGaps + 1 : 0;
      const [latest] = unmovedFor;
      if (sample && latest && Math.abs(sample.value - latest.value) >= MOVED_BY) unmovedFor = [];
      stopWaiting();
      if (!sample || !isInRange(sample.value)) return publish(null, [], sample !== null);
      publish(sample, addSample(run, sample));
      // Stable ends when a gap is too long, and not only when the sample after it comes.
      const gapEndsAt = sample.at + LONGEST_GAP_MS + 1;
      stopWaiting = clock.after(Math.max(0, gapEndsAt - clock.monotonic()), () => publish(sample, []));
    },

    /** Judges the value against the selected subject. For a new one, a probe that has not moved must settle again. */
    judgeAgain(newSubject: boolean) {
      const { sample, run, outOfRange } = store.getState();
      publish(sample, newSubject && unmovedFor.length > 0 ? [] : run, outOfRange);
    },

    /** Watches for the probe to leave the selected subject. It often does so before the confirmation. */
    restAt({ id, value }: Measurement) {
      const { subject } = current();
      if (subject) unmovedFor = [{ id, subject, value }, ...unmovedFor];
    },

    forget({ id }: Measurement) {
      unmovedFor = unmovedFor.filter((reading) => reading.id !== id);
    },

    forgetFoods() {
      unmovedFor = [];
    },
  };
}
