// What a cooling batch and an accuracy test record of each value. Neither is a reading.
import { z } from 'zod';

import type { Measurement } from './measurement';
import { instantField, lagField, shortText } from '../journal/entry';
import { MOST_DOUBTS } from '../journal/readingEntry';
import { milliC } from '../profile/profile';
import { listOf } from '../basics/listOf';
import { DOUBTS, type Doubt } from '../readings/reading';
import type { Stamp } from '../basics/time';

const isDoubt = (name: string): name is Doubt => DOUBTS.some((doubt) => doubt === name);

export const seriesFields = {
  value: milliC,
  source: z.enum(['probe', 'manual']),
  doubts: listOf(shortText, MOST_DOUBTS)
    .transform((names) => names.filter(isDoubt))
    .optional(),
  note: z.string().optional(),
  /** The latest instant in its series that the phone knew of, which shows the true order whatever the clock said. */
  after: instantField.optional(),
  /** How many milliseconds the clock had been put back since its series began. */
  behind: lagField.optional(),
};

export type SeriesValue = z.infer<z.ZodObject<typeof seriesFields>> & Stamp & { id: string; by?: string };

/** The fields that every such entry takes from the tap on Store. */
export function seriesValueOf(measurement: Measurement) {
  const { id, profileId, instant, offsetMin, userName, value, source, doubts } = measurement;
  return { id, profileId, instant, offsetMin, by: userName, value, source, ...(doubts && { doubts }) };
}

export type Timed = Pick<SeriesValue, 'instant' | 'after' | 'behind'>;

/** Its instant by the clock that its series began on. */
export const timeOf = ({ instant, behind = 0 }: Timed) => instant + behind;

/** Its own time, or that of the one before it if the clock had been put back unnoticed. */
export const sortTimeOf = (timed: Timed) => Math.max(timeOf(timed), timed.after ?? -Infinity);

const UNSETTLED: readonly Doubt[] = ['unstable', 'rising', 'falling', 'unmoved'];

/** Stable or typed, so it is the temperature of what was measured. */
export const isSettled = ({ doubts = [] }: Pick<SeriesValue, 'doubts'>) =>
  !doubts.some((doubt) => UNSETTLED.includes(doubt));
