import type { AccuracyPoint } from '../accuracy/accuracyTest';
import type { Result } from '../basics/limits';
import type { Reading } from '../readings/reading';
import { DAY_MS, type Stamp } from '../basics/time';
import type { Batch } from '../cooling/batch';
import type { Entry } from '../journal/entry';

/** What a tap on Store freezes, whatever is being measured. */
export type Measurement = Pick<
  Reading,
  | 'id'
  | 'profileId'
  | 'userId'
  | 'userName'
  | 'value'
  | 'instant'
  | 'offsetMin'
  | 'source'
  | 'probeId'
  | 'probeName'
  | 'doubts'
>;

/** What a measurement comes to. It is plain data, so that a draft can be finished after a restart. */
export interface Outcome {
  /** What to store, under the measurement's id. Capture adds any `answer`, `note` and `doubts`. */
  entry: Entry;
  /** F asks for a corrective action and waits for OK. Null is neither: it shows no badge and is not red. */
  result: Result | null;
  /** A question to put before storing. */
  ask?: string;
  practice?: boolean;
  /** The cooling batch that it belongs to. Unless it starts the batch, it is the last of `entries`. */
  batch?: Pick<Batch, 'start' | 'entries'>;
  /** Iced water passed, but that does not finish the accuracy test. */
  halfDone?: boolean;
  /** The accuracy point that the thermometer has failed, and has still not passed after this one. */
  failedIn?: AccuracyPoint;
}

const LONGEST_PAUSE_MS = 60 * DAY_MS;

/**
 * How a time differs from that of the reading stored last. The newest reading is not used, or one wrong time
 * would taint all those after it.
 */
export function clockJump({ instant }: Stamp, lastStored: Stamp | null): 'back' | 'ahead' | undefined {
  const pause = instant - (lastStored?.instant ?? instant);
  if (pause < 0) return 'back';
  if (pause > LONGEST_PAUSE_MS) return 'ahead';
}
