import type { Reading } from '../readings/reading';
import { DAY_MS, type Stamp } from '../basics/time';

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
