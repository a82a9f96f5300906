import type { Entry } from '../../domain/journal/entry';
import type { Limits } from '../../domain/basics/limits';
import type { Measurement, Outcome } from '../../domain/measuring/measurement';
import type { Named } from '../../domain/measuring/task';
import type { Display } from '../../language/display';

/** What the probe goes into: a food, a recheck, a cooling batch or iced water. */
export interface Subject extends Named {
  /** Tells one from another. The same key again is the same subject, perhaps with new limits. */
  key: string;
  /** The list's item, where it has one. */
  itemId?: string;
  /** The small line of the item box. Without it, the box tells the item's place in the list or its check. */
  caption?(display: Display): string;
  /** How a batch is offered when its item is chosen. */
  offer?(display: Display): { title: string; detail: string };
  /** The band that the value should be in. A value outside it is red, unless there is an `aim`. */
  limits: Limits;
  /** Narrower bands that the same value may be found to have reached. */
  laterLimits?: Limits[];
  /** Whether it takes a value from this probe or, for a null, a typed one. Without it, it takes any. */
  accepts?(probeId: string | null): boolean;
  /** For a value that is only on its way to the band: the words that stand in place of the limits. */
  aim?(display: Display): string;
  outcomeOf(measurement: Measurement): Outcome;
  /** Offered as chips under the outcome's question. */
  recentAnswers?(): Promise<string[]>;
  /** What to measure once this is stored. Without it, or with null, Measure goes back to its place. */
  next?(stored: Entry): Subject | null;
}
