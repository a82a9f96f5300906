import type { Entry } from '../../domain/journal/entry';
import type { Limits, Result } from '../../domain/basics/limits';
import type { Measurement } from '../../domain/measuring/measurement';
import type { Unit } from '../../domain/basics/temperature';

/** What a measurement comes to. It is plain data, so that a draft can be finished after a restart. */
export interface Outcome {
  /**
   * The entry to store, under the measurement's id. Capture adds `answer`, `note` and `doubts` where there
   * are any.
   */
  entry: Entry;
  /** F asks for a corrective action and waits for OK. Null is neither: it shows no badge and is not red. */
  result: Result | null;
  /** The confirmation's heading. */
  title: string;
  /** A line under the value, on the Note sheet and the confirmation, which then waits for OK. */
  detail?: string;
  /** A question to put before storing. */
  ask?: string;
  /** Goes straight to the confirmation, without the Note sheet. */
  noNote?: boolean;
}

/** What the probe goes into: a food, a recheck, a cooling batch or iced water. */
export interface Subject {
  /** Tells one from another. The same key again is the same subject, perhaps with new limits. */
  key: string;
  label: string;
  /** The list's item, where it has one. */
  itemId?: string;
  /** The small line of the item box. Without it, the box tells the item's place in the list or its check. */
  caption?: string;
  /** How a batch is offered when its item is chosen. */
  offer?: { title: string; detail?: string };
  /** The band that the value should be in. A value outside it is red, unless there is an `aim`. */
  limits: Limits;
  /** Narrower bands that the same value may be found to have reached. */
  laterLimits?: Limits[];
  /** Whether it takes a value from this probe or, for a null, a typed one. Without it, it takes any. */
  accepts?(probeId: string | null): boolean;
  /** Set when it is no food, for the practice probe to be put into. */
  water?: 'iced' | 'boiling';
  /** For a value that is only on its way to the band: the words that stand in place of the limits. */
  aim?(unit: Unit): string;
  outcomeOf(measurement: Measurement, unit: Unit): Outcome;
  /** Offered as chips under the outcome's question. */
  recentAnswers?(): Promise<string[]>;
  /** What to measure once this is stored. Without it, or with null, Measure goes back to its place. */
  next?(stored: Entry): Promise<Subject | null>;
}
