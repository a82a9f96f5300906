import { z } from 'zod';

import { noteEntry, reasonFields } from '../journal/amendments';
import { entryKind, lagField, offsetField, shortText } from '../journal/entry';
import { seriesFields } from '../measuring/series';
import { cooling } from '../profile/profile';
import { listOf } from '../basics/listOf';
import { UNITS } from '../basics/temperature';

const measured = {
  ...seriesFields,
  probeName: shortText.optional(),
  /** How many milliseconds the phone's clock was ahead of the server's. */
  ahead: lagField.optional(),
  /** The offset from UTC at each stage's deadline, timed from this value. Only stored when the clocks will change. */
  deadlineOffsets: listOf(offsetField, 2).optional(),
};

/** A batch's first measurement. It keeps the item as it then was, and the batch's other entries are about it. */
export const batchStartEntry = entryKind('batch', {
  ...measured,
  itemId: z.guid(),
  label: shortText,
  answer: z.string().optional(),
  location: shortText,
  /** The unit in which the rule was written. */
  unit: z.enum(UNITS),
  cooling,
});
export const batchMeasurementEntry = entryKind('batchMeasurement', { ...measured, about: z.guid() });

const { after } = seriesFields;
export const END_REASONS = ['discarded', 'reheated', 'served', 'mistake'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** A reason that the app offered is stored as `reasonCode`, and a typed one as `reason`. */
export const batchEndEntry = entryKind('batchEnd', {
  about: z.guid(),
  ...reasonFields,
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
export const clockBackEntry = entryKind('clockBack', { about: z.guid(), after, behind: lagField });

export type BatchStart = z.infer<typeof batchStartEntry>;
export type MeasurementDeletion = z.infer<typeof measurementDeletionEntry>;
