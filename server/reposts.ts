// What a second post under the same id may change.
import { readingToWire, readingFromWire, type WireProfile, type WireReading } from '../src/domain/backupWire';

/** Loses nothing of either. When two phones have added to one note, it gets the lines of both. */
export function mergeNotes(stored: string | null, posted: string | null): string | null {
  if (!stored || !posted) return stored || posted || stored;
  if (posted.startsWith(stored)) return posted;
  if (stored.startsWith(posted)) return stored;

  const unmatched = new Map<string, number>();
  for (const line of stored.split('\n')) unmatched.set(line, (unmatched.get(line) ?? 0) + 1);
  const added = posted.split('\n').filter((line) => {
    const left = unmatched.get(line) ?? 0;
    unmatched.set(line, left - 1);
    return left <= 0;
  });
  return [stored, ...added].join('\n');
}

/** Written as the app would write it, so that 12:00Z and 12:00:00.000+00:00 are the same time. */
const fixedPartOf = (reading: WireReading) =>
  readingToWire({ ...readingFromWire(reading), note: null, deleted: false, seq: 0 });

/** The first field that a re-post would alter, other than the note, the deletion mark and the order of storing. */
export function alteredField(stored: WireReading, posted: WireReading): string | undefined {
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
