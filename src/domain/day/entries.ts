// What people say about a day, beside its readings.
import { z } from 'zod';

import { dayField, entryKind, shortText } from '../journal/entry';

/** Answers for one item in the check that is open at its own local time, as a reading would. */
export const notInUseEntry = entryKind('notInUse', { itemId: shortText });
export const closedEntry = entryKind('closed', { day: dayField });
/** Withdraws a Not in use or a Closed. */
export const takenBackEntry = entryKind('takenBack', { about: z.guid() });
/** Dismisses the offer to recheck a fail's latest reading. */
export const noRecheckEntry = entryKind('noRecheck', { about: z.guid() });
export const signOffEntry = entryKind('signOff', {
  day: dayField,
  comment: z.string().optional(),
  /** A fingerprint of what the day held. Times cannot show a change that another phone delivers late. */
  seen: shortText,
});

/** Written with a kitchen's first reading, and again whenever someone has `chosen` another zone. */
export const timeZoneEntry = entryKind('timeZone', {
  zone: shortText,
  chosen: z.boolean().optional(),
});

export type KitchenZone = z.infer<typeof timeZoneEntry>;
export type NotInUse = z.infer<typeof notInUseEntry>;
export type Closed = z.infer<typeof closedEntry>;
export type TakenBack = z.infer<typeof takenBackEntry>;
export type SignOff = z.infer<typeof signOffEntry>;
