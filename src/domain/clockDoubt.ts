import { DAY_MS, type Stamp } from './time';

const LONGEST_PAUSE_MS = 60 * DAY_MS;

/** Held against the reading stored last, not the newest, so that one wrong time cannot taint those after it. */
export const isClockInDoubt = ({ instant }: Stamp, lastStored: Stamp | null) =>
  !!lastStored && (instant < lastStored.instant || instant - lastStored.instant > LONGEST_PAUSE_MS);
