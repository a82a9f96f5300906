import { z } from 'zod';

import { noteEntry, reasonFields } from '../journal/amendments';
import { entryKind } from '../journal/entry';
import { seriesFields } from '../measuring/series';
import { UNITS } from '../basics/temperature';

const measured = {
  ...seriesFields,
  probeName: z.string().optional(),
  /** The offset from UTC at each stage's deadline, timed from this value. Only stored when the clocks will change. */
  deadlineOffsets: z.array(z.int()).optional(),
};

/** A batch's first measurement. It keeps the item as it then was, and the batch's other entries are about it. */
export const batchStartEntry = entryKind('batch', {
  ...measured,
  itemId: z.guid(),
  label: z.string(),
  answer: z.string().optional(),
  location: z.string(),
  /** The unit in which the rule was written. */
  unit: z.enum(UNITS),
  cooling: z.object({
    from: z.int().optional(),
    stages: z.array(z.object({ to: z.int(), minutes: z.number().positive() })).min(1),
  }),
});
export const batchMeasurementEntry = entryKind('batchMeasurement', { ...measured, about: z.guid() });

const { after } = seriesFields;
export const END_REASONS = ['discarded', 'reheated', 'served', 'mistake'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** A reason that the app offered is stored as `reasonCode`, and a typed one as `reason`. */
export const batchEndEntry = entryKind('batchEnd', {
  about: z.guid(),
  reason: z.string().optional(),
  reasonCode: z.string().optional(),
  after,
});
export const batchNoteEntry = noteEntry.extend({ after });

/** It is about the batch, like the measurement that it names. */
export const measurementDeletionEntry = entryKind('measurementDeletion', {
  about: z.guid(),
  measurementId: z.guid(),
  ...reasonFields,
  after,
});

/** A phone found its clock put back from `after`. `behind` is how far it is taken to lag from then on. */
export const clockBackEntry = entryKind('clockBack', { about: z.guid(), after, behind: z.int() });

export type BatchStart = z.infer<typeof batchStartEntry>;
export type MeasurementDeletion = z.infer<typeof measurementDeletionEntry>;
