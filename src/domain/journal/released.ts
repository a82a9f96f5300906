// What 1.0.0 stored, and what the plain routes are sent, as entries. A phone and the server each convert their
// own copy, so the ids come from the content. Changing what goes into one would double every such entry.
import type { Profile } from '../profile/profile';
import type { Reading } from '../readings/reading';
import { noteEntry } from './amendments';
import { contentId, editOfDocument, unsignedAmendments } from './frozen';
import type { Edit } from './edit';
import { ofKind, type Entry } from './entry';
import type { ReadingEntry } from './readingEntry';

export function entriesOfPlainReading(plain: Reading & { deleted: boolean; ordinal: number }): Entry[] {
  const { deleted: _, ...snapshot } = plain;
  const reading: ReadingEntry = { ...snapshot, kind: 'reading', note: null };
  return [reading, ...unsignedAmendments(plain)];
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

/** A reading's own note. Each copy of a 1.0.0 note is the text at one time; two phones' copies may have grown apart. */
export function ownNote(stored: string | null, amendments: readonly Entry[]): string | null {
  const copies = ofKind(noteEntry, amendments).flatMap(({ by, text }) => (by === undefined ? text : []));
  if (copies.length === 0) return stored;
  return [...copies, stored ?? '']
    .sort((a, b) => b.length - a.length || Number(a > b) - Number(a < b))
    .reduce(mergeNotes, null);
}

const lists = ['users', 'items', 'notes', 'recipients'] as const;

/** A document cannot say what its phone removed, but that phone's document before it can. */
export function removalsBetween(before: Profile, after: Profile): Edit[] {
  const changes = lists.flatMap((list) => {
    const kept = new Set(after[list].map(({ id }) => id));
    const gone = before[list].filter(({ id }) => !kept.has(id));
    return gone.map(({ id }) => ({ list, ids: [id], set: { active: false } }));
  });
  if (changes.length === 0) return [];
  const { id: replaced, origin: _, ...envelope } = editOfDocument(before);
  const instant = Math.max(before.updatedAt + 1, after.updatedAt);
  return [
    { ...envelope, id: contentId('removal', replaced, changes), instant, replaces: [replaced], changes },
  ];
}
