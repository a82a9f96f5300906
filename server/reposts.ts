// What a second post under the same id may change.
import type { WireProfile, WireReading } from '../src/domain/backup/wire';
import { entryToWire } from '../src/domain/backup/wireEntries';
import type { Entry } from '../src/domain/journal/entry';
import type { ReadingEntry } from '../src/domain/journal/readingEntry';

const fixedPartOf = (reading: Entry) =>
  entryToWire({ ...(reading as ReadingEntry), phoneId: undefined, note: null, ordinal: 0 });

/** The first field of the plain route's body that a second copy would alter, the note and the order of storing aside. */
export function alteredField(stored: Entry, posted: Entry): string | undefined {
  const [before, after] = [fixedPartOf(stored), fixedPartOf(posted)];
  return (Object.keys(before) as (keyof WireReading)[]).find((field) => before[field] !== after[field]);
}

/**
 * One phone's saves are ordered by its revision alone, so its clock cannot matter. Between phones, or with no
 * revisions to go by, a post is stale when it is older by the clock, unless its revision is the highest yet.
 * `ownRevision` is given when the stored profile came from the same sign-in.
 */
export function isStaleProfile(
  stored: WireProfile,
  posted: WireProfile,
  ownRevision: number | null,
): boolean {
  if (ownRevision !== null && posted.revision !== ownRevision) return posted.revision < ownRevision;
  return posted.revision <= stored.revision && Date.parse(posted.updatedAt) < Date.parse(stored.updatedAt);
}
