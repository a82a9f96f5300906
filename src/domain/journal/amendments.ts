// What can be said of an entry afterwards. Those from 1.0.0 have no `by`, and no time of their own.
import { z } from 'zod';

import { byTime, entryKind, ofKind, type Entry } from './entry';

export const noteEntry = entryKind('note', { about: z.guid(), text: z.string() });

/** A typed reason is stored as text. One of the app's own is stored as a code, so that it can be translated. */
export const reasonFields = { reason: z.string().optional(), reasonCode: z.string().optional() };
export const deletionEntry = entryKind('deletion', { about: z.guid(), ...reasonFields });

export type Note = z.infer<typeof noteEntry>;
export type Deletion = z.infer<typeof deletionEntry>;

/** Who deletes an entry, and why. */
export type DeletionDetails = Pick<Deletion, 'reason' | 'reasonCode'> & { by: string };

/** The signed notes among an entry's amendments, oldest first. */
export const laterNotes = (amendments: readonly Entry[]): Note[] =>
  ofKind(noteEntry, amendments)
    .filter(({ by }) => by !== undefined)
    .sort(byTime);

/** Where two phones deleted it, the first that was signed. */
export function deletionIn(amendments: readonly Entry[]): Deletion | undefined {
  const deletions = ofKind(deletionEntry, amendments).sort(byTime);
  return deletions.find(({ by }) => by !== undefined) ?? deletions[0];
}
