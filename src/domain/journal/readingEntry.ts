import { z } from 'zod';

import { judge } from '../basics/limits';
import { listOf } from '../basics/listOf';
import { milliC } from '../profile/profile';
import { entryKind, shortText, type Entry } from './entry';

/** Room for those that later versions add. */
export const MOST_DOUBTS = 50;

/** A reading as it travels. Everything is a snapshot, so no later change to its item or user alters the record. */
export const readingEntry = entryKind('reading', {
  userId: shortText,
  userName: shortText.min(1),
  itemId: shortText,
  label: shortText.min(1),
  low: milliC,
  high: milliC,
  value: milliC,
  result: z.enum(['P', 'F']),
  source: z.enum(['probe', 'manual']),
  probeId: shortText.nullable(),
  probeName: shortText.nullable(),
  /** What was noted as it was stored. Later notes are amendments. */
  note: z.string().nullable(),
  /** Its place in the order of storing on the phone that took it, which sorts readings of one instant. */
  ordinal: z.int(),
  location: shortText.optional(),
  /** The answer to the item's `ask`. */
  answer: z.string().optional(),
  doubts: listOf(shortText, MOST_DOUBTS).optional(),
}).refine((reading) => reading.result === judge(reading.value, reading), {
  path: ['result'],
  error: 'The value and the limits give the other result',
});

export type ReadingEntry = z.infer<typeof readingEntry>;

/** A reading that this version cannot read is kept with the other entries, and passed on. */
export const isReading = (entry: Entry): entry is Entry & ReadingEntry =>
  entry.kind === 'reading' && readingEntry.safeParse(entry).success;
