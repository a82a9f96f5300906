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

/** Held against the reading stored last, not the newest, so that one wrong time cannot taint those after it. */
export const isClockInDoubt = ({ instant }: Stamp, lastStored: Stamp | null) =>
  !!lastStored && (instant < lastStored.instant || instant - lastStored.instant > LONGEST_PAUSE_MS);
