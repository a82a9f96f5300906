import { z } from 'zod';

import { judge } from '../basics/limits';
import { listOf } from '../basics/listOf';
import { milliC } from '../profile/profile';
import { entryKind, type Entry } from './entry';

/** A reading as it travels. Everything is a snapshot, so no later change to its item or user alters the record. */
export const readingEntry = entryKind('reading', {
  userId: z.string(),
  userName: z.string(),
  itemId: z.string(),
  label: z.string(),
  low: milliC,
  high: milliC,
  value: milliC,
  result: z.enum(['P', 'F']),
  source: z.enum(['probe', 'manual']),
  probeId: z.string().nullable(),
  probeName: z.string().nullable(),
  /** What was noted as it was stored. Later notes are amendments. */
  note: z.string().nullable(),
  /** Its place in the order of storing on the phone that took it, which sorts readings of one instant. */
  ordinal: z.int(),
  location: z.string().optional(),
  /** The answer to the item's `ask`. */
  answer: z.string().optional(),
  doubts: listOf(z.string()).optional(),
}).refine((reading) => reading.result === judge(reading.value, reading), {
  path: ['result'],
  error: 'The value and the limits give the other result',
});

export type ReadingEntry = z.infer<typeof readingEntry>;

/** A reading that this version cannot read is kept with the other entries, and passed on. */
export const isReading = (entry: Entry): entry is Entry & ReadingEntry =>
  entry.kind === 'reading' && readingEntry.safeParse(entry).success;
