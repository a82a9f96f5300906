// What can be said of an entry afterwards. Those from 1.0.0 or `POST /readings` have no `by`, and no time of their own.
import { z } from 'zod';

import { byTime, entryKind, ofKind, shortText, type Entry } from './entry';

export const noteEntry = entryKind('note', { about: z.guid(), text: z.string() });

/**
 * A typed reason is stored as text. One of the app's own is stored as a code, so that it can be translated.
 * A deletion stands even when its reason cannot be read, as the database goes by its kind alone.
 */
export const reasonFields = {
  reason: z.string().optional().catch(undefined),
  reasonCode: shortText.optional().catch(undefined),
};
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

/** Loses nothing of either. When two phones have added to one note, it gets the lines of both. */
export function mergeNotes(first: string | null, second: string | null): string | null {
  if (!first || !second) return first || second || first;
  if (second.startsWith(first)) return second;
  if (first.startsWith(second)) return first;

  const unmatched = new Map<string, number>();
  for (const line of first.split('\n')) unmatched.set(line, (unmatched.get(line) ?? 0) + 1);
  const added = second.split('\n').filter((line) => {
    const left = unmatched.get(line) ?? 0;
    unmatched.set(line, left - 1);
    return left <= 0;
  });
  return [first, ...added].join('\n');
}

/** A reading's own note. Each unsigned note is its whole text at one time, and two of them may have grown apart. */
export function ownNote(stored: string | null, amendments: readonly Entry[]): string | null {
  const copies = ofKind(noteEntry, amendments).flatMap(({ by, text }) => (by === undefined ? text : []));
  if (copies.length === 0) return stored;
  return [...copies, stored ?? '']
    .sort((a, b) => b.length - a.length || Number(a > b) - Number(a < b))
    .reduce(mergeNotes, null);
}
