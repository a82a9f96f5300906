import { createStore } from 'zustand/vanilla';

import type { Reading } from '../../domain/reading';
import {
  addSample,
  creepTowardLimit,
  isStable,
  type Creep,
  type Sample,
  type StabilityRule,
} from '../../domain/stability';
import type { FoodItem } from '../../domain/profile';
import { isInRange, type MilliC } from '../../domain/temperature';

/** A probe that has changed this much has been somewhere else. */
const MOVED_BY: MilliC = 500;

export interface ReadoutState {
  /** The latest sample, when it can be stored. */
  sample: Sample | null;
  outOfRange: boolean;
  /** The unbroken samples taken for this item. */
  run: readonly Sample[];
  stable: boolean;
  creep: Creep | null;
  /** The label of the food that the probe seems still to be in. */
  unmovedSince: string | null;
}

/** Turns the probe's samples into what the cook is told about them. */
export function createReadout(current: () => { rule: StabilityRule; item: FoodItem | null }) {
  const store = createStore<ReadoutState>(() => ({
    sample: null,
    outOfRange: false,
    run: [],
    stable: false,
    creep: null,
    unmovedSince: null,
  }));
  /** The readings taken since the probe last moved, the latest first. That one may have been cancelled. */
  let unmovedFor: Reading[] = [];

  function publish(sample: Sample | null, run: readonly Sample[], outOfRange = false) {
    const { rule, item } = current();
    const stable = isStable(run, rule);
    store.setState({
      sample,
      outOfRange,
      run,
      stable,
      creep: stable && item ? creepTowardLimit(run, rule, item) : null,
      unmovedSince: (sample && item && unmovedFor.find(({ itemId }) => itemId !== item.id)?.label) ?? null,
    });
  }

  return {
    store,

    take(sample: Sample | null) {
      const [latest] = unmovedFor;
      if (sample && latest && Math.abs(sample.value - latest.value) >= MOVED_BY) unmovedFor = [];
      if (sample && isInRange(sample.value)) publish(sample, addSample(store.getState().run, sample));
      else publish(null, [], sample !== null);
    },

    /** Keeps the digits, and makes the value prove again that it is stable. */
    restart() {
      const { sample, outOfRange } = store.getState();
      publish(sample, [], outOfRange);
    },

    /** Watches for the probe to leave the food of this reading. It often does so before the confirmation. */
    restIn(reading: Reading) {
      unmovedFor = [reading, ...unmovedFor];
    },

    forgetFoods() {
      unmovedFor = [];
    },
  };
}
